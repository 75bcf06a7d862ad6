import { Notice } from '#src/components/notice.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { useAppSession } from '#src/session/session-context.js';

/** Why the server signed the last user out, and what of theirs it still lacks. */
export function EndedNotice() {
  const { t } = useWords();
  const { ended } = useAppSession();

  if (!ended) return null;

  const { code, unsent } = ended;
  const cause = t(`auth.standing.${code}.message`);

  return (
    <Notice
      icon="account-lock-outline"
      message={unsent > 0 ? `${cause} ${t('auth.unsent', { context: code, count: unsent })}` : cause}
      title={t(`auth.standing.${code}.title`)}
      tone="warning"
    />
  );
}
