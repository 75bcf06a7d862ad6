import { reviseRecord } from '@staffetta/domain/records/revision';
import { presentRow, PULLED_ENTITIES } from '@staffetta/domain/sync/feed';
import { eventIdOf } from '@staffetta/domain/sync/read-item';

import { cursorMoved } from '#src/store/cursors-slice.js';
import { itemQueued, itemsSent, verdictsReceived } from '#src/store/outbox-slice.js';
import { nextPageNumber, rowsReceived, rowsReducer } from '#src/store/rows-slice.js';

import { doubtfulItemIds, lostRecordItems } from './lost-records.js';

/** The records that the answer left out because the phone's own items describe them. */
function rebuiltRecords(items, { results, serverTime }, actorId) {
  return items
    .filter((_, index) => results[index].leftOut)
    .map((item) => ({
      entity: item.entity,
      id: item.payload.id,
      data: presentRow(item.entity, reviseRecord(item, { actorId, receivedAt: serverTime })),
    }));
}

/** Accepted items leave the outbox once their row is here: named in this answer, or because nothing is left to pull. */
function confirmedItems(accepted, changes, more) {
  const named = new Set(changes.map(({ entity, id }) => entity + id));

  return accepted.filter(({ entity, payload }) => !more || named.has(entity + payload.id)).map(({ id }) => id);
}

/** The items of an event that the server had accepted by now, so that any pull made from now on brings their rows. */
export const acceptedItems = (state, eventId) =>
  state.outbox.entries
    .filter((entry) => entry.state === 'accepted' && eventIdOf(entry.item) === eventId)
    .map(({ item }) => item);

/**
 * Three writes that are safe to interrupt anywhere: a cursor never runs ahead of its rows, and the outbox lets go
 * last. Whatever a kill leaves undone, the next request repeats.
 */
export function storeAnswer({ store, commit, services }, { eventId, items, acceptedBefore }, answer) {
  const { rows, cursors, account } = store.getState();
  const { results, cursor, more, remaining } = answer;
  const position = cursors[eventId];
  const restored = answer.restored ?? position?.restored;

  const replaced = position?.cursor ? answer.reset : PULLED_ENTITIES;
  const marks = Object.fromEntries(replaced.map((entity) => [entity, nextPageNumber(rows, eventId, entity)]));
  const keepFrom = { ...position?.keepFrom, ...marks };
  const changes = [...rebuiltRecords(items, answer, account.user.id), ...answer.changes];

  // The old cursor must not outlive its rows: were the change of station undone, the server would take it as good.
  if (position?.cursor && replaced.length > 0) commit(cursorMoved({ eventId, cursor: null, restored }));

  const page = rowsReceived({ eventId, changes, keepFrom, last: !more });
  const lost = restored && !more ? lostRecordItems(store.getState(), rowsReducer(rows, page), page.payload) : [];

  for (const item of lost) commit(itemQueued({ item }));
  if (restored && !more) commit(itemsSent(doubtfulItemIds(store.getState(), eventId)));
  commit(page);

  const received = (replaced.length > 0 ? 0 : (position.download?.received ?? 0)) + answer.changes.length;
  const progress = more
    ? { keepFrom, download: { received, remaining } }
    : { keepFrom: null, download: null, restored: undefined, syncedAt: new Date(services.clock.now()).toISOString() };

  commit(cursorMoved({ eventId, cursor, ...progress }));

  const accepted = [...(restored ? [] : acceptedBefore), ...items.filter((_, index) => results[index].status === 200)];
  const confirmed = confirmedItems(accepted, changes, more);

  if (results.length + confirmed.length > 0) commit(verdictsReceived({ results, confirmed }));
}
