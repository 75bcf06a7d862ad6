import { acceptFix, lastFixOf } from '#src/location/last-fix.js';

const INTERVAL_MS = 15_000;

/**
 * Sends the latest fix every 15 s, and never one twice. Resolves the function that stops it, or rejects as
 * `location.watch` does.
 */
export async function sharePosition({ realtime, services }, eventId) {
  const lastFix = lastFixOf(services);
  let previousAt;
  let offered = null;
  let cancelRest = null;

  function send() {
    const fix = lastFix.get();
    const hasLeft = fix !== offered && realtime.sendPosition(fix, eventId);

    offered = fix;
    cancelRest = hasLeft ? services.clock.after(INTERVAL_MS, send) : null;
  }

  const stopWatching = await services.location.watch((reading) => {
    if (acceptFix(services, reading, previousAt) && !cancelRest) send();
    previousAt = reading.at;
  });

  return () => {
    stopWatching();
    cancelRest?.();
  };
}
