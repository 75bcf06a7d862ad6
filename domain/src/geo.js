const EARTH_RADIUS_M = 6_371_008.8;

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

const radians = (angle) => (angle * Math.PI) / 180;
const degrees = (angle) => (angle * 180) / Math.PI;

/** Zero is a latitude and a longitude like any other. */
export const isLocated = (thing) => Number.isFinite(thing?.lat) && Number.isFinite(thing?.lon);

/** The haversine distance between two `{ lat, lon }`. */
export function distanceM(from, to) {
  const haversine = (angle) => Math.sin(radians(angle) / 2) ** 2;
  const across = Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * haversine(to.lon - from.lon);

  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine(to.lat - from.lat) + across)));
}

/** The direction to set out in, in degrees clockwise from north. */
export function bearing(from, to) {
  const [start, end, apart] = [from.lat, to.lat, to.lon - from.lon].map(radians);
  const east = Math.sin(apart) * Math.cos(end);
  const north = Math.cos(start) * Math.sin(end) - Math.sin(start) * Math.cos(end) * Math.cos(apart);

  return (degrees(Math.atan2(east, north)) + 360) % 360;
}

export const compassPoint = (from, to) => COMPASS_POINTS[Math.round(bearing(from, to) / 45) % COMPASS_POINTS.length];

/** The place so many metres away, on ground flat enough for the length of a race. */
export const shifted = ({ lat, lon }, { eastM = 0, northM = 0 }) => ({
  lat: lat + degrees(northM / EARTH_RADIUS_M),
  lon: lon + degrees(eastM / EARTH_RADIUS_M) / Math.cos(radians(lat)),
});

/** The `{ south, west, north, east }` around the places and `marginM` beyond them, or null around none. */
export function boundsOf(places, marginM = 0) {
  if (places.length === 0) return null;

  const corner = (pick, by) =>
    shifted(
      places.reduce((found, { lat, lon }) => ({ lat: pick(found.lat, lat), lon: pick(found.lon, lon) })),
      { eastM: by, northM: by },
    );
  const low = corner(Math.min, -marginM);
  const high = corner(Math.max, marginM);

  return {
    south: Math.max(low.lat, -90),
    west: Math.max(low.lon, -180),
    north: Math.min(high.lat, 90),
    east: Math.min(high.lon, 180),
  };
}

/** A GeoJSON MultiLineString, whose pairs put the longitude first, as a list of `{ lat, lon }` for each segment. */
export const linesOf = (geoJson) =>
  (geoJson?.coordinates ?? []).map((line) => line.map(([lon, lat]) => ({ lat, lon })));
