import { distanceM } from '@staffetta/domain/geo';
import simplify from 'simplify-js';

// A line is a list of `{ lat, lon }`. A path is the lines of one track or feature, with gaps between them.

const DEGREE_M = distanceM({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });
const SAME_WAY_M = 40;
const CHECKPOINTS = 30;

const lineLengthM = (line) => line.reduce((sum, place, index) => sum + distanceM(line[index - 1] ?? place, place), 0);

export const lengthM = (lines) => lines.reduce((sum, line) => sum + lineLengthM(line), 0);

/** Metres east and north of `origin`. */
const flattened = (place, origin) => ({
  x: (place.lon - origin.lon) * DEGREE_M * Math.cos((origin.lat * Math.PI) / 180),
  y: (place.lat - origin.lat) * DEGREE_M,
  place,
});

export function simplified(line, toleranceM) {
  const points = line.map((place) => flattened(place, line[0]));

  return simplify(points, toleranceM, true).map(({ place }) => place);
}

function passesBy(place, from, to) {
  const [start, end] = [flattened(from, place), flattened(to, place)];
  const [dx, dy] = [end.x - start.x, end.y - start.y];
  const along = Math.min(1, Math.max(0, -(start.x * dx + start.y * dy) / (dx * dx + dy * dy) || 0));

  return Math.hypot(start.x + along * dx, start.y + along * dy) <= SAME_WAY_M;
}

/** Whether `other` passes all of `path`, in the same direction. The way back of an out-and-back does not count. */
function follows(path, other) {
  const places = path.flat();
  const every = Math.ceil(places.length / CHECKPOINTS);
  const ahead = places.filter((_, index) => index % every === 0 || index === places.length - 1);

  for (const line of other) {
    for (let index = 1; index < line.length && ahead.length > 0; index += 1) {
      const from = line[index - 1];
      let reachedM = 0;

      while (ahead[0] && passesBy(ahead[0], from, line[index]) && distanceM(from, ahead[0]) > reachedM - SAME_WAY_M) {
        reachedM = distanceM(from, ahead.shift());
      }
    }
  }

  return ahead.length === 0;
}

/** Leaves out each path that a longer one already describes: a copy, a sketch, or one of its stages. */
export function distinctPaths(paths) {
  const longestFirst = paths.map((path) => ({ path, length: lengthM(path) })).sort((a, b) => b.length - a.length);
  const kept = [];

  for (const { path } of longestFirst) if (!kept.some((other) => follows(path, other))) kept.push(path);

  return paths.filter((path) => kept.includes(path));
}
