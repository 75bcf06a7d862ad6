const UNIQUE_VIOLATION = '23505';
const DEADLOCK = '40P01';

/** Sends each statement as it is made, waiting for no answer in between. If making one throws, no later one is sent. */
export async function sendAll(db, ...lists) {
  const answers = [];

  try {
    for (const statements of lists) for (const statement of statements) answers.push(db.query(statement));
  } finally {
    await allOf(answers);
  }
}

/**
 * `lastStatements` is given the task's result. They leave together with the commit, so the locks that they take are held
 * only while PostgreSQL works, and never while this process is busy with something else.
 */
export async function inTransaction(pool, task, lastStatements = () => []) {
  const db = await pool.connect();
  let isBroken = false;

  try {
    await db.query('BEGIN');
    const result = await task(db);

    await sendAll(db, lastStatements(result), ['COMMIT']);

    return result;
  } catch (error) {
    await db.query('ROLLBACK').catch(() => (isBroken = true));
    throw error;
  } finally {
    db.release(isBroken);
  }
}

const isClash = ({ code, constraint }) =>
  code === DEADLOCK || (code === UNIQUE_VIOLATION && constraint.endsWith('_pkey'));

/** Runs a transaction again when another one got to an id first. It then finds what that one stored. */
export const retryingClashes = (transaction, retries = 3) =>
  transaction().catch((error) => {
    if (retries === 0 || !isClash(error)) throw error;

    return retryingClashes(transaction, retries - 1);
  });

/** Awaits statements that left together. Even when one fails it waits for all, so that none follows the rollback. */
export async function allOf(statements) {
  await Promise.allSettled(statements);

  return Promise.all(statements);
}
