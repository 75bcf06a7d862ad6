import { standingOf } from '@staffetta/domain/operations/access';

import { ApiError } from '#server/http/api-error.js';

import { findAssignment } from './queries.js';

/** The user's assignment to the event; refuses anyone who is not on its staff. */
export async function requireEventStaff(db, user, eventId) {
  const assignment = await findAssignment(db, eventId, user.id);

  if (!standingOf(user, assignment)) throw new ApiError(403, 'not_assigned');

  return assignment;
}

export async function requireEventCoordinator(db, user, eventId) {
  if (user.role !== 'coordinator') throw new ApiError(403, 'coordinator_only');

  await requireEventStaff(db, user, eventId);
}
