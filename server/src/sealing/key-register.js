export async function requireEveryKey(db, { keyIds }) {
  const { rows: missing } = await db.query('SELECT id FROM data_keys WHERE id <> ALL($1)', [keyIds]);

  if (missing.length > 0) {
    throw new Error(
      `This database has been used with another DATA_KEY (id ${missing.map(({ id }) => id).join(', ')}). ` +
        'Set that key again, or list it in OLD_DATA_KEYS. If it is lost, see docs/hosting.md.',
    );
  }
}

/** Stops a server that lacks a key now, rather than when a medic opens a record that was sealed with it. */
export async function registerDataKey(db, keyring) {
  await requireEveryKey(db, keyring);
  await db.query('INSERT INTO data_keys (id) VALUES ($1) ON CONFLICT DO NOTHING', [keyring.keyIds[0]]);
}
