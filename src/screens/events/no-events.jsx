import { useSelector } from 'react-redux';

import { EmptyState } from '#src/components/empty-state.jsx';
import { ErrorState } from '#src/components/error-state.jsx';
import { LoadingState } from '#src/components/loading-state.jsx';
import { isNoSignal } from '#src/errors/no-signal.js';
import { useWords } from '#src/i18n/use-words.js';
import { FirstEvent } from '#src/screens/setup/event/new-event-prompts.jsx';
import { useWorkspace } from '#src/session/session-context.js';
import { selectIsCoordinator } from '#src/store/account-slice.js';

/** "None" is said only once the server has `listed` none. Until then the list is unknown. */
export function NoEvents({ failure, listed }) {
  const { t } = useWords();
  const { sync } = useWorkspace();
  const isCoordinator = useSelector(selectIsCoordinator);

  const refresh = { icon: 'refresh', onPress: sync.refresh, title: t('events.refresh') };

  if (listed && isCoordinator) return <FirstEvent refresh={refresh} />;

  if (listed) {
    return (
      <EmptyState
        action={refresh}
        icon="calendar-blank-outline"
        message={t('events.noneHint')}
        title={t('events.none')}
      />
    );
  }

  if (failure) return <ErrorState error={{ code: failure }} offline={isNoSignal(failure)} onRetry={sync.refresh} />;

  return <LoadingState message={t('events.loading')} />;
}
