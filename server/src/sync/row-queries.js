import { DamagedRow } from '@staffetta/domain/sync/ledger';

import { sendAll } from '#server/database/transaction.js';
import { requireEveryKey } from '#server/sealing/key-register.js';

import { TABLES } from './tables.js';

/** A row whose sealed part does not open has its other columns, and is `damaged` unless it can do without that part. */
async function salvage({ db, keyring }, table, { sealed, ...row }) {
  // The row may be sound, and this process behind on a change of key.
  await requireEveryKey(db, keyring);

  return table.usableUnopened ? row : { ...row, damaged: true };
}

/** The rows whose `field` has one of the `values`, in one event if given. Deleted and damaged ones are included. */
export async function findRows(store, { entity, eventId, field, values }) {
  const table = TABLES[entity];
  // Not a prepared statement: a plan made while a table was small would go on scanning it once it is large.
  const { rows } = await store.db.query(
    `${table.select} WHERE ${table.columnOf[field]} = ANY($1) ${eventId ? 'AND event_id = $2' : ''}`,
    eventId ? [values, eventId] : [values],
  );
  const found = [];

  for (const row of rows) {
    try {
      found.push(table.fromStored(row, store.keyring));
    } catch {
      found.push(await salvage(store, table, row));
    }
  }

  return found;
}

export function undamaged(rows) {
  if (rows.some(({ damaged }) => damaged)) throw new DamagedRow();

  return rows;
}

export const loadRowsWhere = (store, entity, eventId, field, values) =>
  findRows(store, { entity, eventId, field, values }).then(undamaged);

/** `store` is `{ db, keyring }`. Deleted rows are included. */
export const loadRows = (store, entity, ids) => loadRowsWhere(store, entity, null, 'id', ids);

export const saveRows = ({ db, keyring }, entity, rows) => sendAll(db, TABLES[entity].upsert(rows, keyring));
