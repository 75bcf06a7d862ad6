async function dumpOf(pool) {
  const { rows: tables } = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const lines = [];

  for (const { tablename } of tables) {
    const { rows } = await pool.query(`SELECT string_agg(stored::text, ' ') AS text FROM "${tablename}" stored`);

    lines.push(rows[0].text);
  }

  return lines.join('\n').toLowerCase();
}

/** Those of the texts that a dump of the database would show, as text or as bytes. */
export async function foundInDump(pool, texts) {
  const dump = await dumpOf(pool);

  return texts.filter((text) => dump.includes(text.toLowerCase()) || dump.includes(Buffer.from(text).toString('hex')));
}
