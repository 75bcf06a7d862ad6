import { toPlane } from '#src/components/map/mercator.js';

// A camera is the point `{ x, y }` of the plane in the middle of a `{ width, height }`, at `scale` pixels to the world.

const EQUATOR_M = 40_075_017;

const withinZoom = (scale) => Math.max(2 ** 11, Math.min(2 ** 27, scale));

export function cameraOver({ south, west, north, east }, { width, height }, { top, right, bottom, left }) {
  const from = toPlane({ lat: north, lon: west });
  const to = toPlane({ lat: south, lon: east });
  const fit = (whole, padding, span) => Math.max(whole - padding, whole / 3) / span;
  const scale = withinZoom(Math.min(fit(width, left + right, to.x - from.x), fit(height, top + bottom, to.y - from.y)));

  return { x: (from.x + to.x) / 2, y: (from.y + to.y + (bottom - top) / scale) / 2, scale, width, height };
}

export function pixelOf({ x, y, scale, width, height }, place) {
  const point = toPlane(place);

  return { x: (point.x - x) * scale + width / 2, y: (point.y - y) * scale + height / 2 };
}

export const planeAt = ({ x, y, scale, width, height }, pixel) => ({
  x: x + (pixel.x - width / 2) / scale,
  y: y + (pixel.y - height / 2) / scale,
});

export function placeAt(camera, pixel) {
  const { x, y } = planeAt(camera, pixel);

  return { lat: (Math.atan(Math.sinh(-2 * Math.PI * y)) * 180) / Math.PI, lon: x * 360 };
}

export function boundsIn(camera) {
  const { lat: north, lon: west } = placeAt(camera, { x: 0, y: 0 });
  const { lat: south, lon: east } = placeAt(camera, { x: camera.width, y: camera.height });

  return { south, west, north, east };
}

export const metresPerPixel = ({ y, scale }) => EQUATOR_M / Math.cosh(2 * Math.PI * y) / scale;

/** Brings what was under the pixel `from` under `to`, `zoom` times larger. */
export function moved(camera, from, to, zoom) {
  const held = planeAt(camera, from);
  const zoomed = { ...camera, scale: withinZoom(camera.scale * zoom) };
  const landed = planeAt(zoomed, to);

  return { ...zoomed, x: camera.x + held.x - landed.x, y: camera.y + held.y - landed.y };
}
