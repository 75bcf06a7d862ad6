import { nameSchema, reasonSchema, roleSchema } from '@staffetta/domain/accounts/account-schemas';
import { accountChangeActions } from '@staffetta/domain/accounts/audit-actions';
import { ACCOUNT_STATUSES, ROLES } from '@staffetta/domain/accounts/roles';
import { searchPeople, staffDirectory } from '@staffetta/domain/accounts/search-people';
import { text, uuid } from '@staffetta/domain/fields';
import { LIMITS } from '@staffetta/domain/limits';
import { Router } from 'express';
import { z } from 'zod';

import { appendAudit, auditEntry } from '#server/audit/trail.js';
import { requireRole } from '#server/auth/authenticate.js';
import { deleteSessions, suspendSessions } from '#server/auth/queries.js';
import { createSessions } from '#server/auth/sessions.js';
import { inTransaction } from '#server/database/transaction.js';
import { parse, parseId, parseQuery } from '#server/http/parse.js';
import { publishChanges } from '#server/sync/feed-queries.js';

import { checkAccountChange, requireAccount } from './account-change.js';
import { findUser, listUsers, lockUserAndAdmins, updateProfile, updateStanding } from './queries.js';
import { changesOfPerson } from './teams.js';

const searchSchema = z
  .object({ status: z.enum(ACCOUNT_STATUSES), role: z.enum(ROLES), q: text(LIMITS.name) })
  .partial();
const signOutSchema = z.object({ sessionId: uuid.nullish() });

export function userRoutes(context) {
  const { pool } = context;
  const router = Router();
  const sessions = createSessions(context);
  const admins = requireRole('admin');

  const changeAccount = (change, schema) => async (request, response) => {
    const userId = parseId(request.params.id);
    const payload = schema ? parse(schema, request.body) : {};
    const entryFor = (action) => auditEntry(context, { actorId: request.user.id, action, entityId: userId, payload });

    const user = await inTransaction(pool, async (db) => {
      const standing = await checkAccountChange(db, userId, { change, ...payload });
      const user = await updateStanding(db, userId, standing);

      if (user.status === 'suspended') await suspendSessions(db, userId);

      await appendAudit(db, accountChangeActions(change, payload.role).map(entryFor));

      return user;
    });

    response.json({ user });
  };

  router.get('/users', requireRole('admin', 'coordinator'), async (request, response) => {
    const { q, ...filters } = parseQuery(searchSchema, request.query);
    const accounts = await listUsers(pool, filters);

    response.json({ users: searchPeople(request.user.role === 'admin' ? accounts : staffDirectory(accounts), q) });
  });

  router.get('/users/:id', admins, async (request, response) => {
    const user = requireAccount(await findUser(pool, parseId(request.params.id)));

    response.json({ user, sessions: await sessions.list(pool, user.id) });
  });

  router.post('/users/:id/approve', admins, changeAccount('approve', roleSchema));
  router.post('/users/:id/reject', admins, changeAccount('reject', reasonSchema));
  router.post('/users/:id/suspend', admins, changeAccount('suspend'));
  router.post('/users/:id/restore', admins, changeAccount('restore'));
  router.post('/users/:id/role', admins, changeAccount('changeRole', roleSchema));

  router.post('/users/:id/rename', admins, async (request, response) => {
    const id = parseId(request.params.id);
    const name = parse(nameSchema, request.body);

    const user = await inTransaction(pool, async (db) => {
      requireAccount((await lockUserAndAdmins(db, id)).user);
      const user = await updateProfile(db, id, name);

      await publishChanges(db, await changesOfPerson(db, id));
      // With no payload: even a digest of the name would outlive an erasure.
      await appendAudit(db, [auditEntry(context, { actorId: request.user.id, action: 'user.rename', entityId: id })]);

      return user;
    });

    response.json({ user });
  });

  router.post('/users/:id/sign-out', admins, async (request, response) => {
    const { id } = requireAccount(await findUser(pool, parseId(request.params.id)));
    const payload = parse(signOutSchema, request.body);

    await inTransaction(pool, async (db) => {
      await deleteSessions(db, id, { only: payload.sessionId });
      await appendAudit(db, [
        auditEntry(context, { actorId: request.user.id, action: 'user.signOutPhone', entityId: id, payload }),
      ]);
    });

    response.json({ sessions: await sessions.list(pool, id) });
  });

  return router;
}
