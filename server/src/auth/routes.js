import { signInRefusal } from '@staffetta/domain/accounts/account-changes';
import { refreshSchema, signInSchema } from '@staffetta/domain/accounts/account-schemas';
import { Router } from 'express';

import { appendAudit, auditEntry } from '#server/audit/trail.js';
import { inTransaction } from '#server/database/transaction.js';
import { ApiError } from '#server/http/api-error.js';
import { parse } from '#server/http/parse.js';
import { findCredentials, findUser, lockUserWithPassword } from '#server/users/queries.js';

import { isRightPassword } from './passwords.js';
import { createSessions } from './sessions.js';
import { createThrottles } from './throttles.js';

export function authRoutes(context) {
  const { pool } = context;
  const router = Router();
  const sessions = createSessions(context);
  const throttles = createThrottles(context);

  router.post('/auth/login', async (request, response) => {
    const { email, password, deviceName } = parse(signInSchema, request.body);

    await throttles.countAttempt(request, email);
    const credentials = await findCredentials(pool, email);
    const isRight = await isRightPassword(credentials?.passwordHash, password);

    if (isRight) await throttles.forgive(email);

    const { user, tokens } = await inTransaction(pool, async (db) => {
      // Checking a password takes a while, and the account may have been suspended or reset meanwhile.
      const user = isRight ? await lockUserWithPassword(db, credentials) : undefined;
      const tokens = user && !signInRefusal(user) ? await sessions.open(db, { userId: user.id, deviceName }) : null;
      const action = tokens ? 'user.signIn' : 'user.signInRefused';

      await appendAudit(db, [auditEntry(context, { actorId: user?.id, action, entityId: credentials?.id })]);

      return { user, tokens };
    });

    if (!user) throw new ApiError(401, 'wrong_credentials');
    if (!tokens) throw new ApiError(403, signInRefusal(user).code, signInRefusal(user));

    response.json({ ...tokens, user });
  });

  router.post('/auth/refresh', async (request, response) => {
    const { refreshToken } = parse(refreshSchema, request.body);

    const answer = await inTransaction(pool, async (db) => {
      const session = await sessions.refresh(db, refreshToken);

      return session && { ...session.tokens, user: await findUser(db, session.userId) };
    });

    if (!answer) throw new ApiError(401, await sessions.refusalOf(pool, refreshToken));

    response.json(answer);
  });

  router.post('/auth/logout', async (request, response) => {
    const { refreshToken } = parse(refreshSchema, request.body);

    await inTransaction(pool, async (db) => {
      const { userId } = (await sessions.close(db, refreshToken)) ?? {};

      if (!userId) return;

      await appendAudit(db, [auditEntry(context, { actorId: userId, action: 'user.signOut', entityId: userId })]);
    });

    response.status(204).end();
  });

  return router;
}
