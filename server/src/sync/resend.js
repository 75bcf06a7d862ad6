import { inTransaction } from '#server/database/transaction.js';

import { publishChanges } from './feed-queries.js';

// A record's sealed part is in its revision.
const OF_ROWS = `FROM feed_changes
  WHERE id = ANY($1::uuid[] || ARRAY(SELECT intervention_id FROM revisions WHERE id = ANY($1)))`;

/** Moves mended rows to the head of their feeds, since cursors went past them while they were damaged. Gives how many. */
export const resendRows = (pool, rowIds) =>
  inTransaction(pool, async (db) => {
    // Locked first, so that no write changes a row's readers between reading and publishing them.
    await db.query(
      `SELECT FROM feeds WHERE event_id IN (SELECT event_id ${OF_ROWS}) ORDER BY event_id FOR NO KEY UPDATE`,
      [rowIds],
    );

    const { rows } = await db.query(`SELECT event_id AS "eventId", entity, id, readers, size ${OF_ROWS} ORDER BY seq`, [
      rowIds,
    ]);

    await publishChanges(db, rows);

    return rows.length;
  });
