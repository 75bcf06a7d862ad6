import { changeOf } from '@staffetta/domain/sync/feed';

import { findAssignedEventIds } from '#server/events/queries.js';
import { lockTeams } from '#server/sync/locks.js';

/** Sends the name again to every event that the user has ever worked, since old records there still show it. */
export async function changesOfPerson(db, id) {
  const { rows } = await db.query('SELECT DISTINCT event_id AS "eventId" FROM assignments WHERE user_id = $1', [id]);

  return rows.map(({ eventId }) => changeOf('person', { id }, eventId));
}

/** Gives the changes to publish. */
export async function leaveEveryTeam(db, userId) {
  await lockTeams(db, await findAssignedEventIds(db, userId));

  const { rows } = await db.query(
    'UPDATE assignments SET deleted = true WHERE user_id = $1 AND live RETURNING id, event_id AS "eventId"',
    [userId],
  );

  return rows.map((assignment) => changeOf('assignment', assignment));
}

export async function listUncoordinatedEvents(db) {
  const { rows } = await db.query(
    `SELECT id, name, start_at AS "startAt", end_at AS "endAt", time_zone AS "timeZone" FROM events
     WHERE NOT deleted AND NOT EXISTS (
       SELECT FROM assignments JOIN users ON users.id = user_id
       WHERE event_id = events.id AND live AND role = 'coordinator' AND users.status = 'approved'
     )
     ORDER BY start_at DESC`,
  );

  return rows;
}
