import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Tile } from '#src/components/tile.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';

import { selectCoverage } from './coverage-selectors.js';

export function CoverageTile() {
  const { t } = useWords();
  const navigation = useNavigation();
  const { posts } = useSelector(selectCoverage);

  const count = posts.filter(({ isCovered }) => !isCovered).length;
  const settled = posts.length > 0 ? 'shifts.coverage.allCovered' : 'shifts.coverage.subtitle';

  return (
    <Tile
      icon="account-clock-outline"
      subtitle={count > 0 ? t('shifts.coverage.gaps', { count }) : t(settled)}
      title={t('shifts.coverage.title')}
      tone={count > 0 ? 'warning' : 'primary'}
      onPress={() => navigation.navigate(ROUTES.coverage)}
    />
  );
}
