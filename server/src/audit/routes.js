import { toldApart } from '@staffetta/domain/accounts/namesakes';
import { notedHeadsSchema } from '@staffetta/domain/accounts/noted-heads';
import { CONSOLE_ROLES } from '@staffetta/domain/accounts/roles';
import { searchPeople } from '@staffetta/domain/accounts/search-people';
import { text, uuid } from '@staffetta/domain/fields';
import { LIMITS } from '@staffetta/domain/limits';
import { Router } from 'express';
import { z } from 'zod';

import { accessLogChain } from '#server/access-logs/queries.js';
import { requireRole } from '#server/auth/authenticate.js';
import { parseQuery } from '#server/http/parse.js';

import { pageSchema } from './log-page.js';
import { AUDIT_TRAIL, listSearchableNames, loadNames, searchAuditTrail } from './queries.js';
import { refuseLogChange } from './refusals.js';
import { verifyChain } from './verify.js';

const word = text(LIMITS.name).optional();
const namesSchema = z.object({ q: word });
const searchSchema = pageSchema.extend({
  actorId: uuid.optional(),
  action: word,
  entity: word,
  entityId: uuid.optional(),
});

export function auditRoutes({ pool, keyring }) {
  const router = Router();
  const readers = requireRole(...CONSOLE_ROLES);

  router.get('/audit', readers, async (request, response) => {
    const { entries, cursor } = await searchAuditTrail(pool, parseQuery(searchSchema, request.query));
    const namesOf = await loadNames(
      pool,
      entries.flatMap(({ actorId, entityId }) => [actorId, entityId]),
    );

    const named = entries.map((entry) => {
      const { name: subjectName, eventName } = namesOf(entry.entity, entry.entityId);

      return { ...entry, actorName: namesOf('user', entry.actorId).name, subjectName, eventName };
    });

    response.json({ entries: named, cursor });
  });

  router.get('/audit/names', readers, async (request, response) => {
    const { q } = parseQuery(namesSchema, request.query);
    const { people, participants } = await listSearchableNames(pool, q);

    response.json({ people: searchPeople(toldApart(people), q), participants });
  });

  router.get('/audit/verify', readers, async (request, response) => {
    const { auditHead, accessLogHead } = parseQuery(notedHeadsSchema, request.query);
    const audit = await verifyChain(pool, AUDIT_TRAIL, auditHead);
    const accessLog = await verifyChain(pool, accessLogChain(keyring), accessLogHead);

    response.json({ ok: audit.ok && accessLog.ok, audit, accessLog });
  });

  for (const log of ['/audit', '/access-logs']) {
    router.route(`${log}{/*rest}`).put(refuseLogChange).patch(refuseLogChange).delete(refuseLogChange);
  }

  return router;
}
