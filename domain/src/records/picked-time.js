import { DAY_MS, MINUTE_MS } from '../time-units.js';

const reads = (date, { hour, minute }) => date.getHours() === hour && date.getMinutes() === minute;

/** One instant, or two on the night that the clocks go back. */
function instantsOn(day, shiftDays, pick) {
  const first = new Date(day.getFullYear(), day.getMonth(), day.getDate() + shiftDays, pick.hour, pick.minute);
  const setBack = new Date(first.getTime() + DAY_MS).getTimezoneOffset() - first.getTimezoneOffset();
  const second = new Date(first.getTime() + setBack * MINUTE_MS);

  return setBack > 0 && reads(second, pick) ? [first, second] : [first];
}

/**
 * The instant meant by an `{ hour, minute }` picked on the device's clock: of those not after `now`, the nearest to
 * `original`, the time that the field held. It can fall on another day, so show it with its day.
 */
export function pickedTime(pick, { original, now }) {
  if (original && reads(new Date(original), pick)) return new Date(original).toISOString();

  const latest = new Date(now);
  const near = new Date(Math.min(new Date(original ?? now), latest));

  return [-1, 0, 1]
    .flatMap((shiftDays) => instantsOn(near, shiftDays, pick))
    .filter((instant) => instant <= latest)
    .reduce((best, next) => (Math.abs(next - near) <= Math.abs(best - near) ? next : best))
    .toISOString();
}
