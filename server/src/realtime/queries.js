import { sendAll } from '#server/database/transaction.js';

/** The triggers that announce a change of access name it too. */
export const CHANNEL = 'realtime';

/** They tell every server process. In a transaction, that happens when it commits. */
export function noticeStatements(notices) {
  if (notices.length === 0) return [];

  return [
    {
      name: 'announce',
      text: 'SELECT pg_notify($1, notice) FROM unnest($2::text[]) notice',
      values: [CHANNEL, notices.map((notice) => JSON.stringify(notice))],
    },
  ];
}

export const announce = (db, notices) => sendAll(db, noticeStatements(notices));

/** Those of the sessions that are still signed in, each with its user's role and posts. */
export async function findListeners(db, sessionIds) {
  const { rows } = await db.query(
    `SELECT sessions.id AS "sessionId", role,
            (SELECT coalesce(json_agg(json_build_object('eventId', event_id, 'stationId', station_id)), '[]')
             FROM assignments JOIN events ON events.id = event_id
             WHERE assignments.user_id = users.id AND live AND NOT events.deleted) AS assignments
     FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE sessions.id = ANY($1) AND status = 'approved' AND NOT is_suspended`,
    [sessionIds],
  );

  return rows;
}

/** Gives those that were newer than the stored ones. The lock keeps a position from slipping in behind an erasure. */
export async function savePositions(db, positions) {
  const { rows } = await db.query(
    `INSERT INTO positions (event_id, user_id, lat, lon, at)
     SELECT event_id, user_id, lat, lon, at
     FROM json_to_recordset($1) AS given ("eventId" uuid, "userId" uuid, lat float8, lon float8, at timestamptz)
     JOIN assignments ON event_id = "eventId" AND user_id = "userId" AND live
     ORDER BY event_id, user_id
     FOR SHARE OF assignments SKIP LOCKED
     ON CONFLICT (event_id, user_id) DO UPDATE SET lat = excluded.lat, lon = excluded.lon, at = excluded.at
     WHERE excluded.at >= positions.at
     RETURNING event_id AS "eventId", user_id AS "userId", lat, lon, at`,
    [JSON.stringify(positions)],
  );

  return rows;
}

/** None once the event is closed: by then someone's last position may be their home. */
export async function findPositions(db, eventId) {
  const { rows } = await db.query(
    `SELECT user_id AS "userId", lat, lon, at FROM positions JOIN assignments USING (event_id, user_id)
     JOIN events ON events.id = event_id
     WHERE event_id = $1 AND live AND coalesce(status_on_resume, status) <> 'closed'`,
    [eventId],
  );

  return rows;
}

/** The open alerts that others have raised in these events `since` an instant, and that the user has not answered. */
export async function findUnanswered(db, { userId, eventIds, since }) {
  const { rows } = await db.query(
    `SELECT id, event_id AS "eventId", type FROM alerts
     WHERE event_id = ANY($2) AND ended_at IS NULL AND sender_id <> $1 AND received_at > $3
       AND NOT EXISTS (SELECT FROM alert_answers
                       WHERE event_id = alerts.event_id AND user_id = $1 AND alert_id = alerts.id)
     ORDER BY received_at`,
    [userId, eventIds, since],
  );

  return rows;
}
