import { inTransaction } from '@staffetta/server/database/transaction';

import { until } from './until.js';

const WAITING = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";

export const untilWaiting = (pool, count) => until(async () => (await pool.query(WAITING)).rowCount >= count);

/** Starts each task once those before it are waiting for a lock, then commits `sql`. Gives the tasks' results. */
export async function whileLocked(pool, sql, tasks) {
  const running = [];

  await inTransaction(pool, async (db) => {
    await db.query(sql);

    for (const task of tasks) {
      running.push(task());
      await untilWaiting(pool, running.length);
    }
  });

  return Promise.all(running);
}
