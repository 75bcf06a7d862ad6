import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Tile } from '#src/components/tile.jsx';
import { ROUTES } from '#src/navigation/routes.js';

export function ReportTile() {
  const { t } = useTranslation();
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
