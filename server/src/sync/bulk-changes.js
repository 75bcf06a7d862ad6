import { publishChanges } from './feed-queries.js';

// Far more changes than an event's staff could make while one import is being written.
const HEADROOM = 1_000_000;

/**
 * `publishChanges` for a whole start list. The feed's lock holds up every write to the event, alerts included, so these
 * changes are numbered well past its head without it, and it is taken only to move the head past them. The caller
 * holds the event's setup lock, which keeps two imports from taking the same numbers.
 */
export async function openBulkChanges(db, eventId) {
  const { rows } = await db.query('SELECT head FROM feeds WHERE event_id = $1', [eventId]);
  const start = rows[0].head + HEADROOM;
  let seq = start;
  let last;

  return {
    async add(changes) {
      last = changes.at(-1) ?? last;

      await db.query(
        `INSERT INTO feed_changes (event_id, entity, id, seq, readers, size)
         SELECT $1, entity, id, seq, readers, size FROM json_populate_recordset(NULL::feed_changes, $2)
         ON CONFLICT (id, entity, event_id)
         DO UPDATE SET seq = excluded.seq, readers = excluded.readers, size = excluded.size`,
        [
          eventId,
          JSON.stringify(
            changes.map(({ entity, id, readers, size }) => ({ entity, id, readers, size, seq: (seq += 1) })),
          ),
        ],
      );
    },

    async publish() {
      if (!last) return;

      const moved = await db.query('UPDATE feeds SET head = $2 WHERE event_id = $1 AND head <= $3', [
        eventId,
        seq,
        start,
      ]);

      if (moved.rowCount === 0) throw new Error('The feed overtook an import');

      // Published once more in the usual way, the last change makes the commit that cursors will name.
      await publishChanges(db, [last]);
    },
  };
}
