import { TABLES } from './tables.js';

// Ids share this many locks, so that no number of batches can fill PostgreSQL's lock table.
const ID_LOCKS = 4096;

// Not a prepared statement: a plan made while a table was small would go on scanning it once it is large.
async function select({ db, keyring }, entity, condition, values) {
  const table = TABLES[entity];
  const { rows } = await db.query(`${table.select} WHERE ${condition}`, values);

  return rows.map((row) => table.fromStored(row, keyring));
}

/** `store` is `{ db, keyring }`. Deleted rows are included. */
export const loadRows = (store, entity, ids) => select(store, entity, 'id = ANY($1)', [ids]);

export const loadRowsWhere = (store, entity, eventId, field, values) =>
  select(store, entity, `event_id = $1 AND ${TABLES[entity].columnOf[field]} = ANY($2)`, [eventId, values]);

export async function saveRows({ db, keyring }, entity, rows) {
  const table = TABLES[entity];
  const stored = rows.map((row) => table.toStored(row, keyring));

  await db.query({ name: `save-${entity}`, text: table.upsert, values: [JSON.stringify(stored)] });
}

/** Holds the named locks until the transaction ends. Everyone takes them in one order, so nobody deadlocks. */
export async function takeLocks(db, exclusive, shared = []) {
  await db.query({
    name: 'take-locks',
    text: `SELECT CASE WHEN exclusive THEN pg_advisory_xact_lock(class, key) ELSE pg_advisory_xact_lock_shared(class, key) END
     FROM (
       SELECT named::integer + 100 AS class, hashtext(name) & CASE WHEN named THEN -1 ELSE $3::integer END AS key,
              bool_or(position <= cardinality($1::text[])) AS exclusive
       FROM unnest($1::text[] || $2::text[]) WITH ORDINALITY AS locks (name, position),
            LATERAL (SELECT name LIKE '%:%' AS named) kind
       GROUP BY class, key
       ORDER BY class DESC, key
     ) sorted`,
    values: [exclusive, shared, ID_LOCKS - 1],
  });
}
