import { withoutNulls } from '@staffetta/domain/fields';

import { isUnsent } from '#src/store/outbox-slice.js';
import { rowsBefore } from '#src/store/rows-slice.js';
import { confirmedTable } from '#src/store/tables.js';

const OPS = { draft: 'save', closed: 'close', amended: 'amend' };

/** The item that made a revision, under its own id, so that a server which has it after all stores nothing twice. */
function itemOf({ authorId, status, version, revision, savedBy, savedAt, receivedAt, ...payload }) {
  return { id: revision, entity: 'intervention', op: OPS[status], createdAt: savedAt, payload: withoutNulls(payload) };
}

/**
 * A database restored from a backup lacks what it acknowledged since, and this phone may hold the only copy. Gives an
 * item for each record that this user saved last and that is missing or older in `rowsAfter`, the end of the reset.
 */
export function lostRecordItems({ rows, outbox, account }, rowsAfter, { eventId, keepFrom }) {
  const kept = confirmedTable(rowsAfter, eventId, 'intervention');
  const onItsWay = new Set(
    outbox.entries.filter(({ state }) => state !== 'refused').map(({ item }) => item.payload.id),
  );
  const queued = new Set(outbox.entries.map(({ item }) => item.id));

  return rowsBefore(rows, eventId, 'intervention', keepFrom.intervention)
    .filter(({ id, revision, savedBy }) => savedBy === account.user.id && !onItsWay.has(id) && !queued.has(revision))
    .filter(({ id, receivedAt }) => !(kept.get(id)?.receivedAt >= receivedAt))
    .map(itemOf);
}

/** The saves still in the outbox whose verdict, and with it the save itself, such a database may have lost too. */
export const doubtfulItemIds = ({ outbox }, eventId) =>
  outbox.entries
    .filter(
      (entry) => !isUnsent(entry) && entry.item.entity === 'intervention' && entry.item.payload.eventId === eventId,
    )
    .map(({ item }) => item.id);
