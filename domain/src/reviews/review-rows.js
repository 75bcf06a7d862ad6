/** Puts something on the coordinators' review list. `subject` is `{ eventId, entity, entityId }` and the kind's own. */
export function openReview(kind, subject, { ledger, actor, receivedAt, newId }) {
  ledger.put('review', { id: newId(), kind, status: 'open', authorId: actor.id, openedAt: receivedAt, ...subject });
}

export function closeReview(review, { status, note }, { ledger, actor, receivedAt }) {
  ledger.put('review', { ...review, status, note, closedAt: receivedAt, closedBy: actor.id });
}

/** Records what became of a refused item, which its author then pulls. */
export function tellAuthor(receipt, { status, note }, { ledger, actor, receivedAt }) {
  ledger.put('receipt', { ...receipt, outcome: status, note, decidedAt: receivedAt, decidedBy: actor.id });
}
