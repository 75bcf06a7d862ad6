import { HISTORY_FIELDS } from '@staffetta/domain/participants/start-list-columns';
import { changeOf } from '@staffetta/domain/sync/feed';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { openBulkChanges } from '#server/sync/bulk-changes.js';
import { loadRows, saveRows } from '#server/sync/row-queries.js';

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

async function storeHistories(store, part) {
  const given = part.filter(({ read }) => read.history);
  const knownIds = given.filter(({ stored }) => stored?.has === 'history').map(({ stored }) => stored.id);
  const known = new Map((await loadRows(store, 'history', knownIds)).map((history) => [history.id, history]));
  const changed = given
    .map(({ read, participant: { id, eventId } }) => ({ id, eventId, ...mergedHistory(read.history, known.get(id)) }))
    .filter((history) => !isDeepStrictEqual(history, known.get(history.id)));

  await saveRows(store, 'history', changed);
}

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

    await saveRows(store, 'participant', created);
    await updateParticipants(store.db, changed);
    await storeHistories(store, part);
    await feed.add([...created, ...changed].map((participant) => changeOf('participant', participant)));
  }

  await feed.publish();
}
