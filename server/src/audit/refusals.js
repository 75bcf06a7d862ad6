import { uuid } from '@staffetta/domain/fields';

import { auditAlone } from '#server/audit/trail.js';
import { ApiError } from '#server/http/api-error.js';

const ENTITY_BY_PATH = new Map([
  ['access-logs', 'accessLog'],
  ['audit', 'audit'],
  ['erasure-requests', 'erasureRequest'],
  ['events', 'event'],
  ['interventions', 'intervention'],
  ['participants', 'participant'],
  ['users', 'user'],
]);

function subjectOf(path) {
  const [, collection, id] = path.toLowerCase().split('/');

  return { entity: ENTITY_BY_PATH.get(collection) ?? 'request', entityId: uuid.safeParse(id).data };
}

/** Puts every 403 in the trail. A route whose subject is not in its path names it in `response.locals.subject`. */
export const auditRefusals = (context) => async (error, request, response, next) => {
  if (error instanceof ApiError && error.status === 403 && request.user) {
    await auditAlone(context, {
      actorId: request.user.id,
      action: 'request.refused',
      ...(response.locals.subject ?? subjectOf(request.path)),
      payload: { method: request.method, path: request.path, code: error.code },
    });
  }

  next(error);
};
