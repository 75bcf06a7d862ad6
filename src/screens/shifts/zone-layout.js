export const DRAWING = { width: 288, height: 172 };

const MARGIN = { x: 30, y: 20 };
const RADIUS = { least: 34, most: 78 };

/**
 * Where the station and the user go in the drawing, north up. It is to scale while that stays legible; past that the
 * zone keeps its least size and the user stays at the edge.
 */
export function layOutZone({ bearing, distanceM, radiusM }) {
  const angle = (bearing * Math.PI) / 180;
  const axes = [
    { share: Math.sin(angle), size: DRAWING.width, margin: MARGIN.x },
    { share: -Math.cos(angle), size: DRAWING.height, margin: MARGIN.y },
  ];
  const inRadii = distanceM / radiusM;

  const fitting = axes.map(({ margin, share, size }) => (size - margin - 2) / (1 + inRadii * Math.abs(share)));
  const radius = Math.max(RADIUS.least, Math.min(RADIUS.most, ...fitting));
  const reaches = axes.map(({ margin, share, size }) => (size - margin - 2 - radius) / Math.abs(share));
  const apart = Math.min(inRadii * radius, ...reaches);

  const [x, y] = axes.map(({ margin, share, size }) => {
    const offset = apart * share;
    const station = (size - Math.min(-radius, offset - margin) - Math.max(radius, offset + margin)) / 2;

    return { station, user: station + offset };
  });

  return { radius, station: { x: x.station, y: y.station }, user: { x: x.user, y: y.user } };
}
