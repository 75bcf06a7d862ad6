import { distanceM, isLocated } from './geo.js';
import { MINUTE_MS } from './time-units.js';

const STALE_AFTER_MS = 2 * MINUTE_MS;
const ANYWHERE_AFTER_MS = 15 * MINUTE_MS;

const isOlder = ({ at }, ms, now) => Boolean(at) && now - new Date(at) > ms;

/** A position is `{ lat, lon, at }`. One with no `at`, such as a station's, never ages. */
export const isStale = (position, now) => isOlder(position, STALE_AFTER_MS, now);

export const latestOf = (positions) =>
  positions
    .filter(isLocated)
    .reduce((latest, next) => (new Date(latest?.at) >= new Date(next.at) ? latest : next), undefined);

/** Nearest first, as the crow flies. Whoever has been silent for a quarter of an hour could be anywhere, and comes last. */
export const nearestTo = (place, positions, now) =>
  positions
    .filter(isLocated)
    .map((position) => ({
      position,
      metres: distanceM(place, position),
      lost: isOlder(position, ANYWHERE_AFTER_MS, now),
    }))
    .sort((a, b) => a.lost - b.lost || a.metres - b.metres)
    .map(({ position }) => position);
