import { PAGE_ROWS } from '@staffetta/domain/sync/request';
import { randomBytes } from 'node:crypto';

import { sendAll } from '#server/database/transaction.js';
import { changeNotices } from '#server/realtime/notices.js';
import { noticeStatements } from '#server/realtime/queries.js';

export const REPLACE_EARLIER = `ON CONFLICT (id, entity, event_id)
  DO UPDATE SET seq = excluded.seq, readers = excluded.readers, size = excluded.size`;

function feedStatement(eventId, changes) {
  const rows = changes
    .filter((change) => change.eventId === eventId)
    .map(({ entity, id, readers, size }, index) => ({ entity, id, readers, size, seq: index + 1 }));

  return {
    name: 'publish-changes',
    text: `WITH feed AS (
         INSERT INTO feeds (event_id, head, stamp) VALUES ($1, $2, $3)
         ON CONFLICT (event_id) DO UPDATE SET head = feeds.head + excluded.head, stamp = excluded.stamp
         RETURNING event_id, head, stamp
       ), remembered AS (
         INSERT INTO feed_commits (event_id, head, stamp) SELECT event_id, head, stamp FROM feed
       )
       INSERT INTO feed_changes (event_id, entity, id, seq, readers, size)
       SELECT feed.event_id, entity, id, feed.head - $2 + seq, readers, size
       FROM feed, json_populate_recordset(NULL::feed_changes, $4)
       ${REPLACE_EARLIER}`,
    values: [eventId, rows.length, randomBytes(4).toString('hex'), JSON.stringify(rows)],
  };
}

/** They add the domain's `changeOf` entries to their feeds, which stay locked: only the audit entry comes later. */
export function changeStatements(changes, puller) {
  const eventIds = [...new Set(changes.map(({ eventId }) => eventId))].sort();

  return [...noticeStatements(changeNotices(changes, puller)), ...eventIds.map((id) => feedStatement(id, changes))];
}

export const publishChanges = (db, changes) => sendAll(db, changeStatements(changes));

/** The user's assignment, and whether this database made the commit that their cursor names. */
export async function findReader(db, { eventId, userId, cursor }) {
  const { rows } = await db.query(
    `SELECT (SELECT json_build_object('stationId', station_id) FROM assignments
             WHERE event_id = $1 AND user_id = $2 AND live
               AND NOT (SELECT deleted FROM events WHERE id = $1)) AS assignment,
            EXISTS (SELECT FROM feed_commits WHERE event_id = $1 AND head = $3 AND stamp = $4) AS genuine`,
    [eventId, userId, cursor?.head, cursor?.stamp],
  );

  return rows[0];
}

const UNREAD = `FROM feed_changes
  WHERE event_id = $1 AND seq > $2 AND (seq > $3 OR entity = 'intervention') AND readers && $4::text[]`;

/** One statement, so that the head and the changes come from one snapshot. */
export async function readFeed(db, { eventId, seq, floor, groups }) {
  const { rows } = await db.query(
    `SELECT head, stamp,
            (SELECT coalesce(json_agg(page), '[]')
             FROM (SELECT entity, id, seq, size ${UNREAD} ORDER BY seq LIMIT $5) page) AS changes
     FROM feeds WHERE event_id = $1`,
    [eventId, seq, floor, groups, PAGE_ROWS],
  );

  return rows[0] ?? { head: 0, stamp: '', changes: [] };
}

export async function countUnread(db, { eventId, seq, floor, groups }) {
  const { rows } = await db.query(`SELECT count(*) ${UNREAD}`, [eventId, seq, floor, groups]);

  return rows[0].count;
}
