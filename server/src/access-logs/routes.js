import { HISTORY_ACCESS_MS, historyAccessSchema } from '@staffetta/domain/accounts/history-access';
import { CONSOLE_ROLES, FIELD_ROLES } from '@staffetta/domain/accounts/roles';
import { uuid } from '@staffetta/domain/fields';
import { isEventClosed } from '@staffetta/domain/setup/event-phase';
import { Router } from 'express';
import { randomUUID } from 'node:crypto';

import { pageSchema } from '#server/audit/log-page.js';
import { loadNames } from '#server/audit/queries.js';
import { appendAudit, auditAlone, auditEntry } from '#server/audit/trail.js';
import { requireRole } from '#server/auth/authenticate.js';
import { inTransaction } from '#server/database/transaction.js';
import { requireEventStaff } from '#server/events/access.js';
import { ApiError } from '#server/http/api-error.js';
import { parse, parseQuery } from '#server/http/parse.js';
import { loadRows } from '#server/sync/row-queries.js';

import { appendAccessLog, searchAccessLog } from './queries.js';

const searchSchema = pageSchema.extend({ userId: uuid.optional(), participantId: uuid.optional() });

/** Never collected is not the same as empty: `history` is then null, or `notCollected` names the lists that were not. */
async function loadHistory(store, participantId) {
  const [{ allergies, pathologies, medications, notCollected } = {}] = await loadRows(store, 'history', [
    participantId,
  ]);

  return { history: allergies ? { allergies, pathologies, medications } : null, notCollected };
}

export function accessLogRoutes(context) {
  const { pool, clock, keyring } = context;
  const store = { db: pool, keyring };
  const router = Router();

  router.post('/access-logs', requireRole(...FIELD_ROLES), async ({ body, user }, response) => {
    const access = parse(historyAccessSchema, body);
    const [participant] = await loadRows(store, 'participant', [access.participantId]);

    if (!participant || participant.deleted) throw new ApiError(404, 'not_found');

    response.locals.subject = { entity: 'participant', entityId: participant.id };
    await requireEventStaff(pool, user, participant.eventId);
    const [event] = await loadRows(store, 'event', [participant.eventId]);

    if (isEventClosed(event)) throw new ApiError(403, 'event_closed');

    const { history, notCollected } = await loadHistory(store, participant.id);
    const now = clock.now();
    const [at, expiresAt] = [now, now + HISTORY_ACCESS_MS].map((time) => new Date(time).toISOString());
    const entry = { id: randomUUID(), userId: user.id, ...access, at, expiresAt };

    const accessLog = await inTransaction(pool, async (db) => {
      const linked = await appendAccessLog({ db, keyring }, entry);
      const read = { actorId: user.id, action: 'participant.readHistory', entityId: participant.id, payload: entry };

      await appendAudit(db, [auditEntry(context, read)]);

      return linked;
    });

    response.status(201).json({ accessLog, history, notCollected });
  });

  router.get('/access-logs', requireRole(...CONSOLE_ROLES), async ({ query, user }, response) => {
    const search = parseQuery(searchSchema, query);
    const { entries, cursor } = await searchAccessLog(store, search);
    const namesOf = await loadNames(
      pool,
      entries.flatMap(({ userId, participantId }) => [userId, participantId]),
    );

    const named = entries.map((entry) => {
      const { name: bib, eventName } = namesOf('participant', entry.participantId);

      return { ...entry, userName: namesOf('user', entry.userId).name, bib, eventName };
    });

    // A justification tells of a patient's condition, so reading one leaves a trace too.
    await auditAlone(context, { actorId: user.id, action: 'accessLog.read', payload: search });
    response.json({ entries: named, cursor });
  });

  return router;
}
