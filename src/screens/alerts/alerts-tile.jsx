import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Tile } from '#src/components/tile.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { selectAlerts } from '#src/store/alert-selectors.js';

import { isPressing } from './alert-facts.js';

export function AlertsTile() {
  const { t } = useWords();
  const navigation = useNavigation();
  const count = useSelector((state) => selectAlerts(state).filter(isPressing).length);

  return (
    <Tile
      icon="alarm-light-outline"
      subtitle={count > 0 ? t('alerts.list.open', { count }) : t('alerts.list.noneOpen')}
      title={t('alerts.list.title')}
      tone={count > 0 ? 'danger' : 'primary'}
      onPress={() => navigation.navigate(ROUTES.alerts)}
    />
  );
}
