import { useNavigation } from '@react-navigation/native';

import { Tile } from '#src/components/tile.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';

export function ScanTile() {
  const { t } = useWords();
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
