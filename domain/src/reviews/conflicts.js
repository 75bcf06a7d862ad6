import { closeReview, openReview, tellAuthor } from './review-rows.js';

// A record has one conflict review. `rivals` are the latest revisions of each line that lost. For each of them, `lines`
// lists the items that led to it, and `bases` has the revision where its line began, or null if that is unknown.
// `current` is there because a discarded draft is on no phone.
const conflictOf = (record, { ledger }) =>
  ledger.where('review', record.eventId, 'entityId', record.id).find(({ kind }) => kind === 'conflict');

export const isInConflict = (record, context) => conflictOf(record, context)?.status === 'open';

export function raiseConflict(rival, { base, current }, context) {
  const earlier = conflictOf(current, context);
  const { rivals = [], lines = {}, bases = {} } = earlier?.status === 'open' ? earlier : {};
  const { [base?.revision]: line = [], ...otherLines } = lines;
  const { [base?.revision]: fork = base ?? null, ...otherBases } = bases;

  openReview(
    'conflict',
    {
      ...(earlier && { id: earlier.id }),
      eventId: current.eventId,
      entity: 'intervention',
      entityId: current.id,
      current,
      rivals: [...rivals.filter(({ revision }) => revision !== base?.revision), rival],
      lines: { ...otherLines, [rival.revision]: [...line, rival.revision] },
      bases: { ...otherBases, [rival.revision]: fork },
    },
    context,
  );
}

/** Brings an open conflict up to date with a new current revision. It closes once every rival has been settled. */
export function advanceConflict(current, settled, context) {
  const review = conflictOf(current, context);

  if (review?.status !== 'open') return;

  const decision = { status: 'settled', note: current.reason };
  const rivals = review.rivals.filter(({ revision }) => !settled.includes(revision));

  for (const itemId of settled.flatMap((revision) => review.lines[revision] ?? [])) {
    const receipt = context.ledger.get('receipt', itemId);

    if (receipt) tellAuthor(receipt, decision, context);
  }

  if (rivals.length === 0) closeReview(review, decision, context);
  else context.ledger.put('review', { ...review, current, rivals });
}
