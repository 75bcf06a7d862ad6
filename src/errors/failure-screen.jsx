import { Button } from '#src/components/button.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Screen } from '#src/components/screen.jsx';
import { useWords } from '#src/i18n/use-words.js';

export function FailureScreen({ icon = 'alert-circle-outline', message, onRetry, title }) {
  const { t } = useWords();

  return (
    <Screen footer={<Button icon="refresh" title={t('common.retry')} onPress={onRetry} />} title={t('common.appName')}>
      <EmptyState
        icon={icon}
        message={message ?? t('common.crash.message')}
        role="alert"
        title={title ?? t('common.crash.title')}
        tone="warning"
      />
      <Notice
        icon="content-save-check-outline"
        message={t('common.crash.keptMessage')}
        title={t('common.crash.keptTitle')}
        tone="success"
      />
    </Screen>
  );
}
