import { registrationSchema } from '@staffetta/domain/accounts/account-schemas';
import { Router } from 'express';

import { appendAudit, auditEntry } from '#server/audit/trail.js';
import { inTransaction } from '#server/database/transaction.js';
import { ApiError } from '#server/http/api-error.js';
import { parse } from '#server/http/parse.js';
import { findCredentials, insertUser, renewApplication } from '#server/users/queries.js';

import { hashPassword, isRightPassword } from './passwords.js';
import { createThrottles } from './throttles.js';

export function registrationRoutes(context) {
  const { pool, clock } = context;
  const router = Router();
  const throttles = createThrottles(context);

  // People read the privacy notice before they have an account.
  router.get('/privacy', (_request, response) => response.json(context.settings.privacy));

  router.post('/auth/register', async (request, response) => {
    const { password, ...applicant } = parse(registrationSchema, request.body);

    await throttles.countAttempt(request, applicant.email);
    const earlier = await findCredentials(pool, applicant.email);
    // Someone rejected for a mistyped licence applies again with the same address and password.
    const isRenewal = earlier?.status === 'rejected' && (await isRightPassword(earlier.passwordHash, password));
    const passwordHash = await hashPassword(password);

    const user = await inTransaction(pool, async (db) => {
      const user = isRenewal
        ? await renewApplication(db, earlier.id, applicant)
        : await insertUser(db, { ...applicant, passwordHash, status: 'pending', createdAt: new Date(clock.now()) });

      if (!user) throw new ApiError(409, 'email_taken');

      await appendAudit(db, [auditEntry(context, { actorId: user.id, action: 'user.register', entityId: user.id })]);

      return user;
    });

    await throttles.forgive(user.email);
    response.status(201).json({ user });
  });

  return router;
}
