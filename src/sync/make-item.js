import { operationOf } from '@staffetta/domain/operations/index';
import { timesOf } from '@staffetta/domain/records/record-schema';
import { eventIdOf, parseItem } from '@staffetta/domain/sync/read-item';

import { isUnsent } from '#src/store/outbox-slice.js';
import { selectLedger } from '#src/store/view.js';

/** The domain's rule turned an item down before it was queued. Carries `code`, and `issues` for a form. */
export class ItemRefusal extends Error {
  constructor({ error }) {
    super(error.code);
    Object.assign(this, error);
  }
}

/**
 * Later than every unsent item, whatever the clock says, and no earlier than any time in the record, so that a clock
 * set back never gets a record refused. Delivered items do not count: one wrong date must not outlive its correction.
 */
function nextCreatedAt(state, now, { entity, payload }) {
  const latest = state.outbox.entries.findLast(isUnsent);
  const floors = [
    ...(latest ? [Date.parse(latest.item.createdAt) + 1] : []),
    ...(entity === 'intervention' ? timesOf(payload).map(([, at]) => Date.parse(at) || 0) : []),
  ];

  return new Date(Math.max(now, ...floors)).toISOString();
}

/** A new outbox item that has passed every rule a phone can check. Throws an ItemRefusal otherwise. */
export function makeItem({ store, services, newId }, operation) {
  const state = store.getState();
  const createdAt = nextCreatedAt(state, services.clock.now(), operation);
  const { item, refusal } = parseItem({ id: newId(), createdAt, ...operation });

  if (refusal) throw new ItemRefusal(refusal);

  const { check } = operationOf(item);
  const objection = check?.(item, { ledger: selectLedger(state, eventIdOf(item)), actor: state.account.user });

  if (objection) throw new ItemRefusal(objection);

  return item;
}
