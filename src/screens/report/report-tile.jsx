import { useNavigation } from '@react-navigation/native';

import { Tile } from '#src/components/tile.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';

export function ReportTile() {
  const { t } = useWords();
  const navigation = useNavigation();

  return (
    <Tile
      icon="chart-bar"
      subtitle={t('sharing.reportHint')}
      title={t('report.title')}
      onPress={() => navigation.navigate(ROUTES.report)}
    />
  );
}
