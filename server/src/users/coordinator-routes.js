import { uuid } from '@staffetta/domain/fields';
import { changesOf } from '@staffetta/domain/sync/feed';
import { Router } from 'express';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { appendAudit, auditEntry } from '#server/audit/trail.js';
import { requireRole } from '#server/auth/authenticate.js';
import { inTransaction } from '#server/database/transaction.js';
import { ApiError, invalidField } from '#server/http/api-error.js';
import { parse, parseId } from '#server/http/parse.js';
import { publishChanges } from '#server/sync/feed-queries.js';
import { lockTeams } from '#server/sync/locks.js';
import { saveRows } from '#server/sync/row-queries.js';

import { findUser } from './queries.js';
import { listUncoordinatedEvents } from './teams.js';

const choiceSchema = z.object({ userId: uuid });

/** An admin's one say in an event: giving it a coordinator when it has lost its last. */
export function coordinatorRoutes(context) {
  const { pool, keyring } = context;
  const router = Router();
  const admins = requireRole('admin');

  router.get('/uncoordinated-events', admins, async (_request, response) => {
    response.json({ events: await listUncoordinatedEvents(pool) });
  });

  router.post('/events/:id/coordinator', admins, async (request, response) => {
    const eventId = parseId(request.params.id);
    const payload = parse(choiceSchema, request.body);
    const assignment = { id: randomUUID(), eventId, userId: payload.userId, deleted: false };

    await inTransaction(pool, async (db) => {
      await lockTeams(db, [eventId]);
      const events = await listUncoordinatedEvents(db);
      const user = await findUser(db, payload.userId);

      if (!events.some(({ id }) => id === eventId)) throw new ApiError(409, 'needs_no_coordinator');
      if (user?.role !== 'coordinator' || user.status !== 'approved') throw invalidField('userId', 'not_coordinator');

      await saveRows({ db, keyring }, 'assignment', [assignment]);
      await publishChanges(db, changesOf(new Map([['assignment', [assignment]]])));
      await appendAudit(db, [
        auditEntry(context, { actorId: request.user.id, action: 'event.giveCoordinator', entityId: eventId, payload }),
      ]);
    });

    response.status(204).end();
  });

  return router;
}
