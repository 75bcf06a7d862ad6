import { z } from 'zod';

import { instant, uuid, validate } from '../fields.js';
import { LIMITS } from '../limits.js';
import { operationOf } from '../operations/index.js';
import { invalid } from './verdicts.js';

const envelope = z.object({
  id: uuid,
  entity: z.string(),
  op: z.string(),
  createdAt: instant,
  payload: z.unknown(),
});

// More than an escaped character takes, or a number with its punctuation.
const LONGEST_IN_JSON = 32;

export const eventIdOf = ({ entity, payload }) => (entity === 'event' ? payload?.id : payload?.eventId);

/** Why an item is not even digested. JSON.parse reads `1e999` as Infinity, which has no canonical form. */
function flawOf(raw) {
  let values = 0;
  let characters = 0;

  function flawIn(value, depth) {
    if (typeof value === 'string') characters += value.length;
    if (value === Infinity || value === -Infinity) return 'out_of_range';
    if (value === null || typeof value !== 'object') return null;
    if (depth === LIMITS.itemDepth) return 'too_deep';

    const inner = Object.values(value);

    if ((values += inner.length) > LIMITS.itemValues) return 'too_many';
    if (!Array.isArray(value)) for (const name in value) characters += name.length;

    return inner.reduce((flaw, one) => flaw ?? flawIn(one, depth + 1), null);
  }

  // Nearly every item is too small for its JSON to be worth making.
  const isTooLong = () =>
    (characters + values + 1) * LONGEST_IN_JSON > LIMITS.itemBytes && JSON.stringify(raw).length > LIMITS.itemBytes;

  return flawIn(raw, 0) ?? (isTooLong() ? 'too_long' : null);
}

/** A sender's own bookkeeping, such as a count of attempts, must not make a repeat look like another item. */
const withoutExtras = (sent) =>
  Object.fromEntries(Object.entries(sent).filter(([field]) => Object.hasOwn(envelope.shape, field)));

const asId = (value) => uuid.safeParse(value).data ?? null;

/** Checks an item's shape and its own values, reading no state. Gives `{ item }`, normalised, or `{ refusal }`. */
export function parseItem(raw) {
  const head = validate(envelope, raw);

  if (head.issues) return { refusal: invalid(head.issues) };

  const operation = operationOf(head.value);

  if (!operation) return { refusal: invalid([{ path: 'op', code: 'unknown_operation' }]) };

  const payload = validate(operation.schema, raw.payload);
  const item = { ...head.value, payload: payload.value };
  const issues = payload.issues ?? operation.issues?.(item) ?? [];

  return issues.length > 0 ? { refusal: invalid(issues) } : { item };
}

/**
 * Prepares whatever arrived in a batch for `judgeBatch`. Even a malformed item is remembered under its id, with the
 * ids that could be made out. One without an id, or past a limit, can only be refused.
 */
export function readItem(sent) {
  const flaw = flawOf(sent);

  if (flaw) return { raw: sent, refusal: invalid([{ path: '', code: flaw }]) };

  const raw = sent?.id ? withoutExtras(sent) : sent;
  const { item, refusal } = parseItem(raw);
  const source = item ?? Object(raw);
  const idFrom = item ? (value) => value ?? null : asId;

  return {
    raw,
    item,
    refusal,
    id: idFrom(source.id),
    eventId: idFrom(eventIdOf(source)),
    entityId: idFrom(source.payload?.id),
    baseRevision: idFrom(source.payload?.baseRevision),
    ...(operationOf(source) ? { entity: source.entity, op: source.op } : { entity: 'item', op: 'unknown' }),
  };
}
