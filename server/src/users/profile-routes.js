import { profileSchema } from '@staffetta/domain/accounts/account-schemas';
import { Router } from 'express';

import { appendAudit, auditEntry } from '#server/audit/trail.js';
import { inTransaction } from '#server/database/transaction.js';
import { findLatestRequest } from '#server/erasure/queries.js';
import { parse } from '#server/http/parse.js';
import { publishChanges } from '#server/sync/feed-queries.js';
import { findUser, updateProfile } from '#server/users/queries.js';
import { changesOfPerson } from '#server/users/teams.js';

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
    const profile = parse(profileSchema, body);

    const user = await inTransaction(pool, async (db) => {
      const user = await updateProfile(db, id, profile);
      // Which fields, not their values: even a digest of the name would outlive an erasure.
      const payload = Object.keys(profile);

      if (profile.fullName) await publishChanges(db, await changesOfPerson(db, id));

      await appendAudit(db, [auditEntry(context, { actorId: id, action: 'user.editProfile', entityId: id, payload })]);

      return user;
    });

    response.json({ user });
  });

  return router;
}
