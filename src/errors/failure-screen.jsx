import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Screen } from '#src/components/screen.jsx';

export function FailureScreen({ message, onRetry, title }) {
  const { t } = useTranslation();

  return (
    <Screen footer={<Button icon="refresh" title={t('common.retry')} onPress={onRetry} />} title={t('common.appName')}>
      <EmptyState
        icon="alert-circle-outline"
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
