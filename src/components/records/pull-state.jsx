import { useSelector } from 'react-redux';

import { ErrorState } from '#src/components/error-state.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { LoadingState } from '#src/components/loading-state.jsx';
import { Text } from '#src/components/text.jsx';
import { useNow } from '#src/hooks/use-now.js';
import { useWords } from '#src/i18n/use-words.js';
import { useWorkspace } from '#src/session/session-context.js';
import { selectPullState } from '#src/store/cursors-slice.js';
import { selectLink } from '#src/store/link-slice.js';

export const selectSyncedAt = (state) => selectPullState(state)?.syncedAt;
export const selectIsCutOff = (state) => Boolean(selectLink(state).failure);

/** Shows an empty state only once the event has arrived whole: until then, nothing here does not mean none. */
export function OnceDownloaded({ children }) {
  const { t } = useWords();
  const { sync } = useWorkspace();
  const syncedAt = useSelector(selectSyncedAt);
  const cutOff = useSelector(selectIsCutOff);

  if (syncedAt) return children;
  if (!cutOff) return <LoadingState message={t('interventions.pull.downloading')} />;

  return <ErrorState offline title={t('interventions.pull.notDownloaded')} onRetry={() => sync.pull()} />;
}

/** Says how old a list and its counts are, whenever they may be behind the server. */
export function Freshness() {
  const { t, format } = useWords();
  const now = useNow();
  const syncedAt = useSelector(selectSyncedAt);
  const cutOff = useSelector(selectIsCutOff);

  if (syncedAt && !cutOff) return null;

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
