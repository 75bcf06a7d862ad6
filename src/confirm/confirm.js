import { createSharedState } from '#src/hooks/shared-state.js';

export const currentQuestion = createSharedState(null);

/**
 * Asks `{ title, message, confirmLabel, cancelLabel, danger, single }` and resolves true or false. `single` leaves only
 * the confirming button. A new question cancels the one on show.
 */
export function confirm(question) {
  currentQuestion.get()?.answer(false);

  return new Promise((resolve) => {
    currentQuestion.set({
      ...question,
      answer(confirmed) {
        currentQuestion.set(null);
        resolve(confirmed);
      },
    });
  });
}

export const confirmDiscard = (t) =>
  confirm({
    cancelLabel: t('common.discard.keep'),
    confirmLabel: t('common.discard.confirm'),
    danger: true,
    message: t('common.discard.message'),
    title: t('common.discard.title'),
  });
