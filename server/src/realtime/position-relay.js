import { broadcast } from './listener.js';

const GATHER_MS = 1000;

// A tenth of a metre. More digits only cost a watcher bytes.
const rounded = (degrees) => Number(degrees.toFixed(6));

/** Gives a function that gathers positions, each person's newest only, and hands them on together. */
function gathering(after, handOn) {
  const newest = new Map();

  function flush() {
    const positions = [...newest.values()];

    newest.clear();
    handOn(positions);
  }

  return (position) => {
    const key = position.eventId + position.userId;

    if (newest.size === 0) after(GATHER_MS, flush);
    if (!newest.has(key) || newest.get(key).at <= position.at) newest.set(key, position);
  };
}

/** Relayed one by one, a large team's positions would hold an alert up for seconds. */
export function createPositionRelay({ store, clock, log, after }, audience) {
  const isWatching = (listener, eventId) => listener.watching === eventId && listener.events.has(eventId);

  const save = gathering(after, (positions) =>
    store.savePositions(positions).catch((err) => log.warn({ err }, 'Could not store positions')),
  );

  const show = gathering(after, (moves) => {
    for (const eventId of new Set(moves.map((move) => move.eventId))) {
      const positions = moves.flatMap(({ eventId: where, ...position }) => (where === eventId ? position : []));
      const watchers = audience.of(eventId).filter((listener) => isWatching(listener, eventId));

      broadcast(watchers, { type: 'position', eventId, positions });
    }
  });

  return {
    /** A position that some process has stored. */
    show,

    report({ userId, events }, { eventId, lat, lon, at }) {
      const now = new Date(clock.now()).toISOString();

      // A time in the future would keep the marker fresh, and shut out every true position until then.
      if (events.has(eventId)) save({ eventId, userId, lat: rounded(lat), lon: rounded(lon), at: at < now ? at : now });
    },

    async watch(listener, { eventId }) {
      listener.watching = eventId;
      if (!isWatching(listener, eventId)) return;

      const positions = await store.findPositions(eventId);

      if (positions.length > 0 && isWatching(listener, eventId))
        listener.send({ type: 'position', eventId, positions });
    },
  };
}
