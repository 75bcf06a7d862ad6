import { broadcast } from './listener.js';

const QUIET_MS = 1000;

/** Sends `changed` to those who can read a change: the first at once, and then one a second for each event. */
export function createChangeHints({ after }, audience) {
  const gathered = new Map();

  function send(eventId, notices) {
    if (notices.length === 0) return gathered.delete(eventId);

    const concerns = ({ sessionId, events }) =>
      notices.some(
        ({ readers, except }) => except !== sessionId && events.get(eventId).some((group) => readers.includes(group)),
      );

    broadcast(audience.of(eventId).filter(concerns), { type: 'changed', eventId });
    gathered.set(eventId, []);
    after(QUIET_MS, () => send(eventId, gathered.get(eventId)));
  }

  return function hint(notice) {
    if (gathered.has(notice.eventId)) gathered.get(notice.eventId).push(notice);
    else send(notice.eventId, [notice]);
  };
}
