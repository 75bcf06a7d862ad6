import { presentRow } from '@staffetta/domain/sync/feed';
import assert from 'node:assert/strict';

import { selectUser } from '#src/store/account-slice.js';
import { selectRefused } from '#src/store/outbox-selectors.js';
import { confirmedTable } from '#src/store/tables.js';

const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));

/** Who sees what, said again here so that the feed's own rule is tested and not trusted. */
async function visibleRows({ stored }, user) {
  const assignment = (await stored('assignment')).find(({ userId, deleted }) => userId === user.id && !deleted);
  const coordinates = assignment && user.role === 'coordinator';
  const isTheirs = ({ authorId, stationId }) => authorId === user.id || stationId === assignment.stationId;
  const rules = {
    event: () => assignment,
    station: () => assignment,
    assignment: () => assignment,
    participant: () => assignment,
    alert: () => assignment,
    alertAnswer: () => assignment,
    intervention: (record) => coordinates || (assignment && isTheirs(record)),
    review: () => coordinates,
    receipt: ({ authorId, outcome }) => authorId === user.id && outcome,
  };
  const visible = [];

  for (const [entity, sees] of Object.entries(rules)) {
    visible.push([entity, (await stored(entity)).filter(sees).flatMap((row) => presentRow(entity, row) ?? [])]);
  }

  return visible;
}

async function compare(world, phone, rowsOf) {
  for (const [entity, rows] of await visibleRows(world, selectUser(phone.state()))) {
    const [actual, expected] = [byId(rowsOf(entity)), byId(rows)];

    try {
      assert.deepEqual(actual, expected);
    } catch (cause) {
      throw new Error(`Phone ${phone.number} and the server differ in ${entity} rows`, { cause });
    }
  }
}

/** Holds whenever a pull has just ended, whatever is still in the outbox. */
export const checkConfirmedRows = (world, phone) =>
  compare(world, phone, (entity) => confirmedTable(phone.state().rows, world.race.eventId, entity).list());

/** Holds once the phone has sent everything and each refusal has been decided. */
export async function checkView(world, phone) {
  const state = phone.state();
  const unfinished = [
    ...state.outbox.entries.filter((entry) => entry.state !== 'refused'),
    ...selectRefused(state).filter(({ item, decision }) => !decision && item.entity !== 'review'),
  ];

  assert.deepEqual(unfinished, [], `Phone ${phone.number} has items whose end it never heard`);
  await compare(world, phone, phone.rows);
}
