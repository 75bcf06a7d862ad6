import { conditions } from './conditions.js';

export const network = {
  subscribe(listener) {
    const subscription = new AbortController();
    const { signal } = subscription;
    const report = () => !signal.aborted && listener(navigator.onLine && !conditions.get().airplane);
    const stopWatching = conditions.subscribe((now, before) => now.airplane !== before.airplane && report());

    window.addEventListener('online', report, { signal });
    window.addEventListener('offline', report, { signal });
    // NetInfo also opens with the present state.
    queueMicrotask(report);

    return () => {
      subscription.abort();
      stopWatching();
    };
  },
};
