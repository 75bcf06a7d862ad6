import { useSelector } from 'react-redux';

import { isNoSignal } from '#src/errors/no-signal.js';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';
import { useWorkspace } from '#src/session/session-context.js';
import { selectPullState } from '#src/store/cursors-slice.js';
import { selectLink } from '#src/store/link-slice.js';

import { ErrorState } from '../error-state.jsx';
import { Icon } from '../icon.jsx';
import { Row } from '../layout/row.jsx';
import { LoadingState } from '../loading-state.jsx';
import { Text } from '../text.jsx';

const selectSyncedAt = (state) => selectPullState(state)?.syncedAt;

export const selectIsCutOff = (state) => Boolean(selectLink(state).failure);

/** Whether a list needs its `Freshness`. An empty one that never arrived has `OnceDownloaded` to say so. */
export const selectMayBeBehind = (state, hasRows) => (selectSyncedAt(state) ? selectIsCutOff(state) : hasRows);

/** Shows an empty state only once the event has arrived whole: until then, nothing here does not mean none. */
export function OnceDownloaded({ children }) {
  const { t } = useWords();
  const { sync } = useWorkspace();
  const syncedAt = useSelector(selectSyncedAt);
  const code = useSelector((state) => selectLink(state).failure);

  if (syncedAt) return children;
  if (!code) return <LoadingState message={t('interventions.pull.downloading')} />;

  return (
    <ErrorState
      error={{ code }}
      offline={isNoSignal(code)}
      title={t('interventions.pull.notDownloaded')}
      onRetry={() => sync.pull()}
    />
  );
}

/** Says how old a list and its counts are. */
export function Freshness() {
  const { t, format } = useWords();
  const now = usePhoneNow();
  const syncedAt = useSelector(selectSyncedAt);

  return (
    <Row gap={1.5}>
      <Icon name={syncedAt ? 'clock-outline' : 'cloud-download-outline'} size={18} tone="warning" />
      <Text tone="warning" variant="caption" weight="semibold">
        {syncedAt
          ? t('interventions.pull.asOf', { time: format.when(syncedAt, now) })
          : t('interventions.pull.partial')}
      </Text>
    </Row>
  );
}
