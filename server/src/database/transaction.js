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

/** Awaits statements that left together. Even when one fails it waits for all, so that none follows the rollback. */
export async function allOf(statements) {
  await Promise.allSettled(statements);

  return Promise.all(statements);
}
