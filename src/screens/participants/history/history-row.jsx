import { useNavigation } from '@react-navigation/native';

import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';

import { useOpenHistory } from './use-open-history.js';

export function HistoryRow({ participant }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const opened = useOpenHistory(participant.id);

  return (
    <ListGroup>
      <ListRow
        icon={opened ? 'shield-lock-open-outline' : 'shield-lock-outline'}
        subtitle={opened ? t('history.openFor', { left: format.duration(opened.leftMs) }) : t('history.locked')}
        title={t('history.restricted')}
        tone={opened ? 'warning' : 'primary'}
        onPress={() => navigation.navigate(ROUTES.history, { participant })}
      />
    </ListGroup>
  );
}
