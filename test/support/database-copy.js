import { migrate } from '@staffetta/server/database/migrate';
import pg from 'pg';

import { createScratchDatabase } from './scratch-database.js';

/**
 * Every row of every table, as `{ migrations, tables }`. It stands for pg_dump, whose version would have to match the
 * server's. Tables come in the order they were created, which is that of their foreign keys.
 */
export async function dumpData(db) {
  const { rows } = await db.query(
    `SELECT relname FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' ORDER BY oid`,
  );
  const dumped = {};

  for (const { relname } of rows) {
    dumped[relname] = (await db.query(`SELECT to_json(stored) FROM ${relname} stored`)).rows.map((row) => row.to_json);
  }

  const { migrations, ...tables } = dumped;

  return { migrations: migrations.map(({ name }) => name), tables };
}

async function restoreTable(db, table, rows) {
  const { rows: columns } = await db.query(
    `SELECT attname AS name, attidentity <> '' AS counts FROM pg_attribute
     WHERE attrelid = $1::regclass AND attnum > 0 AND NOT attisdropped AND attgenerated = ''`,
    [table],
  );
  const names = columns.map(({ name }) => db.escapeIdentifier(name));

  // A migration can put rows of its own in a table. The append-only ones refuse even a DELETE of nothing.
  if ((await db.query(`SELECT FROM ${table}`)).rowCount > 0) await db.query(`DELETE FROM ${table}`);

  await db.query(
    `INSERT INTO ${table} (${names}) OVERRIDING SYSTEM VALUE
     SELECT ${names} FROM json_populate_recordset(NULL::${table}, $1)`,
    [JSON.stringify(rows)],
  );

  for (const { name } of columns.filter(({ counts }) => counts)) {
    await db.query(`SELECT setval(pg_get_serial_sequence($1, $2), max("${name}")) FROM ${table}`, [table, name]);
  }
}

/** A scratch database as it was at the dump, then taken through every migration made since. */
export async function restoreData({ migrations, tables }) {
  const database = await createScratchDatabase({ migrated: false });
  const db = new pg.Client(database.url);

  async function fill() {
    await migrate(database.url, { count: migrations.length });
    await db.connect();
    for (const [table, rows] of Object.entries(tables)) await restoreTable(db, table, rows);
    await migrate(database.url);
  }

  try {
    await fill().finally(() => db.end());
  } catch (error) {
    await database.drop();
    throw error;
  }

  return database;
}
