import { HISTORY_FIELDS } from '@staffetta/domain/participants/start-list-columns';
import { changeOf } from '@staffetta/domain/sync/feed';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { openBulkChanges } from '#server/sync/bulk-changes.js';
import { loadRows, saveRows } from '#server/sync/row-queries.js';
import { TABLES } from '#server/sync/tables.js';

import { deferTagCheck, updateParticipants } from './queries.js';

// Other requests are served between one part and the next.
const PART_ROWS = 1000;

const DETAILS = ['name', 'birthYear', 'sex', 'nfcUid'];

function participantOf({ read, stored }, eventId) {
  const participant = { id: stored?.id ?? randomUUID(), eventId, bib: stored?.bib ?? read.bib, deleted: false };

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

  return new Map((await loadRows(store, 'history', ids)).map((history) => [history.id, history]));
}

const sealChangedHistories = async ({ keyring }, part, known) =>
  part
    .filter(({ read }) => read.history)
    .map(({ read, participant: { id, eventId } }) => ({ id, eventId, ...mergedHistory(read.history, known.get(id)) }))
    .filter((history) => !isDeepStrictEqual(history, known.get(history.id)))
    .map((history) => TABLES.history.toStored(history, keyring));

/** Writes only what differs, so that a list imported again costs the phones no download. */
export async function storeImport(store, eventId, accepted) {
  const feed = await openBulkChanges(store.db, eventId);

  await deferTagCheck(store.db);

  for (let start = 0; start < accepted.length; start += PART_ROWS) {
    const part = accepted
      .slice(start, start + PART_ROWS)
      .map((match) => ({ ...match, participant: participantOf(match, eventId) }));
    const those = (test) => part.filter(test).map(({ participant }) => participant);
    const created = those(({ stored }) => !stored);
    const changed = those(
      ({ stored, participant }) => stored && DETAILS.some((key) => stored[key] !== participant[key]),
    );
    const known = await loadHistories(store, part);

    // Sealing takes about as long as the insert, so it is done while PostgreSQL works.
    const [, histories] = await Promise.all([
      saveRows(store, 'participant', created),
      sealChangedHistories(store, part, known),
    ]);

    await updateParticipants(store.db, changed);
    await store.db.query(TABLES.history.upsert, [JSON.stringify(histories)]);
    await feed.add([...created, ...changed].map((participant) => changeOf('participant', participant)));
  }

  await feed.publish();
}
