/** Stops a server that lacks a key now, rather than when a medic opens a record that was sealed with it. */
export async function registerDataKey(db, { keyIds }) {
  const { rows: missing } = await db.query('select id from data_keys where id <> all($1)', [keyIds]);

  if (missing.length > 0) {
    throw new Error(
      `This database has been used with another DATA_KEY (id ${missing.map(({ id }) => id).join(', ')}). ` +
        'Set that key again, or list it in OLD_DATA_KEYS. If it is lost, see docs/security.md.',
    );
  }

  await db.query('insert into data_keys (id) values ($1) on conflict do nothing', [keyIds[0]]);
}
