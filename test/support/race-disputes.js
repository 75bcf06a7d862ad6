import { randomUUID } from 'node:crypto';

import { SERIOUS_CASES } from '../../dev/demo/serious-cases.js';
import { outboxItem } from '../../dev/race-client.js';

/** Sends an item whatever the verdict, as a phone does that was out of touch. Gives its payload with its `revision`. */
export async function sendAnyway(person, entity, op, payload, createdAt) {
  const item = outboxItem(entity, op, payload, { createdAt });

  await person.api.post('/sync', { items: [item] });

  return { ...payload, revision: item.id };
}

/** Saves `record` again with `changes`, a minute after it began or ended. Two saves of one revision conflict. */
export function revise(person, op, { revision, ...record }, changes) {
  const createdAt = new Date(Date.parse(record.closedAt ?? record.startedAt) + 60_000).toISOString();

  return sendAnyway(person, 'intervention', op, { ...record, baseRevision: revision, ...changes }, createdAt);
}

export const amend = (person, record, changes) => revise(person, 'amend', record, changes);

/** Closes a new record that is like `record` but for `changes`. */
export const closeAnother = (person, record, changes) =>
  revise(person, 'close', record, { id: randomUUID(), baseRevision: null, ...changes });

export const unassign = (race, person) =>
  race.setUp('assignment', 'delete', { id: race.assignments.find(({ userId }) => userId === person.id).id });

/** Giulia's Tier 3 record of bib 902, already amended once: 50 mL of saline became 500. */
export const addHeatStroke = (race) => race.addCase(SERIOUS_CASES.find(({ bib }) => bib === '902'));

export const withDose = ({ medications: [saline] }, dose) => ({ medications: [{ ...saline, dose }] });
