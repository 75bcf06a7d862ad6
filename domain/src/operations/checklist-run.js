import { z } from 'zod';

import { instant, list, text, uuid, withoutNulls } from '../fields.js';
import { LIMITS } from '../limits.js';
import { openReview } from '../reviews/review-rows.js';
import { clash, invalid } from '../sync/verdicts.js';
import { requireReferences, requireStaff } from './access.js';

const result = z.object({
  itemId: uuid,
  ok: z.boolean(),
  note: text(LIMITS.shortText).nullish(),
  label: text(LIMITS.name).nullish(),
});

const schema = z.object({
  id: uuid,
  eventId: uuid,
  templateId: uuid,
  stationId: uuid,
  at: instant,
  results: list(result, LIMITS.recordEntries).refine(
    (all) => new Set(all.map(({ itemId }) => itemId)).size === all.length,
    'duplicate_entry',
  ),
});

const isStored = ({ payload }, { ledger }) => Boolean(ledger.get('checklistRun', payload.id));

/** A run keeps its own wording, since the template may change. An item that it does not mention was not checked. */
function resultsOf({ results, templateId }, ledger) {
  const items = ledger.get('checklistTemplate', templateId)?.items ?? [];
  const labels = new Map(items.map(({ id, label }) => [id, label]));
  const unmentioned = items.filter(({ id }) => !results.some(({ itemId }) => itemId === id));

  return [...results, ...unmentioned.map(({ id }) => ({ itemId: id, ok: false }))].map(({ itemId, label, note, ok }) =>
    withoutNulls({ itemId, ok, label: label || labels.get(itemId), note: note || null }),
  );
}

function rowOf({ payload }, { ledger, actor, receivedAt }) {
  const results = resultsOf(payload, ledger);
  const status = results.every(({ ok }) => ok) ? 'complete' : 'incomplete';

  return { ...payload, results, status, userId: actor.id, receivedAt };
}

const create = {
  schema,
  authorize: ({ payload }, context) => requireStaff(payload.eventId, context),
  verify(item, context) {
    const { payload } = item;

    if (isStored(item, context)) return clash('id_reused');

    if (context.ledger.get('checklistTemplate', payload.templateId)?.eventId !== payload.eventId) {
      return invalid([{ path: 'templateId', code: 'unknown_reference' }]);
    }

    return requireReferences(payload, ['station'], context);
  },
  apply(item, context) {
    const row = rowOf(item, context);

    context.ledger.put('checklistRun', row);

    if (row.status === 'incomplete') {
      openReview('checklist_incomplete', { eventId: row.eventId, entity: 'checklistRun', entityId: row.id }, context);
    }
  },
  preview(item, context) {
    if (!isStored(item, context)) context.ledger.put('checklistRun', { ...rowOf(item, context), receivedAt: null });
  },
};

export const checklistRun = { create };
