import { createHub } from '@staffetta/server/realtime/hub';
import { positionNotices } from '@staffetta/server/realtime/notices';

import { findAssignment } from './access.js';

const soon = (task) => Promise.resolve().then(task);

function storeOver({ tables, sessions }, announce) {
  const postsOf = (userId) => tables.all('event').flatMap(({ id }) => findAssignment(tables, id, userId) ?? []);
  const keyOf = ({ eventId, userId }) => eventId + userId;
  const loadRows = (entity, ids) => ids.map((id) => tables.get(entity, id));
  const hasAnswered = (userId, id) =>
    tables.all('alertAnswer').some((row) => row.userId === userId && row.alertId === id);

  return {
    readToken: sessions.readToken,
    findListeners: (sessionIds) =>
      sessionIds
        .map((id) => tables.get('session', id))
        .filter(({ refusal }) => !refusal)
        .map(({ id, userId }) => ({
          sessionId: id,
          role: tables.get('account', userId).role,
          assignments: postsOf(userId),
        })),
    loadRows,
    loadRowsAtOnce: loadRows,

    findUnanswered: ({ userId, eventIds, since }) =>
      tables
        .all('alert')
        .filter((alert) => eventIds.includes(alert.eventId) && !alert.endedAt && alert.receivedAt > since)
        .filter(({ id, senderId }) => senderId !== userId && !hasAnswered(userId, id)),

    async savePositions(positions) {
      const newer = positions.filter((given) => !(tables.get('position', keyOf(given))?.at > given.at));

      for (const position of newer) tables.put('position', { id: keyOf(position), ...position });
      announce(positionNotices(newer));
    },

    findPositions: (eventId) =>
      tables
        .where('position', eventId, 'eventId', eventId)
        .filter(({ userId }) => findAssignment(tables, eventId, userId))
        .map(({ userId, lat, lon, at }) => ({ userId, lat, lon, at })),
  };
}

/** The socket server in memory: the real one's hub over the fake's tables, with no network and no waiting. */
export function createSockets(context) {
  const announce = (notices) => notices.forEach((notice) => hub.hear(notice));
  const hub = createHub({
    store: storeOver(context, announce),
    clock: context.clock,
    log: console,
    after: (_ms, task) => soon(task),
  });

  return {
    announce,

    /** Stands for the database's triggers. */
    announceAccess: () => announce(context.tables.all('account').map(({ id }) => ({ kind: 'access', userId: id }))),

    /** Gives the phone's end of a new socket. */
    open() {
      const phoneEnd = { send: (text) => soon(() => receive(text)), close: () => close() };
      const { receive, close } = hub.connect({
        send: (data) => soon(() => phoneEnd.onmessage({ data })),
        close: (code) => soon(() => phoneEnd.onclose({ code })),
      });

      soon(() => phoneEnd.onopen());

      return phoneEnd;
    },
  };
}
