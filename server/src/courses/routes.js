import { changeOf } from '@staffetta/domain/sync/feed';
import { Router } from 'express';

import { appendAudit, auditEntry } from '#server/audit/trail.js';
import { requireEventCoordinator } from '#server/events/access.js';
import { parseId } from '#server/http/parse.js';
import { publishChanges } from '#server/sync/feed-queries.js';
import { saveRows } from '#server/sync/row-queries.js';
import { readOffThread } from '#server/uploads/off-thread.js';
import { receiveFile } from '#server/uploads/receive-file.js';
import { inSetupTransaction } from '#server/uploads/setup-transaction.js';

const READER = new URL('worker.js', import.meta.url);

export function courseRoutes(context) {
  const { pool, keyring } = context;

  return Router().post('/events/:id/course', async (request, response) => {
    const { user } = request;
    const eventId = parseId(request.params.id);

    await requireEventCoordinator(pool, user, eventId);

    const read = await readOffThread(READER, await receiveFile(request, response));
    const course = { id: eventId, eventId, ...read };
    const entry = { actorId: user.id, action: 'event.setCourse', entityId: eventId, payload: course };

    await inSetupTransaction(pool, { user, eventId }, async (db) => {
      await saveRows({ db, keyring }, 'course', [course]);
      await publishChanges(db, [changeOf('course', course)]);
      await appendAudit(db, [auditEntry(context, entry)]);
    });

    response.json({ lengthKm: course.lengthKm, waypoints: course.waypoints });
  });
}
