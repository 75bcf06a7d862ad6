import { useTranslation } from 'react-i18next';

import { Notice } from '#src/components/notice.jsx';
import { describeError } from '#src/errors/describe-error.js';
import { isNoSignal } from '#src/errors/no-signal.js';
import { useAppSession } from '#src/session/session-context.js';

/** Why the server signed the last user out, and what of theirs it still lacks. */
export function EndedNotice() {
  const { t } = useTranslation();
  const { ended } = useAppSession();

  if (!ended) return null;

  const { code, unsent } = ended;
  const cause = t(`auth.standing.${code}.message`);

  return (
    <Notice
      icon="account-lock-outline"
      message={unsent > 0 ? `${cause} ${t('auth.unsent', { count: unsent })}` : cause}
      title={t(`auth.standing.${code}.title`)}
      tone="warning"
    />
  );
}

export function FailureNotice({ failure }) {
  const { t } = useTranslation();

  if (isNoSignal(failure.code)) {
    return (
      <Notice icon="cloud-off-outline" message={t('auth.needsSignal')} title={t('common.offline')} tone="warning" />
    );
  }

  if (failure.retryAfterS) {
    const message = t('auth.retryIn', { count: Math.ceil(failure.retryAfterS / 60) });

    return <Notice icon="timer-sand" message={message} title={t('auth.throttled')} tone="danger" />;
  }

  return <Notice message={describeError(t, failure)} tone="danger" />;
}
