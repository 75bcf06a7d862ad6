import { reasonSchema } from '@staffetta/domain/accounts/account-schemas';
import { Router } from 'express';
import { z } from 'zod';

import { appendAudit, auditEntry } from '#server/audit/trail.js';
import { requireRole } from '#server/auth/authenticate.js';
import { inTransaction } from '#server/database/transaction.js';
import { ApiError } from '#server/http/api-error.js';
import { parse, parseId, parseQuery } from '#server/http/parse.js';
import { checkAccountChange } from '#server/users/account-change.js';
import { lockUserAndAdmins } from '#server/users/queries.js';

import { eraseAccount } from './erase-account.js';
import { decideRequest, findLatestRequest, findRequest, insertRequest, listRequests } from './queries.js';

const searchSchema = z.object({ status: z.enum(['open', 'done', 'refused']).optional() });

export function erasureRoutes(context) {
  const { pool, clock, keyring } = context;
  const router = Router();
  const admins = requireRole('admin');

  /** Asking twice gives the request that is already open. */
  const open = (userId, actorId) =>
    inTransaction(pool, async (db) => {
      await checkAccountChange(db, userId, { change: 'erase' });
      const entityId = await insertRequest(db, userId, new Date(clock.now()));
      const erasureRequest = await findLatestRequest({ db, keyring }, userId);

      if (entityId) await appendAudit(db, [auditEntry(context, { actorId, action: 'erasureRequest.open', entityId })]);

      return { erasureRequest };
    });

  const decide = (status, action) => async (request, response) => {
    const { id, userId } = (await findRequest({ db: pool, keyring }, parseId(request.params.id))) ?? {};

    if (!id) throw new ApiError(404, 'not_found');

    const payload = parse(reasonSchema, request.body);
    const actorId = request.user.id;
    const decision = { status, note: payload.reason, decidedBy: actorId, at: new Date(clock.now()) };
    const entries = [{ actorId, action, entityId: id, payload }];

    await inTransaction(pool, async (db) => {
      // The account before its request, as when one is opened: the other order could deadlock.
      await lockUserAndAdmins(db, userId);
      if (!(await decideRequest({ db, keyring }, id, decision))) throw new ApiError(409, 'already_decided');

      if (status === 'done') {
        await checkAccountChange(db, userId, { change: 'erase' });
        await eraseAccount({ db, keyring }, userId);
        entries.push({ actorId, action: 'user.erase', entityId: userId });
      }

      await appendAudit(
        db,
        entries.map((entry) => auditEntry(context, entry)),
      );
    });

    response.json({ erasureRequest: await findRequest({ db: pool, keyring }, id) });
  };

  router.post('/me/erasure-request', async ({ user }, response) => {
    response.status(201).json(await open(user.id, user.id));
  });

  // For someone who asked by other means, since a pending, rejected or suspended user cannot sign in to ask.
  router.post('/users/:id/erasure-request', admins, async ({ params, user }, response) => {
    response.status(201).json(await open(parseId(params.id), user.id));
  });

  router.get('/erasure-requests', admins, async (request, response) => {
    const { status } = parseQuery(searchSchema, request.query);

    response.json({ erasureRequests: await listRequests({ db: pool, keyring }, status) });
  });

  router.post('/erasure-requests/:id/carry-out', admins, decide('done', 'erasureRequest.carryOut'));
  router.post('/erasure-requests/:id/refuse', admins, decide('refused', 'erasureRequest.refuse'));

  return router;
}
