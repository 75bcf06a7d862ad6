import { publishChanges, REPLACE_EARLIER } from './feed-queries.js';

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
    /** The changes share their entity and readers. Rows that are `allNew` skip the slower upsert. */
    async add(changes, { allNew }) {
      if (changes.length === 0) return;

      const after = seq;

      last = changes.at(-1);
      seq += changes.length;

      await db.query(
        `INSERT INTO feed_changes (event_id, entity, id, seq, readers, size)
         SELECT $1, $2, id, $3 + position, $4, size
         FROM unnest($5::uuid[], $6::integer[]) WITH ORDINALITY AS given (id, size, position)
         ${allNew ? '' : REPLACE_EARLIER}`,
        [eventId, last.entity, after, last.readers, changes.map(({ id }) => id), changes.map(({ size }) => size)],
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
