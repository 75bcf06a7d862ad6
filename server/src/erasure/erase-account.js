import { eraseSessions } from '#server/auth/queries.js';
import { publishChanges } from '#server/sync/feed-queries.js';
import { changesOfPerson, leaveEveryTeam } from '#server/users/teams.js';

import { eraseWhereabouts } from './erase-whereabouts.js';

const ERASURES = [
  `UPDATE users
   SET status = 'erased', email = NULL, password_hash = NULL, full_name = NULL, profession = NULL, licence_no = NULL,
       role = NULL, reject_reason = NULL
   WHERE id = $1`,
  'DELETE FROM positions WHERE user_id = $1',
  'DELETE FROM reset_codes WHERE user_id = $1',
  // A refusal's reason was written to the person, about the person.
  "DELETE FROM erasure_requests WHERE user_id = $1 AND status = 'refused'",
];

/** Leaves an id that leads to nobody. Records and logs hold only that id, so they stay as they are. */
export async function eraseAccount({ db, keyring }, userId) {
  // First, since it waits for any batch of theirs that is being stored. Push tokens go with their sessions.
  await eraseSessions(db, userId);

  const departures = await leaveEveryTeam(db, userId);
  const whereabouts = await eraseWhereabouts({ db, keyring }, userId);

  for (const statement of ERASURES) await db.query(statement, [userId]);

  await publishChanges(db, [...departures, ...whereabouts, ...(await changesOfPerson(db, userId))]);
}
