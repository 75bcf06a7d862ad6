import { canRead, viewerOf } from '@staffetta/domain/sync/feed';
import { Router } from 'express';

import { auditAlone } from '#server/audit/trail.js';
import { requireEventStaff } from '#server/events/access.js';
import { ApiError } from '#server/http/api-error.js';
import { parseId } from '#server/http/parse.js';
import { loadRows } from '#server/sync/row-queries.js';

import { findRevisions } from './queries.js';

export function interventionRoutes(context) {
  const { pool, keyring } = context;
  const store = { db: pool, keyring };

  return Router().get('/interventions/:id', async ({ params, user }, response) => {
    const [intervention] = await loadRows(store, 'intervention', [parseId(params.id)]);

    if (!intervention) throw new ApiError(404, 'not_found');

    const assignment = await requireEventStaff(pool, user, intervention.eventId);

    if (!canRead(viewerOf(user, assignment), 'intervention', intervention)) throw new ApiError(403, 'forbidden');

    const revisions = await findRevisions(store, intervention.id);

    await auditAlone(context, { actorId: user.id, action: 'intervention.read', entityId: intervention.id });
    response.json({ intervention, revisions });
  });
}
