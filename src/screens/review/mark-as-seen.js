/** The `decisions` of a kind that only needs to be seen. `hintKey` words what the optional note is for. */
export const markAsSeen = (hintKey) => (_review, t) => [
  { op: 'dismiss', title: t('review.seen.action'), hint: t(hintKey), done: t('review.seen.done') },
];
