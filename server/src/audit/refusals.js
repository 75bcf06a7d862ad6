import { uuid } from '@staffetta/domain/fields';

import { ApiError } from '#server/http/api-error.js';

import { auditAlone } from './trail.js';

const ENTITY_BY_PATH = new Map([
  ['access-logs', 'accessLog'],
  ['audit', 'audit'],
  ['erasure-requests', 'erasureRequest'],
  ['events', 'event'],
  ['interventions', 'intervention'],
  ['participants', 'participant'],
  ['uncoordinated-events', 'event'],
  ['users', 'user'],
]);

function subjectOf(path) {
  const [, collection, id] = path.toLowerCase().split('/');

  return { entity: ENTITY_BY_PATH.get(collection) ?? 'request', entityId: uuid.safeParse(id).data };
}

export function refuseLogChange(_request, response) {
  response.set('Allow', 'GET');
  throw new ApiError(405, 'append_only');
}

/** Puts each 403 and 405 in the trail. A route whose subject is not in its path sets `response.locals.subject`. */
export const auditRefusals = (context) => async (error, request, response, next) => {
  if (error instanceof ApiError && [403, 405].includes(error.status) && request.user) {
    await auditAlone(context, {
      actorId: request.user.id,
      action: 'request.refused',
      ...(response.locals.subject ?? subjectOf(request.path)),
      payload: { method: request.method, path: request.path, code: error.code },
    });
  }

  next(error);
};
