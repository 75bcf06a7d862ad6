export const FIX_DEADLINE_MS = 20_000;

const FRESH_MS = 60_000;
const RETRY_MS = 2000;

/**
 * Where the phone is now: `{ fix: { lat, lon, accuracyM } }`, or `{ missing }` with the cause (`denied`, `disabled`,
 * `unavailable` or `timeout`). Settles once, within 20 s, and never rejects.
 */
export function takeFix({ location, clock }) {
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

    async function ask(staleAt = Infinity) {
      try {
        const { lat, lon, accuracyM, at } = await location.getFix();

        // A satellite's time can disagree with a wrong phone clock. A fix newer than the last one is live regardless.
        const isLive = Math.abs(clock.now() - at) <= FRESH_MS || at > staleAt;

        // iOS marks invalid coordinates with a negative accuracy, which would get every save of the record refused.
        if (isLive && accuracyM >= 0) {
          settle({
            fix: { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)), accuracyM: Math.ceil(accuracyM) },
          });
        } else if (!settled) {
          cancelRetry = clock.after(RETRY_MS, () => ask(at));
        }
      } catch (error) {
        settle({ missing: error.code ?? 'unavailable' });
      }
    }

    ask();
  });
}
