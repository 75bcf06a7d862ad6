import { Router } from 'express';

import { auditAlone } from '#server/audit/trail.js';
import { parseId } from '#server/http/parse.js';

import { requireReadableRecord } from './access.js';
import { findRevisions } from './queries.js';

export function interventionRoutes(context) {
  const { pool, keyring } = context;
  const store = { db: pool, keyring };

  return Router().get('/interventions/:id', async ({ params, user }, response) => {
    const intervention = await requireReadableRecord(store, user, parseId(params.id));
    const revisions = await findRevisions(store, intervention.id);

    await auditAlone(context, { actorId: user.id, action: 'intervention.read', entityId: intervention.id });
    response.json({ intervention, revisions });
  });
}
