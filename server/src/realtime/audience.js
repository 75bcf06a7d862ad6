import { standingOf } from '@staffetta/domain/operations/access';
import { CLOSE_CODES } from '@staffetta/domain/realtime/frames';
import { viewerOf } from '@staffetta/domain/sync/feed';

/** Asks for more than a pull: the phone also lists its events again. */
export const catchUpFrame = (eventId) => ({ type: 'changed', eventId, catchUp: true });

function seat(listener, { role, assignments }) {
  const user = { id: listener.userId, role };
  const posts = assignments.filter((assignment) => standingOf(user, assignment));
  const before = listener.events;
  const after = new Map(posts.map((post) => [post.eventId, viewerOf(user, post).groups]));
  const moved = [...before.keys(), ...after.keys()].filter((eventId) => before.has(eventId) !== after.has(eventId));

  if (listener.role) for (const eventId of moved) listener.send(catchUpFrame(eventId));
  Object.assign(listener, { role, events: after });
  if (before.size > 0 && after.size === 0) listener.close(CLOSE_CODES.unassigned);
}

/** This process's sockets, and which of them may hear what. */
export function createAudience({ store, log }) {
  const listeners = new Set();
  const doubted = new Set();

  return {
    listeners,

    of: (eventId) => [...listeners].filter(({ events }) => events.has(eventId)),

    doubt: (listener) => listener.sessionId && doubted.add(listener),

    /** Asks the database about every doubted socket at once. One that it cannot vouch for is closed. */
    async settle() {
      const asked = [...doubted];

      doubted.clear();
      if (asked.length === 0) return;

      try {
        const rows = await store.findListeners(asked.map(({ sessionId }) => sessionId));
        const bySession = new Map(rows.map((row) => [row.sessionId, row]));

        for (const listener of asked) {
          const found = bySession.get(listener.sessionId);

          if (found && found.role === (listener.role ?? found.role)) seat(listener, found);
          else listener.close(CLOSE_CODES.unauthenticated);
        }
      } catch (err) {
        log.warn({ err }, 'Could not check who is listening');
        for (const listener of asked) listener.close(CLOSE_CODES.tryLater);
      }
    },
  };
}
