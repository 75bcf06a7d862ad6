import { CLOSE_CODES } from '@staffetta/domain/realtime/frames';

const TIME_TO_SIGN_IN_MS = 20_000;
const WINDOW_MS = 10_000;
const WINDOW_POINTS = 1000;
// These ask the database. Any other frame costs one point.
const POINTS = new Map([
  ['auth', 25],
  ['missed', 25],
  ['watch', 25],
]);

/** One socket and what is known of it. `events` maps each event that it hears to its reader groups there. */
export function createListener(socket, { clock, onGone }) {
  let spent = { since: clock.now(), points: 0 };

  const listener = {
    isOpen: true,
    userId: null,
    sessionId: null,
    role: null,
    expiresAt: clock.now() + TIME_TO_SIGN_IN_MS,
    events: new Map(),
    watching: null,

    /** Closes a socket whose token has run out. */
    isCurrent() {
      if (clock.now() >= listener.expiresAt) listener.close(CLOSE_CODES.unauthenticated);

      return listener.isOpen;
    },

    /** Counts a frame against the socket's allowance, and closes one that is past it. */
    admits(type) {
      if (Math.abs(clock.now() - spent.since) >= WINDOW_MS) spent = { since: clock.now(), points: 0 };
      spent.points += POINTS.get(type) ?? 1;
      if (spent.points > WINDOW_POINTS) listener.close(CLOSE_CODES.tooManyFrames);

      return listener.isOpen;
    },

    sendText: (text) => listener.isCurrent() && socket.send(text),
    send: (frame) => listener.sendText(JSON.stringify(frame)),

    close(code) {
      if (!listener.isOpen) return;

      listener.isOpen = false;
      onGone(listener);
      socket.close(code);
    },
  };

  return listener;
}

export function broadcast(listeners, frame) {
  const text = JSON.stringify(frame);

  for (const listener of listeners) listener.sendText(text);
}
