import { useSelector } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { confirm } from '#src/confirm/confirm.js';
import { useWords } from '#src/i18n/use-words.js';
import { useAppSession } from '#src/session/session-context.js';
import { selectLink } from '#src/store/link-slice.js';
import { selectPendingCount } from '#src/store/outbox-selectors.js';

export function SignOutButton() {
  const { t } = useWords();
  const session = useAppSession();
  const unsent = useSelector(selectPendingCount);
  const cutOff = useSelector((state) => selectLink(state).failure !== null);

  async function signOut() {
    const warnings = [cutOff && t('settings.signOutOffline'), unsent > 0 && t('auth.unsent', { count: unsent })];
    const confirmed = await confirm({
      confirmLabel: t('settings.signOut'),
      danger: warnings.some(Boolean),
      message: [...warnings, t('settings.signOutClears')].filter(Boolean).join('\n\n'),
      title: t('settings.signOutQuestion'),
    });

    // The server may have ended the session while the question was on show.
    if (confirmed && session.getState().status === 'signedIn') await session.signOut();
  }

  return <Button icon="logout" title={t('settings.signOut')} variant="outline" onPress={() => void signOut()} />;
}
