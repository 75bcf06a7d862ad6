import { assignmentOf, standingOf } from '@staffetta/domain/operations/access';
import { ApiError } from '@staffetta/server/http/api-error';
import { parseId } from '@staffetta/server/http/parse';

export const findAssignment = (tables, eventId, userId) =>
  tables.get('event', eventId)?.deleted ? undefined : assignmentOf(tables, eventId, userId);

export function requireAssignment(tables, user, eventId) {
  const assignment = findAssignment(tables, eventId, user.id);

  if (standingOf(user, assignment)) return assignment;

  throw new ApiError(403, 'not_assigned');
}

export function requireRow(tables, entity, id) {
  const row = tables.get(entity, parseId(id));

  if (!row) throw new ApiError(404, 'not_found');
  return row;
}

export const onlyFor =
  (...roles) =>
  ({ user }) => {
    if (!roles.includes(user.role)) throw new ApiError(403, 'forbidden');
  };
