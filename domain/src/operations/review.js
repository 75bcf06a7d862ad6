import { z } from 'zod';

import { text, uuid } from '../fields.js';
import { LIMITS } from '../limits.js';
import { closeReview, tellAuthor } from '../reviews/review-rows.js';
import { ACCEPTED, clash, invalid } from '../sync/verdicts.js';
import { requireCoordinator, requireReferences } from './access.js';

const reviewOf = ({ payload }, { ledger }) => ledger.get('review', payload.id);

/** The held item's own receipt. An item that reused another's id has none. */
function receiptOf(review, { ledger }) {
  const receipt = ledger.get('receipt', review.itemId);

  return receipt?.authorId === review.authorId && receipt.digest === review.digest ? receipt : undefined;
}

function decision(status, { allows, verify, carryOut }) {
  const close = (item, context) => closeReview(reviewOf(item, context), { status, note: item.payload.note }, context);

  return {
    // `entityId` repeats the review's, so that the server knows what to lock before reading anything.
    schema: z.object({ id: uuid, eventId: uuid, entityId: uuid.nullish(), note: text(LIMITS.shortText).nullish() }),
    // Accepting runs an item of any kind, even the deletion of the event.
    locks: ({ eventId, entityId }) => ['setup', 'work', 'alerts', ...(entityId === eventId ? ['event'] : [])],
    authorize: ({ payload }, context) => requireCoordinator(payload.eventId, context),
    check(item, context) {
      const { eventId, entityId = null } = item.payload;
      const review = reviewOf(item, context);

      if (review?.eventId !== eventId || review.entityId !== entityId) {
        return invalid([{ path: 'id', code: 'unknown_reference' }]);
      }

      return review.status === 'open' ? allows(review, item.payload) : clash('review_closed');
    },
    verify: (item, context) => verify?.(reviewOf(item, context), context),
    apply(item, context) {
      const review = reviewOf(item, context);
      const receipt = receiptOf(review, context);
      const verdict = carryOut?.(review, context);

      close(item, context);
      if (!receipt) return;

      // An accepted item can still conflict. Its author then waits for the settlement.
      if (verdict?.error) context.ledger.put('receipt', { ...receipt, ...verdict });
      else tellAuthor({ ...receipt, ...verdict }, { status, note: item.payload.note }, context);
    },
    preview(item, context) {
      if (reviewOf(item, context)) close(item, context);
    },
  };
}

const asAuthor = (review, context) => ({ ...context, actor: { id: review.authorId } });

/** A record whose participant never reached the roster goes in under its bib alone, and can be linked later. */
function heldItem({ item }, context) {
  const isOrphan = item.entity === 'intervention' && requireReferences(item.payload, ['participant'], context);

  return isOrphan ? { ...item, payload: { ...item.payload, participantId: null } } : item;
}

/** Accepting runs the held item's own rule, so these are built from the table of operations. */
export const reviewOperations = (operationOf) => ({
  accept: decision('accepted', {
    allows: (review) => (review.acceptable ? undefined : clash('not_acceptable')),
    verify(review, context) {
      const item = heldItem(review, context);
      const { check, verify } = operationOf(item);

      return check?.(item, asAuthor(review, context)) ?? verify?.(item, asAuthor(review, context));
    },
    carryOut: (review, context) =>
      operationOf(review.item).apply(heldItem(review, context), asAuthor(review, context)) ?? {
        ...ACCEPTED,
        error: null,
      },
  }),

  dismiss: decision('dismissed', {
    allows({ kind }, { note }) {
      if (kind === 'conflict') return clash('must_be_settled');
      if (kind === 'refused' && !note) return invalid([{ path: 'note', code: 'required' }]);
    },
  }),
});
