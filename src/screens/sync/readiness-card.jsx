import { useSelector } from 'react-redux';

import { Card } from '#src/components/card.jsx';
import { Divider } from '#src/components/divider.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Summary } from '#src/components/summary.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { selectPullState } from '#src/store/cursors-slice.js';
import { selectEvent, selectRows } from '#src/store/view.js';

import { DownloadProgress } from './download-progress.jsx';
import { isReadyOffline } from './sync-selectors.js';

/** Whether the open event can be worked with no signal. */
export function ReadinessCard({ now }) {
  const { t, format } = useWords();
  const eventName = useSelector((state) => selectEvent(state)?.name);
  const participants = useSelector((state) => selectRows(state, 'participant').length);
  const { download, syncedAt } = useSelector(selectPullState) ?? {};

  if (!eventName) return null;

  return (
    <Card gap={3}>
      {isReadyOffline({ download, syncedAt }) ? (
        <Summary icon="cellphone-check" message={eventName} title={t('sync.readiness.ready')} tone="success" />
      ) : (
        <Summary
          icon="cellphone-arrow-down"
          message={t('sync.readiness.notReadyHint')}
          title={t('sync.readiness.notReady')}
          tone="warning"
        />
      )}
      {download ? <DownloadProgress {...download} /> : <Divider />}
      <Column>
        <ValueRow label={t('sync.readiness.participants')} value={format.number(participants)} />
        <ValueRow
          label={t('sync.readiness.lastUpdate')}
          value={syncedAt ? format.when(syncedAt, now) : t('sync.readiness.never')}
        />
      </Column>
    </Card>
  );
}
