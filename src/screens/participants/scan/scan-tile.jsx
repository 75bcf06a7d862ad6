import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Tile } from '#src/components/tile.jsx';
import { ROUTES } from '#src/navigation/routes.js';

export function ScanTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Tile
      icon="cellphone-nfc"
      subtitle={t('scan.tileHint')}
      title={t('scan.tile')}
      onPress={() => navigation.navigate(ROUTES.scan)}
    />
  );
}
