const MAX_LATITUDE = 85;

/** Where a place falls on a square world one unit wide, with y growing southwards: the projection of Google's map. */
export function toPlane({ lat, lon }) {
  const angle = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;

  return { x: lon / 360, y: -Math.asinh(Math.tan(angle)) / (2 * Math.PI) };
}
