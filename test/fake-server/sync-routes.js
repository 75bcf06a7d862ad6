import { newsOf } from '@staffetta/domain/alerts/news';
import { standingOf } from '@staffetta/domain/operations/access';
import { canRead, changesOf, presentRow, viewerOf } from '@staffetta/domain/sync/feed';
import { judgeBatch } from '@staffetta/domain/sync/judge';
import { createLedger } from '@staffetta/domain/sync/ledger';
import { answerPull, rebuildableRecords, syncAnswer } from '@staffetta/domain/sync/pull';
import { readItem } from '@staffetta/domain/sync/read-item';
import { syncRequestSchema } from '@staffetta/domain/sync/request';
import { ApiError } from '@staffetta/server/http/api-error';
import { parse } from '@staffetta/server/http/parse';
import { changeNotices, newsNotices } from '@staffetta/server/realtime/notices';
import { randomUUID } from 'node:crypto';

import { findAssignment, requireAssignment, requireRow } from './access.js';

export function syncRoutes(app, { tables, feed, logs, keyring, now, sockets }) {
  app.post('/sync', async ({ body, user, sessionId }, response) => {
    const { items, pull, sentAt } = parse(syncRequestSchema, body);
    const submissions = items.map(readItem);
    const ledger = createLedger(tables);
    const context = { ledger, actor: user, receivedAt: now(), sentAt, newId: randomUUID, digests: keyring };
    const { results, trail } = judgeBatch(submissions, context);

    ledger.writes.forEach((rows, entity) => rows.forEach((row) => tables.put(entity, row)));
    changesOf(ledger.writes).forEach(feed.publish);
    trail.forEach(logs.audit);
    sockets.announce(newsNotices(newsOf(ledger.writes)));
    sockets.announce(changeNotices(changesOf(ledger.writes), { sessionId, eventId: pull?.eventId }));

    const rebuildable = rebuildableRecords(submissions, ledger.writes);
    const pulled = pull ? await answerPull(pull, { user, rebuildable, feed }) : undefined;

    response.json(syncAnswer({ results, pulled, serverTime: context.receivedAt }));
  });

  app.get('/events', ({ user }, response) => {
    const events = tables
      .all('event')
      .filter(({ id }) => standingOf(user, findAssignment(tables, id, user.id)))
      .sort((one, other) => other.startAt.localeCompare(one.startAt));

    response.json({ events: events.map((row) => presentRow('event', row)) });
  });

  app.get('/interventions/:id', ({ params, user }, response) => {
    const intervention = requireRow(tables, 'intervention', params.id);
    const viewer = viewerOf(user, requireAssignment(tables, user, intervention.eventId));
    const stored = tables.where('revision', intervention.eventId, 'interventionId', intervention.id);

    if (!canRead(viewer, 'intervention', intervention)) throw new ApiError(403, 'forbidden');

    logs.audit({ actorId: user.id, action: 'intervention.read', entityId: intervention.id });
    response.json({ intervention, revisions: stored.map(({ record, conflict }) => ({ ...record, conflict })) });
  });
}
