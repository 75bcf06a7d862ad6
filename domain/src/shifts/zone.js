import { distanceM, isLocated } from '../geo.js';

// No satellite fix is this wide: it is what a phone gives when it may share only an approximate location.
const APPROXIMATE_M = 500;

export const isApproximate = ({ accuracyM }) => accuracyM > APPROXIMATE_M;

/** Where a fix lies against a station's zone. Without a station or a fix there is no zone to be out of. */
export function placeInZone(fix, station) {
  if (!station || !isLocated(fix)) return { outOfZone: false };

  const distance = distanceM(fix, station);

  return {
    outOfZone: distance > station.radiusM + fix.accuracyM,
    distanceM: Math.round(distance),
    radiusM: station.radiusM,
  };
}

const WHEREABOUTS = ['lat', 'lon', 'accuracyM', 'distanceM'];

/** A shift record with nothing left of where its owner stood. A held item can have any shape, so this goes deep. */
export const withoutWhereabouts = (value) =>
  JSON.parse(JSON.stringify(value, (key, each) => (WHEREABOUTS.includes(key) ? undefined : each)));
