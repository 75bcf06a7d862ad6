export async function inTransaction(pool, task) {
  const db = await pool.connect();
  let isBroken = false;

  try {
    await db.query('begin');
    const result = await task(db);

    await db.query('commit');

    return result;
  } catch (error) {
    await db.query('rollback').catch(() => (isBroken = true));
    throw error;
  } finally {
    db.release(isBroken);
  }
}
