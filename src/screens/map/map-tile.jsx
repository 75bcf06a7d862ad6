import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Tile } from '#src/components/tile.jsx';
import { ROUTES } from '#src/navigation/routes.js';

export function MapTile() {
  const { t } = useTranslation();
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
