import { newAdminSchema } from '@staffetta/domain/accounts/account-schemas';

import { appendAudit, auditEntry } from '#server/audit/trail.js';
import { hashPassword } from '#server/auth/passwords.js';
import { inTransaction } from '#server/database/transaction.js';
import { ApiError } from '#server/http/api-error.js';
import { parse } from '#server/http/parse.js';
import { createKeyring } from '#server/sealing/keyring.js';

import { insertUser } from './queries.js';

/** Takes `{ email, fullName, password, locale? }`. It never takes over an account that exists. */
export async function createAdmin({ pool, settings, clock }, input) {
  const { password, ...person } = parse(newAdminSchema, input);
  const admin = { ...person, passwordHash: await hashPassword(password), role: 'admin', status: 'approved' };
  const keyring = createKeyring(settings);

  return inTransaction(pool, async (db) => {
    const user = await insertUser(db, { ...admin, createdAt: new Date(clock.now()) });

    if (!user) throw new ApiError(409, 'email_taken');

    await appendAudit(db, [auditEntry({ clock, keyring }, { action: 'user.createAdmin', entityId: user.id })]);

    return user;
  });
}
