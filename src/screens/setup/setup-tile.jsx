import { useNavigation } from '@react-navigation/native';

import { Tile } from '#src/components/tile.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';

export function SetupTile({ status }) {
  const { t } = useWords();
  const navigation = useNavigation();

  return (
    <Tile
      icon="tune-variant"
      subtitle={t(status === 'planned' ? 'setup.tile.planned' : 'setup.tile.other')}
      title={t('setup.title')}
      tone={status === 'planned' ? 'warning' : 'primary'}
      onPress={() => navigation.navigate(ROUTES.setup)}
    />
  );
}
