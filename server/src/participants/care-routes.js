import { FIELD_ROLES } from '@staffetta/domain/accounts/roles';
import { visitsOf } from '@staffetta/domain/participants/earlier-care';
import { Router } from 'express';

import { auditAlone } from '#server/audit/trail.js';
import { requireRole } from '#server/auth/authenticate.js';
import { requireEventStaff } from '#server/events/access.js';
import { ApiError } from '#server/http/api-error.js';
import { parseId } from '#server/http/parse.js';
import { loadRows } from '#server/sync/row-queries.js';

import { findOpenRecordReviews, findPossibleCare } from './queries.js';

export function careRoutes(context) {
  const { pool, keyring, clock } = context;
  const store = { db: pool, keyring };

  return Router().get('/participants/:id/care', requireRole(...FIELD_ROLES), async ({ params, user }, response) => {
    const [participant] = await loadRows(store, 'participant', [parseId(params.id)]);

    if (!participant) throw new ApiError(404, 'not_found');

    response.locals.subject = { entity: 'participant', entityId: participant.id };
    await requireEventStaff(pool, user, participant.eventId);

    // Reviews first: one that is settled meanwhile is then among the records.
    const reviews = await loadRows(store, 'review', await findOpenRecordReviews(pool, participant.eventId));
    const records = await loadRows(store, 'intervention', await findPossibleCare(pool, participant));
    const visits = visitsOf(participant, { records, reviews });

    await auditAlone(context, { actorId: user.id, action: 'participant.readCare', entityId: participant.id });
    response.json({ at: new Date(clock.now()).toISOString(), visits });
  });
}
