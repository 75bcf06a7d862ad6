import { writtenRows } from '../sync/ledger.js';

/** These leave a phone ahead of everything else, and reach the others as frames of their own. */
export const isAlertEntity = (entity) => entity === 'alert' || entity === 'alertAnswer';

const RINGING_FRAMES = { emergency: 'alert', suspend: 'suspend', resume: 'resume' };

/** The alerts of a batch that ring. An alert is written again only to end it, so an open one is new. */
export const raisedAlerts = (writes) => writtenRows(writes, 'alert').filter(({ endedAt }) => !endedAt);

/** `{ type, eventId, id }`, where `type` is that of the frame. */
export const newsOfAlert = ({ id, eventId, type, endedAt }) => ({
  type: endedAt ? 'ended' : RINGING_FRAMES[type],
  eventId,
  id,
});

/** What a batch has to tell the team at once. */
export const newsOf = (writes) => [
  ...writtenRows(writes, 'alert').map(newsOfAlert),
  ...writtenRows(writes, 'alertAnswer').map(({ id, eventId }) => ({ type: 'answer', eventId, id })),
];

/** The field of such a frame that carries each entity's row. */
export const NEWS_FIELDS = { alert: 'alert', alertAnswer: 'answer', event: 'event', person: 'person' };

/** Frames and pulls overtake each other. Whether a row from a frame says more than the one a phone already holds. */
export function isNews(entity, row, held) {
  if (!held) return true;
  if (entity === 'event') return (row.suspensionSeq ?? 0) > (held.suspensionSeq ?? 0);

  return entity === 'alert' && Boolean(row.endedAt) && !held.endedAt;
}
