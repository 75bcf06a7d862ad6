import { HISTORY_FIELDS } from '@staffetta/domain/participants/start-list-columns';
import { changeOf } from '@staffetta/domain/sync/feed';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { allOf, sendAll } from '#server/database/transaction.js';
import { openBulkChanges } from '#server/sync/bulk-changes.js';
import { loadRows } from '#server/sync/row-queries.js';
import { TABLES } from '#server/sync/tables.js';

import { deferTagCheck, updateStatement } from './queries.js';

// Other requests are served between one part and the next.
const PART_ROWS = 1000;

const DETAILS = ['name', 'birthYear', 'sex', 'nfcUid'];

function participantOf({ read, stored }, { eventId, newIds }) {
  const participant = { id: stored?.id ?? newIds.next().value, eventId, bib: stored?.bib ?? read.bib, deleted: false };

  for (const field of DETAILS) participant[field] = read[field] ?? stored?.[field] ?? null;

  return participant;
}

/** An empty cell erases nothing. A list that no file has had a column for was not collected, which is not "none". */
function mergedHistory(given, stored) {
  const lists = HISTORY_FIELDS.map((field) => [field, given[field]?.length ? given[field] : (stored?.[field] ?? [])]);
  const notCollected = (stored ? (stored.notCollected ?? []) : HISTORY_FIELDS).filter((field) => !given[field]);

  return { ...Object.fromEntries(lists), ...(notCollected.length > 0 && { notCollected }) };
}

async function loadHistories(store, part) {
  const ids = part
    .filter(({ read, stored }) => read.history && stored?.has === 'history')
    .map(({ stored }) => stored.id);
  const histories = ids.length > 0 ? await loadRows(store, 'history', ids) : [];

  return new Map(histories.map((history) => [history.id, history]));
}

/** Only what differs, so that a list imported again costs the phones no download. */
async function writesOf(part, { eventId, keyring, known, newIds }) {
  const [created, changed, newHistories, histories] = [[], [], [], []];

  for (const { read, stored } of part) {
    const participant = participantOf({ read, stored }, { eventId, newIds });
    const before = known.get(participant.id);
    const history = read.history && { id: participant.id, eventId, ...mergedHistory(read.history, before) };

    if (!stored) created.push(participant);
    else if (DETAILS.some((field) => stored[field] !== participant[field])) changed.push(participant);

    if (history && !isDeepStrictEqual(history, before)) (stored ? histories : newHistories).push(history);
  }

  return {
    statements: [
      ...TABLES.participant.insert(created),
      ...(changed.length > 0 ? [updateStatement(changed)] : []),
      ...TABLES.history.insert(newHistories, keyring),
      ...TABLES.history.upsert(histories, keyring),
    ],
    changes: [...created, ...changed].map((participant) => changeOf('participant', participant)),
    allNew: changed.length === 0,
  };
}

export async function storeImport({ db, keyring }, eventId, accepted) {
  const feed = await openBulkChanges(db, eventId);
  const save = (writes) => writes && allOf([sendAll(db, writes.statements), feed.add(writes.changes, writes)]);
  // In order, each id goes next to the one before it in three indexes.
  const newIds = accepted
    .filter(({ stored }) => !stored)
    .map(() => randomUUID())
    .sort()
    .values();
  let ready;

  await deferTagCheck(db);

  for (let start = 0; start < accepted.length; start += PART_ROWS) {
    const part = accepted.slice(start, start + PART_ROWS);
    const known = await loadHistories({ db, keyring }, part);

    // Each part is sealed while PostgreSQL writes the one before it.
    [, ready] = await allOf([save(ready), writesOf(part, { eventId, keyring, known, newIds })]);
  }

  await save(ready);
  await feed.publish();
}
