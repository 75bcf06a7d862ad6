import { passwordChangeSchema, passwordResetSchema } from '@staffetta/domain/accounts/account-schemas';
import { DAY_MS } from '@staffetta/domain/time-units';
import { Router } from 'express';
import { randomInt } from 'node:crypto';

import { appendAudit, auditAlone, auditEntry } from '#server/audit/trail.js';
import { inTransaction } from '#server/database/transaction.js';
import { invalidField } from '#server/http/api-error.js';
import { parse, parseId } from '#server/http/parse.js';
import { requireAccount } from '#server/users/account-change.js';
import { findCredentials, findUser, lockUserWithPassword, updatePassword } from '#server/users/queries.js';

import { requireRole } from './authenticate.js';
import { hashPassword, isRightPassword } from './passwords.js';
import { deleteSessions, findResetDigest, replaceResetCode } from './queries.js';
import { createThrottles } from './throttles.js';

// Crockford's base 32, which has no look-alike letters.
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LIFETIME_MS = DAY_MS;

const makeCode = () => Array.from({ length: 8 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

/** For someone who cannot sign in. */
export function passwordResetRoutes(context) {
  const { pool, clock, keyring } = context;
  const router = Router();
  const throttles = createThrottles(context);

  router.post('/auth/reset-password', async (request, response) => {
    const { email, code, newPassword } = parse(passwordResetSchema, request.body);

    await throttles.countAttempt(request, email);
    const credentials = await findCredentials(pool, email);
    const passwordHash = await hashPassword(newPassword);

    const isReset = await inTransaction(pool, async (db) => {
      const user = credentials && (await lockUserWithPassword(db, credentials));
      const digest = user && (await findResetDigest(db, user.id, new Date(clock.now())));

      if (!digest || !keyring.matches(digest, [user.id, code])) return false;

      await updatePassword(db, user.id, passwordHash);
      await deleteSessions(db, user.id);
      await appendAudit(db, [
        auditEntry(context, { actorId: user.id, action: 'user.resetPassword', entityId: user.id }),
      ]);

      return true;
    });

    if (!isReset) {
      await auditAlone(context, { action: 'user.passwordRefused', entityId: credentials?.id });
      throw invalidField('code', 'wrong_code');
    }

    await throttles.forgive(email);
    response.status(204).end();
  });

  return router;
}

export function passwordRoutes(context) {
  const { pool, clock, keyring } = context;
  const router = Router();
  const throttles = createThrottles(context);

  router.post('/me/password', async (request, response) => {
    const { currentPassword, newPassword } = parse(passwordChangeSchema, request.body);
    const { id, email } = await findUser(pool, request.user.id);
    const onSelf = { actorId: id, entityId: id };

    await throttles.countAttempt(request, email);
    const credentials = await findCredentials(pool, email);

    if (!(await isRightPassword(credentials?.passwordHash, currentPassword))) {
      await auditAlone(context, { ...onSelf, action: 'user.passwordRefused' });
      // Not a 401, which a phone takes for an expired token.
      throw invalidField('currentPassword', 'wrong_password');
    }

    const passwordHash = await hashPassword(newPassword);

    await inTransaction(pool, async (db) => {
      // Hashing takes a while, and must not undo a reset made meanwhile.
      if (!(await lockUserWithPassword(db, credentials))) throw invalidField('currentPassword', 'wrong_password');

      await updatePassword(db, id, passwordHash);
      await deleteSessions(db, id, { except: request.user.sessionId });
      await appendAudit(db, [auditEntry(context, { ...onSelf, action: 'user.changePassword' })]);
    });

    await throttles.forgive(email);
    response.status(204).end();
  });

  router.post('/users/:id/reset-code', requireRole('admin'), async (request, response) => {
    const user = requireAccount(await findUser(pool, parseId(request.params.id)));
    const code = makeCode();
    const expiresAt = new Date(clock.now() + CODE_LIFETIME_MS);

    await inTransaction(pool, async (db) => {
      await replaceResetCode(db, { userId: user.id, digest: keyring.digest([user.id, code]), expiresAt });
      await appendAudit(db, [
        auditEntry(context, { actorId: request.user.id, action: 'user.issueResetCode', entityId: user.id }),
      ]);
    });

    // Whoever asks for a code has usually just used up their tries.
    await throttles.forgive(user.email);
    response.status(201).json({ code: `${code.slice(0, 4)}-${code.slice(4)}`, expiresAt });
  });

  return router;
}
