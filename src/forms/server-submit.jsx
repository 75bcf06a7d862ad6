import { Button } from '#src/components/button.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Sheet } from '#src/components/sheet.jsx';
import { describeError } from '#src/errors/describe-error.js';
import { isNoSignal } from '#src/errors/no-signal.js';
import { useWords } from '#src/i18n/use-words.js';

export function FailureNotice({ failure, needsSignal }) {
  const { t } = useWords();

  if (isNoSignal(failure.code)) {
    const message = needsSignal ?? t('common.needsSignal');

    return <Notice icon="cloud-off-outline" message={message} title={t('common.offline')} tone="warning" />;
  }

  if (failure.retryAfterS) {
    const message = t('auth.retryIn', { count: Math.ceil(failure.retryAfterS / 60) });

    return <Notice icon="timer-sand" message={message} title={t('auth.throttled')} tone="danger" />;
  }

  return <Notice message={describeError(t, failure)} tone="danger" />;
}

/** The footer of a `useServerForm`. A failure shows over the button, where the eye is when it arrives. */
export function ServerSubmit({ form: { busy, failure, submit }, needsSignal, ...button }) {
  return (
    <>
      {failure ? <FailureNotice failure={failure} needsSignal={needsSignal} /> : null}
      <Button busy={busy} onPress={submit} {...button} />
    </>
  );
}

export function ServerFormSheet({ action, form, ...sheet }) {
  return <Sheet dirty={form.dirty} footer={<ServerSubmit form={form} {...action} />} {...sheet} />;
}
