import { CODE_PAGES, columnsSchema } from '@staffetta/domain/participants/start-list-columns';
import { isEventClosed } from '@staffetta/domain/setup/event-phase';
import { Router } from 'express';
import { hash } from 'node:crypto';
import { z } from 'zod';

import { appendAudit, auditEntry } from '#server/audit/trail.js';
import { requireEventCoordinator } from '#server/events/access.js';
import { ApiError } from '#server/http/api-error.js';
import { parse, parseId } from '#server/http/parse.js';
import { loadRows } from '#server/sync/row-queries.js';
import { readOffThread } from '#server/uploads/off-thread.js';
import { receiveFile } from '#server/uploads/receive-file.js';
import { inSetupTransaction } from '#server/uploads/setup-transaction.js';

import { planImport } from './plan-import.js';
import { deleteHistories, loadRoster } from './queries.js';
import { storeImport } from './store-import.js';

const READER = new URL('worker.js', import.meta.url);

/** What is not JSON stays text, which the schema then refuses. */
function fromJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

const querySchema = z.object({ preview: z.stringbool().default(false) });
const choicesSchema = z.object({
  sheet: z.preprocess(fromJson, z.int().min(0)).optional(),
  encoding: z.preprocess(fromJson, z.enum(CODE_PAGES)).optional(),
  columns: z.preprocess(fromJson, columnsSchema).optional(),
});

const yearOf = ({ startAt, timeZone }) => Number(new Date(startAt).toLocaleString('en', { timeZone, year: 'numeric' }));

export function startListRoutes(context) {
  const { pool, keyring } = context;
  const loadEvent = async (db, id) => (await loadRows({ db, keyring }, 'event', [id]))[0];
  const router = Router();

  const audit = (db, { user, eventId }, action, payload) =>
    appendAudit(db, [auditEntry(context, { actorId: user.id, action, entityId: eventId, payload })]);

  router.post('/events/:id/participants/import', async (request, response) => {
    const { user } = request;
    const eventId = parseId(request.params.id);

    await requireEventCoordinator(pool, user, eventId);

    const { preview } = parse(querySchema, request.query);
    const bytes = await receiveFile(request, response);
    const input = { bytes, eventYear: yearOf(await loadEvent(pool, eventId)), ...parse(choicesSchema, request.body) };
    const { layout, rows } = await readOffThread(READER, input);

    if (preview) return response.json({ ...planImport(rows, await loadRoster(pool, eventId)).summary, layout });

    const outcome = await inSetupTransaction(pool, { user, eventId }, async (db) => {
      const { accepted, summary } = planImport(rows, await loadRoster(db, eventId));

      await storeImport({ db, keyring }, eventId, accepted);
      await audit(db, { user, eventId }, 'event.importParticipants', { file: hash('sha256', bytes), layout });

      return summary;
    });

    response.json({ ...outcome, layout });
  });

  router.delete('/events/:id/histories', async ({ params, user }, response) => {
    const eventId = parseId(params.id);

    await requireEventCoordinator(pool, user, eventId);

    const outcome = await inSetupTransaction(pool, { user, eventId }, async (db) => {
      if (!isEventClosed(await loadEvent(db, eventId))) throw new ApiError(409, 'event_not_closed');

      const deleted = await deleteHistories(db, eventId);

      await audit(db, { user, eventId }, 'event.deleteHistories', { deleted });

      return { deleted };
    });

    response.json(outcome);
  });

  return router;
}
