import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Tile } from '#src/components/tile.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';

import { selectOpenReviewCount } from './home-selectors.js';

export function ReviewsTile() {
  const { t } = useWords();
  const navigation = useNavigation();
  const count = useSelector(selectOpenReviewCount);

  return (
    <Tile
      icon={count > 0 ? 'clipboard-alert-outline' : 'clipboard-check-outline'}
      subtitle={count > 0 ? t('home.open', { count }) : t('home.nothingOpen')}
      title={t('home.toReview')}
      tone={count > 0 ? 'warning' : 'primary'}
      onPress={() => navigation.navigate(ROUTES.reviews)}
    />
  );
}
