import { latitude, longitude, text } from '@staffetta/domain/fields';
import { LIMITS } from '@staffetta/domain/limits';

import { ApiError } from '#server/http/api-error.js';

import { readFeatures } from './features.js';
import { distinctPaths, lengthM, simplified } from './lines.js';

// With the rounding to five decimals, this keeps the line within 5 m.
const TOLERANCE_M = 4;
const MOST_POINTS = 20_000;

const rounded = (value, decimals) => Number(value.toFixed(decimals));

function listOf(value) {
  if (!Array.isArray(value)) throw new ApiError(422, 'file_damaged');

  return value;
}

function placeAt(position) {
  const [lon, lat] = listOf(position).map((value) =>
    typeof value === 'string' && value.trim() ? Number(value) : value,
  );

  if (!latitude.safeParse(lat).success || !longitude.safeParse(lon).success) throw new ApiError(422, 'not_in_degrees');

  return { lat, lon };
}

const partsOf = (geometry) =>
  geometry?.type === 'GeometryCollection' ? listOf(geometry.geometries).flatMap(partsOf) : [geometry ?? {}];

/** The coordinates of each `Point` or each `LineString` in a feature, those inside a multiple one included. */
function shapesOf(feature, wanted) {
  return partsOf(feature?.geometry).flatMap(({ type, coordinates }) => {
    if (type === wanted) return [coordinates];

    return type === `Multi${wanted}` ? listOf(coordinates) : [];
  });
}

// A watch that has lost its satellites records 0, 0.
const hasFix = ({ lat, lon }) => lat !== 0 || lon !== 0;

const pathOf = (feature) =>
  shapesOf(feature, 'LineString')
    .map((positions) => listOf(positions).map(placeAt).filter(hasFix))
    .filter((line) => lengthM([line]) > 0);

function waypointsOf(feature) {
  const [, given] =
    Object.entries(feature?.properties ?? {}).find(([key]) => /^(name|nom|nome|nombre|title)$/i.test(key)) ?? [];
  const name = text(LIMITS.name).parse(String(given ?? '').slice(0, LIMITS.name));

  return shapesOf(feature, 'Point')
    .map(placeAt)
    .map(({ lat, lon }) => ({ name, lat: rounded(lat, 6), lon: rounded(lon, 6) }));
}

/** A course too long for one answer on a weak link gives up detail until it fits. */
function drawn(lines, toleranceM = TOLERANCE_M) {
  const fewer = lines.map((line) => simplified(line, toleranceM));

  if (fewer.flat().length > MOST_POINTS) return drawn(lines, toleranceM * 1.5);

  return fewer.map((line) => line.map(({ lat, lon }) => [rounded(lon, 5), rounded(lat, 5)]));
}

export function readCourse(bytes) {
  const features = readFeatures(bytes);
  const paths = features.map(pathOf).filter((path) => path.length > 0);
  const waypoints = features.flatMap(waypointsOf);

  if (paths.length === 0) throw new ApiError(422, 'course_without_line');
  if (Math.max(paths.flat().length, waypoints.length) > LIMITS.courseParts) throw new ApiError(413, 'too_many_parts');

  const lines = distinctPaths(paths).flat();

  return {
    geoJson: { type: 'MultiLineString', coordinates: drawn(lines) },
    lengthKm: rounded(lengthM(lines) / 1000, 2),
    waypoints,
  };
}
