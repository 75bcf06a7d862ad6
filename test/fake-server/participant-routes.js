import { HISTORY_ACCESS_MS, historyAccessSchema } from '@staffetta/domain/accounts/history-access';
import { visitsOf } from '@staffetta/domain/participants/earlier-care';
import { normaliseTagUid } from '@staffetta/domain/participants/tag-uid';
import { isEventClosed } from '@staffetta/domain/setup/event-phase';
import { presentRow } from '@staffetta/domain/sync/feed';
import { ApiError } from '@staffetta/server/http/api-error';
import { parse } from '@staffetta/server/http/parse';

import { requireAssignment, requireRow } from './access.js';

export function participantRoutes(app, { tables, logs, now }) {
  app.get('/participants/by-tag/:uid', ({ params, query, user }, response) => {
    requireAssignment(tables, user, query.eventId);

    const row = tables
      .where('participant', query.eventId, 'nfcUid', normaliseTagUid(params.uid))
      .find(({ deleted }) => !deleted);

    if (!row) throw new ApiError(404, 'not_found');
    response.json({ participant: presentRow('participant', row) });
  });

  app.get('/participants/:id/care', ({ params, user }, response) => {
    const participant = requireRow(tables, 'participant', params.id);
    const rowsOf = (entity) => tables.where(entity, participant.eventId, 'eventId', participant.eventId);
    const reviews = rowsOf('review').filter(({ entity, status }) => entity === 'intervention' && status === 'open');

    requireAssignment(tables, user, participant.eventId);
    logs.audit({ actorId: user.id, action: 'participant.readCare', entityId: participant.id });
    response.json({ at: now(), visits: visitsOf(participant, { records: rowsOf('intervention'), reviews }) });
  });

  app.post('/access-logs', ({ body, user }, response) => {
    const access = parse(historyAccessSchema, body);
    const participant = requireRow(tables, 'participant', access.participantId);

    requireAssignment(tables, user, participant.eventId);
    if (isEventClosed(tables.get('event', participant.eventId))) throw new ApiError(403, 'event_closed');

    const at = now();
    const expiresAt = new Date(Date.parse(at) + HISTORY_ACCESS_MS).toISOString();
    const accessLog = logs.access({ ...access, userId: user.id, at, expiresAt });
    const { id, eventId, ...history } = tables.get('history', participant.id) ?? {};

    logs.audit({ actorId: user.id, action: 'participant.readHistory', entityId: participant.id });
    response.status(201).json({ accessLog, history: history.allergies ? history : null });
  });
}
