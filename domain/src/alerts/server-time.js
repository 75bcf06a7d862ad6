// A request can be this long on its way, so a smaller gap says nothing about the phone's clock.
const TRAVEL_MS = 30_000;

/**
 * A time from a phone, by the server's clock. `sentAt` is what the phone's clock read as the request left: however
 * wrong that clock is, it measures how long the item had waited.
 */
export function byServerClock(at, { sentAt, receivedAt }) {
  if (!sentAt) return at;

  const received = Date.parse(receivedAt);
  const gap = received - Date.parse(sentAt);
  const corrected = Date.parse(at) + (Math.abs(gap) > TRAVEL_MS ? gap : 0);

  return new Date(Math.max(0, Math.min(received, corrected))).toISOString();
}
