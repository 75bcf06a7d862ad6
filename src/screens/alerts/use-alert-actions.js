import { confirm } from '#src/confirm/confirm.js';
import { describeError } from '#src/errors/describe-error.js';
import { useWords } from '#src/i18n/use-words.js';
import { useWorkspace } from '#src/session/session-context.js';
import { toast } from '#src/toast/toast.js';

export function useAlertActions({ delivery, eventId, id }) {
  const { t } = useWords();
  const { newId, services, submit } = useWorkspace();

  function say(word, ...operation) {
    try {
      submit(...operation);
    } catch (error) {
      toast(`${t(`alerts.unsent.${word}`)} ${describeError(t, error)}`, { tone: 'danger' });
    }
  }

  return {
    answer(answer) {
      const at = new Date(services.clock.now()).toISOString();

      say('answer', 'alertAnswer', 'create', { id: newId(), eventId, alertId: id, answer, at });
    },

    async end() {
      const verb = delivery === 'delivered' ? 'end' : 'withdraw';
      const confirmed = await confirm({
        confirmLabel: t(`alerts.${verb}.action`),
        message: t(`alerts.${verb}.message`),
        title: t(`alerts.${verb}.title`),
      });

      if (confirmed) say('ending', 'alert', 'end', { id, eventId });
    },
  };
}
