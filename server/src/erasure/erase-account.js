import { eraseShiftWhereabouts } from '#server/shifts/erase-whereabouts.js';
import { publishChanges } from '#server/sync/feed-queries.js';
import { changesOfPerson, leaveEveryTeam } from '#server/users/teams.js';

// Every table that holds something personal about a user has a line here.
const ERASURES = [
  `UPDATE users
   SET status = 'erased', email = NULL, password_hash = NULL, full_name = NULL, profession = NULL, licence_no = NULL,
       role = NULL, reject_reason = NULL
   WHERE id = $1`,
  // Push tokens go with their sessions.
  'DELETE FROM sessions WHERE user_id = $1',
  'DELETE FROM positions WHERE user_id = $1',
  'DELETE FROM reset_codes WHERE user_id = $1',
];

/** Leaves an id that leads to nobody. Records and logs hold only that id, so they stay as they are. */
export async function eraseAccount({ db, keyring }, userId) {
  const departures = await leaveEveryTeam(db, userId);
  const shifts = await eraseShiftWhereabouts({ db, keyring }, userId);

  for (const statement of ERASURES) await db.query(statement, [userId]);

  await publishChanges(db, [...departures, ...shifts, ...(await changesOfPerson(db, userId))]);
}
