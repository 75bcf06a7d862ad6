import { useEffect, useState } from 'react';

import { useServices } from '#src/services/services-context.js';

/** The time in epoch milliseconds, renewed at each interval and on return to the foreground, where timers stop. */
export function usePhoneNow(intervalMs = 30_000) {
  const { clock, lifecycle } = useServices();
  const [tick, setTick] = useState(() => ({ now: clock.now() }));

  useEffect(() => clock.after(intervalMs, () => setTick({ now: clock.now() })), [clock, intervalMs, tick]);
  useEffect(() => lifecycle.subscribe(() => setTick({ now: clock.now() })), [clock, lifecycle]);

  return tick.now;
}
