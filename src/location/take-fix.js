import { acceptFix } from './last-fix.js';

export const FIX_DEADLINE_MS = 20_000;

const RETRY_MS = 2000;

/**
 * Where the phone is now: `{ fix: { lat, lon, accuracyM } }`, or `{ missing }` with the cause (`denied`, `disabled`,
 * `unavailable` or `timeout`). Settles once, within 20 s, and never rejects.
 */
export function takeFix(services) {
  const { location, clock } = services;

  return new Promise((resolve) => {
    const cancelDeadline = clock.after(FIX_DEADLINE_MS, () => settle({ missing: 'timeout' }));
    let cancelRetry = () => {};
    let settled = false;

    function settle(outcome) {
      settled = true;
      cancelDeadline();
      cancelRetry();
      resolve(outcome);
    }

    async function ask(staleAt) {
      try {
        const reading = await location.getFix();
        const fix = acceptFix(services, reading, staleAt);

        if (fix) settle({ fix });
        else if (!settled) cancelRetry = clock.after(RETRY_MS, () => ask(reading.at));
      } catch (error) {
        settle({ missing: error.code ?? 'unavailable' });
      }
    }

    ask();
  });
}
