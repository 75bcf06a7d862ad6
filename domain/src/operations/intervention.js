import { keepEventOf } from '../records/keep-event.js';
import { recordIssues, recordSchema } from '../records/record-schema.js';
import { isClosed, isClosing, reviseRecord } from '../records/revision.js';
import { advanceConflict, isInConflict, raiseConflict } from '../reviews/conflicts.js';
import { supersede } from '../reviews/refusals.js';
import { openReview } from '../reviews/review-rows.js';
import { clash, CONFLICT, forbidden, invalid } from '../sync/verdicts.js';
import { requireCoordinator, requireReferences, requireStaff } from './access.js';

/** Asks for all of a record's refused saves together, where the server would load a long run of them one by one. */
function foreseeRefused({ id, eventId }, ledger) {
  for (const { itemId } of ledger.where('review', eventId, 'entityId', id)) {
    ledger.get('receipt', itemId);
    ledger.get('revision', itemId);
  }
}

/** The revision that an item is judged against. It looks past refused bases, and lists them in `skipped`. */
function resolveBase({ id, op, payload }, { ledger, actor }) {
  const current = ledger.get('intervention', payload.id);
  const skipped = [];
  const seen = new Set([id]);

  for (let next = payload.baseRevision; next && !seen.has(next);) {
    const revision = next === current?.revision ? current : ledger.get('revision', next)?.record;

    if (revision?.id === payload.id) return { current, base: revision, skipped };

    const receipt = ledger.get('receipt', next);

    // A database restored from a backup can lack the base. The item then conflicts with whatever is current.
    if (receipt?.entityId !== payload.id || receipt.eventId !== payload.eventId || receipt.authorId !== actor.id) {
      return { current, base: op === 'amend' && isClosed(current) ? current : undefined, skipped, lost: true };
    }

    if (skipped.length === 0) foreseeRefused(payload, ledger);
    seen.add(next);
    skipped.push(receipt);
    next = receipt.baseRevision;
  }

  return { current, skipped };
}

function authorize({ op, payload }, context) {
  const { ledger, actor } = context;

  if (op === 'settle') return requireCoordinator(payload.eventId, context);

  const authorId = ledger.get('intervention', payload.id)?.authorId ?? actor.id;
  const allowed = authorId === actor.id || (actor.role === 'coordinator' && (op === 'close' || op === 'amend'));

  return requireStaff(payload.eventId, context) ?? (allowed ? undefined : forbidden('not_author'));
}

function verify(item, context) {
  const { op, payload } = item;
  const unknown = requireReferences(payload, ['station', 'participant'], context);
  const { current, base, skipped, lost } = resolveBase(item, context);

  if (current && current.eventId !== payload.eventId) return clash('wrong_event');
  if (unknown) return unknown;

  if (op === 'settle') {
    if (!current) return invalid([{ path: 'id', code: 'unknown_reference' }]);

    // With nothing to settle, this would be a way to amend without a reason, or to edit another person's draft.
    if (base?.revision === current.revision && !isInConflict(current, context)) return clash('review_closed');

    return isClosed(base) && !isClosing(item) ? invalid([{ path: 'closedAt', code: 'required' }]) : undefined;
  }

  if (op !== 'amend') return isClosed(base) ? clash('record_closed') : undefined;

  // An amendment of a refused closing carries that closing with it.
  const wasClosed = isClosed(base) || lost || skipped.some((receipt) => receipt.op !== 'save');

  return wasClosed ? undefined : clash('record_not_closed');
}

function becomeCurrent(record, { op, current }, context) {
  context.ledger.put('intervention', record);
  if (op === 'settle') advanceConflict(record, record.settles ?? [], context);
  if (op === 'discard' && current) advanceConflict(record, [], context);

  if (record.locationMissing && isClosed(record) && !isClosed(current)) {
    const subject = { eventId: record.eventId, entity: 'intervention', entityId: record.id };

    openReview('location_missing', { ...subject, authorId: record.authorId }, context);
  }

  keepEventOf(record, context);
}

function apply(item, context) {
  const { ledger, actor, receivedAt } = context;
  const { current, base, skipped, lost } = resolveBase(item, context);
  const record = reviseRecord(item, { base, current, actorId: actor.id, receivedAt });
  const conflict = Boolean(current) && (lost === true || base?.revision !== current.revision);
  const { id: interventionId, eventId } = record;

  ledger.put('revision', { id: item.id, eventId, interventionId, savedBy: actor.id, receivedAt, conflict, record });
  supersede(skipped, context);

  if (!conflict) return becomeCurrent(record, { op: item.op, current }, context);

  raiseConflict(record, { base: lost ? undefined : base, current }, context);

  return CONFLICT;
}

function preview(item, context) {
  const { ledger, actor } = context;
  const current = ledger.get('intervention', item.payload.id);

  if (current?.revision === item.id) return;

  const base = item.op === 'amend' || item.op === 'settle' ? current : undefined;
  const record = reviseRecord(item, { base, current, actorId: actor.id, receivedAt: null });

  ledger.put('intervention', record);
  if (item.op === 'settle') advanceConflict(record, record.settles ?? [], context);
}

function issues(item) {
  const found = recordIssues(item.payload, { createdAt: item.createdAt, closing: isClosing(item) });

  return item.op === 'amend' && !item.payload.reason ? [...found, { path: 'reason', code: 'required' }] : found;
}

// An operator changes no record but their own.
const locks = (_, { role }) => (role === 'coordinator' ? ['work'] : []);

const operation = { schema: recordSchema, issues, locks, authorize, verify, apply, preview };

export const intervention = {
  save: operation,
  close: operation,
  amend: operation,
  discard: operation,
  settle: operation,
};
