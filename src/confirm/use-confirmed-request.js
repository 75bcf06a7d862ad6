import { describeError } from '#src/errors/describe-error.js';
import { useWords } from '#src/i18n/use-words.js';
import { toast } from '#src/toast/toast.js';

import { confirm } from './confirm.js';

/**
 * Gives `ask(key, { danger, ...values }, mutate)`, which runs a mutation once it is confirmed, and resolves its answer
 * if there is one. The words under `key` are `question`, `message`, `confirm` and, for a toast, `done`.
 */
export function useConfirmedRequest() {
  const { t, i18n } = useWords();

  return async function ask(key, { danger, ...values }, mutate) {
    const word = (part) => t(`${key}.${part}`, values);
    const question = { confirmLabel: word('confirm'), danger, message: word('message'), title: word('question') };

    if (!(await confirm(question))) return undefined;

    const { data, error } = await mutate();

    if (error) toast(describeError(t, error), { tone: 'danger' });
    else if (i18n.exists(`${key}.done`)) toast(word('done'));

    return data;
  };
}
