export async function inTransaction(pool, task) {
  const db = await pool.connect();
  let isBroken = false;

  try {
    await db.query('BEGIN');
    const result = await task(db);

    await db.query('COMMIT');

    return result;
  } catch (error) {
    await db.query('ROLLBACK').catch(() => (isBroken = true));
    throw error;
  } finally {
    db.release(isBroken);
  }
}
