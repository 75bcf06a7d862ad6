import { useNavigation } from '@react-navigation/native';

import { Tile } from '#src/components/tile.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';

export function MapTile() {
  const { t } = useWords();
  const navigation = useNavigation();

  return (
    <Tile
      icon="map-outline"
      subtitle={t('map.tile')}
      title={t('map.title')}
      onPress={() => navigation.navigate(ROUTES.map)}
    />
  );
}
