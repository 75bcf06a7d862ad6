import { isEventClosed } from '@staffetta/domain/setup/event-phase';
import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';

import { ListRow } from '#src/components/list-row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Caption } from '#src/components/text.jsx';
import { TileList } from '#src/components/tile.jsx';
import { useSinglePress } from '#src/hooks/use-single-press.js';
import { useWords } from '#src/i18n/use-words.js';
import { ReportTile } from '#src/screens/report/report-tile.jsx';
import { selectRows } from '#src/store/view.js';
import { useColors } from '#src/theme/use-colors.js';

function Ending({ icon, name, onPress, tone = 'neutral' }) {
  const { t } = useWords();
  const colors = useColors();
  const [press, running] = useSinglePress(onPress);

  return (
    <ListRow
      aria-busy={running}
      icon={icon}
      subtitle={t(`setup.${name}.hint`)}
      title={t(`setup.${name}.action`)}
      tone={tone}
      trailing={running ? <ActivityIndicator aria-hidden color={colors.primary} /> : null}
      onPress={press}
    />
  );
}

export function EventEndings({ actions, event }) {
  const { t } = useWords();
  const hasRecords = useSelector((state) => selectRows(state, 'intervention').length > 0);

  const isClosed = isEventClosed(event);

  return (
    <>
      {event.status === 'suspended' ? (
        <Notice message={t(isClosed ? 'setup.hub.calledOff' : 'setup.hub.suspended')} tone="warning" />
      ) : null}
      <TileList>
        {isClosed ? <ReportTile /> : null}
        {isClosed ? (
          <Ending icon="lock-remove-outline" name="delete.histories" tone="danger" onPress={actions.removeHistories} />
        ) : null}
        {isClosed ? (
          <Ending icon="restore" name="reopen" onPress={actions.reopen} />
        ) : (
          <Ending icon="flag-checkered" name="close" onPress={actions.close} />
        )}
        {hasRecords ? null : (
          <Ending icon="trash-can-outline" name="delete.event" tone="danger" onPress={actions.remove} />
        )}
      </TileList>
      {hasRecords && !isClosed ? <Caption align="center">{t('errors.event_has_records')}</Caption> : null}
    </>
  );
}
