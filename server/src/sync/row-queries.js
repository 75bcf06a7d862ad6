import { TABLES } from './tables.js';

// What PostgreSQL's lock table has room for in every transaction at once, by default.
const MOST_ID_LOCKS = 64;
const ALL_IDS = '*';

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

const isId = (name) => !name.includes(':');

/**
 * Holds the locks until the transaction ends. Everyone takes them in one order, so nobody deadlocks: `kind:id` names, then
 * the lock that stands for all ids, then ids. Whoever has too many ids takes that one alone, and everyone else shares it.
 */
export async function takeLocks(db, exclusive, shared = []) {
  const own = new Set(exclusive);
  const wanted = [...new Set([...exclusive, ...shared])].sort();
  const ids = wanted.filter(isId);
  const names = wanted.filter((name) => !isId(name));

  if (ids.length > 0) names.push(ALL_IDS);
  if (ids.length > MOST_ID_LOCKS) own.add(ALL_IDS);
  else names.push(...ids);

  await db.query({
    name: 'take-locks',
    text: `SELECT CASE WHEN exclusive THEN pg_advisory_xact_lock(hashtextextended(name, 0))
                       ELSE pg_advisory_xact_lock_shared(hashtextextended(name, 0)) END
           FROM unnest($1::text[], $2::boolean[]) AS locks (name, exclusive)`,
    values: [names, names.map((name) => own.has(name))],
  });
}
