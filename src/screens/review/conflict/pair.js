/** The two versions to compare next, and the one they parted from. A discarded draft lives only in its review. */
export function pairOf(review, rowOf) {
  const [rival] = review.rivals;

  return {
    current: rowOf('intervention', review.entityId) ?? review.current,
    rival,
    base: review.bases?.[rival.revision],
  };
}

/** What to call each side: its writer or, where one person wrote both, its standing. */
export function sideNames({ current, rival }, nameOf, t) {
  const [a, b] = [current, rival].map(({ savedBy }) => nameOf(savedBy));

  return a === b ? { a: t('review.conflict.side.a'), b: t('review.conflict.side.b') } : { a, b };
}
