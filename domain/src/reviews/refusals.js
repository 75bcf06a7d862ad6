import { keepEventOf } from '../records/keep-event.js';
import { DAMAGED } from '../sync/verdicts.js';
import { closeReview, openReview, tellAuthor } from './review-rows.js';

function withoutHistory(raw) {
  return JSON.parse(JSON.stringify(raw, (key, value) => (key === 'history' ? undefined : value)));
}

const lacksOnlyParticipant = ({ issues = [] }) =>
  issues.length === 1 && issues[0].path === 'participantId' && issues[0].code === 'unknown_reference';

/** Keeps a refused item for the coordinators, if its author is or was on the staff. Gives whether they can see it. */
export function holdRefused({ id, raw, item, eventId, entity, entityId }, { status, error, digest }, context) {
  const { ledger, actor } = context;

  if (!eventId || entity === 'review') return false;

  const assignments = ledger.where('assignment', eventId, 'userId', actor.id);
  const held = ledger.where('review', eventId, 'itemId', id);

  if (assignments.length === 0) return false;
  if (held.some((review) => review.digest === digest)) return true;
  if (entity === 'intervention') keepEventOf({ eventId }, context);

  // Accepting waives a permission, or a record's link to a participant who never reached the roster. Nothing else.
  const isWaivable = status === 403 || (entity === 'intervention' && lacksOnlyParticipant(error));
  // A damaged row can be mended from a backup.
  const acceptable = isWaivable || error === DAMAGED.error;
  const kept = withoutHistory(item ?? raw);

  openReview('refused', { eventId, entity, entityId, itemId: id, digest, error, acceptable, item: kept }, context);

  return !ledger.get('event', eventId)?.deleted;
}

/** Closes the matter of refused saves whose content a later, stored save carries. */
export function supersede(receipts, context) {
  const decision = { status: 'superseded' };

  for (const receipt of receipts.filter(({ outcome }) => !outcome)) {
    tellAuthor(receipt, decision, context);

    for (const review of context.ledger.where('review', receipt.eventId, 'itemId', receipt.id)) {
      if (review.status === 'open' && review.digest === receipt.digest) closeReview(review, decision, context);
    }
  }
}
