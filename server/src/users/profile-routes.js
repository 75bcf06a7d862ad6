import { profileSchema } from '@staffetta/domain/accounts/account-schemas';
import { Router } from 'express';

import { appendAudit, auditEntry } from '#server/audit/trail.js';
import { inTransaction } from '#server/database/transaction.js';
import { findLatestRequest } from '#server/erasure/queries.js';
import { parse } from '#server/http/parse.js';

import { findUser, updateProfile } from './queries.js';

export function profileRoutes(context) {
  const { pool, keyring } = context;
  const router = Router();

  router.get('/me', async ({ user: { id } }, response) => {
    response.json({
      user: await findUser(pool, id),
      erasureRequest: await findLatestRequest({ db: pool, keyring }, id),
    });
  });

  router.patch('/me', async ({ user: { id }, body }, response) => {
    const payload = parse(profileSchema, body);

    const user = await inTransaction(pool, async (db) => {
      const user = await updateProfile(db, id, payload);

      await appendAudit(db, [auditEntry(context, { actorId: id, action: 'user.editProfile', entityId: id, payload })]);

      return user;
    });

    response.json({ user });
  });

  return router;
}
