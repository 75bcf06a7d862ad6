import { z } from 'zod';

import { uuid } from '../fields.js';
import { clash, invalid } from '../sync/verdicts.js';
import { requireCoordinator } from './access.js';

/**
 * The `put` and `delete` of something that a coordinator sets up. A put changes only the fields it names. `required`
 * fields must be there at creation and cannot be cleared; `null` returns an `optional` one to its default.
 *
 * The hooks in `onPut` and `onDelete` are an operation's own, but take the row as it would become, and the payload last.
 * `auditedAs` takes the payload alone.
 */
export function setupEntity(entity, { required, optional = {}, defaults = {}, onPut = {}, onDelete = {} }) {
  const ids = entity === 'event' ? { id: uuid } : { id: uuid, eventId: uuid };
  const each = (shape, change) =>
    Object.fromEntries(Object.entries(shape).map(([field, value]) => [field, change(value, field)]));
  const stored = ({ id }, { ledger }) => ledger.get(entity, id);
  const missingFrom = (row) => Object.keys(required).filter((field) => row[field] === undefined);

  function rowAfter(payload, context) {
    const row = { deleted: false, ...stored(payload, context) };

    for (const [field, value] of Object.entries(payload)) if (value !== undefined) row[field] = value;

    return { ...row, ...each(optional, (_, field) => row[field] ?? defaults[field] ?? null) };
  }

  const shared = {
    locks: () => ['setup', 'work', ...(entity === 'event' ? ['alerts'] : [])],
    authorize({ payload }, context) {
      const founding = entity === 'event' && !stored(payload, context) && context.actor.role === 'coordinator';

      return founding ? undefined : requireCoordinator(payload.eventId ?? payload.id, context);
    },
  };

  const put = {
    ...shared,
    schema: z.object({
      ...ids,
      ...each(required, (schema) => schema.optional()),
      ...each(optional, (schema) => schema.nullish()),
    }),
    auditedAs: onPut.auditedAs,
    check({ payload }, context) {
      const before = stored(payload, context);
      const row = rowAfter(payload, context);
      const missing = missingFrom(row);

      if (before && before.eventId !== payload.eventId) return clash('wrong_event');
      if (before?.deleted) return clash('deleted');
      if (missing.length > 0) return invalid(missing.map((path) => ({ path, code: 'required' })));

      return onPut.check?.(row, context, payload);
    },
    verify: ({ payload }, context) => onPut.verify?.(rowAfter(payload, context), context, payload),
    apply({ payload }, context) {
      const row = rowAfter(payload, context);

      if (onPut.apply) onPut.apply(row, context, payload);
      else context.ledger.put(entity, row);
    },
    // An unsent edit can outlive its row on the phone, after a sign-out or someone else's deletion.
    preview(item, context) {
      if (missingFrom(rowAfter(item.payload, context)).length === 0) put.apply(item, context);
    },
  };

  const remove = {
    ...shared,
    schema: z.object(ids),
    // Nothing may arrive in an event while it is being deleted.
    locks: entity === 'event' ? () => ['event', 'setup'] : shared.locks,
    verify({ payload }, context) {
      const row = stored(payload, context);

      if (row) return row.eventId === payload.eventId ? onDelete.verify?.(row, context) : clash('wrong_event');
    },
    apply({ payload }, context) {
      const row = stored(payload, context);

      if (row) context.ledger.put(entity, { ...row, deleted: true });
    },
  };

  return { put, delete: remove };
}
