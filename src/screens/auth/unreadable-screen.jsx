import { useTranslation } from 'react-i18next';

import { ErrorScreen } from '#src/errors/error-screen.jsx';
import { useAppSession } from '#src/session/session-context.js';

export function UnreadableScreen() {
  const { t } = useTranslation();
  const { failure, open } = useAppSession();

  const cause = failure === 'storage_newer' ? failure : 'storage_unreadable';

  return (
    <ErrorScreen message={t(`auth.storage.${cause}.message`)} title={t(`auth.storage.${cause}.title`)} onRetry={open} />
  );
}
