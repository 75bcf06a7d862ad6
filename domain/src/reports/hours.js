import { HOUR_MS, MINUTE_MS } from '../time-units.js';
import { wallClockIn } from '../words/format.js';

const QUARTER_MS = 15 * MINUTE_MS;
const STRIP_HOURS = 12;

/** Gives a function from an instant to the instant at which its hour began on the clocks of `timeZone`. */
export function hourStartIn(timeZone) {
  const wallClock = wallClockIn(timeZone);
  // Reading a zone's clock is slow, and every zone's hours turn on a quarter of a UTC hour.
  const starts = new Map();

  return (at) => {
    const quarter = Math.floor(Date.parse(at) / QUARTER_MS) * QUARTER_MS;

    if (!starts.has(quarter)) {
      starts.set(quarter, new Date(quarter - wallClock(quarter).minute() * MINUTE_MS).toISOString());
    }

    return starts.get(quarter);
  };
}

/**
 * Lays a report's `byHour` out as strips of twelve consecutive hours, quiet ones included. Each strip starts at a
 * busy hour, so a record dated years away by a wrong clock costs one strip.
 */
export function hourStrips(byHour) {
  const strips = [];

  for (const { at, count } of byHour) {
    const start = Date.parse(at);
    const strip = strips.at(-1);
    const slot = strip?.[Math.floor((start - strip[0].at) / HOUR_MS)];

    if (slot) slot.count += count;
    else
      strips.push(
        Array.from({ length: STRIP_HOURS }, (_, hour) => ({ at: start + hour * HOUR_MS, count: hour ? 0 : count })),
      );
  }

  return strips;
}
