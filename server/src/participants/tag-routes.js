import { FIELD_ROLES } from '@staffetta/domain/accounts/roles';
import { uuid } from '@staffetta/domain/fields';
import { tagUid } from '@staffetta/domain/participants/tag-uid';
import { presentRow } from '@staffetta/domain/sync/feed';
import { Router } from 'express';
import { z } from 'zod';

import { requireRole } from '#server/auth/authenticate.js';
import { requireEventStaff } from '#server/events/access.js';
import { ApiError } from '#server/http/api-error.js';
import { parseQuery } from '#server/http/parse.js';
import { loadRowsWhere } from '#server/sync/row-queries.js';

const lookupSchema = z.object({ eventId: uuid });

export function tagRoutes({ pool, keyring }) {
  const router = Router();

  router.get('/participants/by-tag/:uid', requireRole(...FIELD_ROLES), async ({ params, query, user }, response) => {
    const { eventId } = parseQuery(lookupSchema, query);

    response.locals.subject = { entity: 'event', entityId: eventId };
    await requireEventStaff(pool, user, eventId);

    const uid = tagUid.safeParse(params.uid).data;
    const rows = uid ? await loadRowsWhere({ db: pool, keyring }, 'participant', eventId, 'nfcUid', [uid]) : [];
    const [participant] = rows.flatMap((row) => presentRow('participant', row) ?? []);

    if (!participant) throw new ApiError(404, 'not_found');

    response.json({ participant });
  });

  return router;
}
