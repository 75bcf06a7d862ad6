import { FailureScreen } from '#src/errors/failure-screen.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { useAppSession } from '#src/session/session-context.js';

const ICONS = { storage_newer: 'cellphone-arrow-down', storage_unreadable: 'cellphone-lock' };

export function UnreadableScreen() {
  const { t } = useWords();
  const { failure, open } = useAppSession();

  const cause = failure === 'storage_newer' ? failure : 'storage_unreadable';

  return (
    <FailureScreen
      icon={ICONS[cause]}
      message={t(`auth.storage.${cause}.message`)}
      title={t(`auth.storage.${cause}.title`)}
      onRetry={open}
    />
  );
}
