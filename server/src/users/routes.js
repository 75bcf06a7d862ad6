import { reasonSchema, roleSchema } from '@staffetta/domain/accounts/account-schemas';
import { ACCOUNT_STATUSES } from '@staffetta/domain/accounts/roles';
import { Router } from 'express';
import { z } from 'zod';

import { appendAudit, auditEntry } from '#server/audit/trail.js';
import { requireRole } from '#server/auth/authenticate.js';
import { suspendSessions } from '#server/auth/queries.js';
import { inTransaction } from '#server/database/transaction.js';
import { parse, parseId } from '#server/http/parse.js';
import { checkAccountChange } from '#server/users/account-change.js';
import { listUsers, updateStanding } from '#server/users/queries.js';

const searchSchema = z.object({ status: z.enum(ACCOUNT_STATUSES).optional() });

export function userRoutes(context) {
  const { pool } = context;
  const router = Router();
  const admins = requireRole('admin');

  const changeAccount = (change, schema) => async (request, response) => {
    const userId = parseId(request.params.id);
    const payload = schema ? parse(schema, request.body) : {};

    const user = await inTransaction(pool, async (db) => {
      const standing = await checkAccountChange(db, userId, { change, ...payload });
      const user = await updateStanding(db, userId, standing);

      if (user.status === 'suspended') await suspendSessions(db, userId);

      await appendAudit(db, [
        auditEntry(context, { actorId: request.user.id, action: `user.${change}`, entityId: userId, payload }),
      ]);

      return user;
    });

    response.json({ user });
  };

  router.get('/users', admins, async (request, response) => {
    response.json({ users: await listUsers(pool, parse(searchSchema, request.query)) });
  });

  router.post('/users/:id/approve', admins, changeAccount('approve', roleSchema));
  router.post('/users/:id/reject', admins, changeAccount('reject', reasonSchema));
  router.post('/users/:id/suspend', admins, changeAccount('suspend'));
  router.post('/users/:id/restore', admins, changeAccount('restore'));
  router.post('/users/:id/role', admins, changeAccount('changeRole', roleSchema));

  return router;
}
