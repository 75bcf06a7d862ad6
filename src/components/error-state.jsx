import { describeError } from '#src/errors/describe-error.js';
import { useWords } from '#src/i18n/use-words.js';

import { EmptyState } from './empty-state.jsx';

/** Having no signal is normal on a mountain, so `offline` is amber and not red. */
export function ErrorState({ error, message, offline, onRetry, title }) {
  const { t } = useWords();

  return (
    <EmptyState
      action={onRetry ? { icon: 'refresh', onPress: onRetry, title: t('common.retry') } : null}
      icon={offline ? 'cloud-off-outline' : 'alert-circle-outline'}
      message={message ?? (offline ? t('common.needsSignal') : describeError(t, error))}
      role="alert"
      title={title ?? t(offline ? 'common.offline' : 'common.loadFailed')}
      tone={offline ? 'warning' : 'danger'}
    />
  );
}
