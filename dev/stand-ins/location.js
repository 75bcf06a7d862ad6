import { systemClock } from '#src/services/system-clock.js';

import { conditions } from './conditions.js';
import { polledWatch } from './polled-watch.js';

const FIX_TIMEOUT_MS = 20_000;
const METRES_PER_DEGREE = 111_195;

export const AWAY_M = 500;

const searchEnds = () =>
  new Promise((resolve) => {
    const timer = setTimeout(end, FIX_TIMEOUT_MS);
    const stopWatching = conditions.subscribe(({ gps }) => gps !== 'searching' && end());

    function end() {
      clearTimeout(timer);
      stopWatching();
      resolve();
    }
  });

function readFix() {
  const { gps, position } = conditions.get();
  const fix = { accuracyM: 8, ...position, at: Date.now() };

  if (gps === 'fix') return fix;
  if (gps === 'away') return { ...fix, lat: fix.lat + AWAY_M / METRES_PER_DEGREE };

  throw Object.assign(new Error('No fix'), { code: gps === 'searching' ? 'timeout' : gps });
}

export const location = {
  async getFix() {
    if (conditions.get().gps === 'searching') await searchEnds();

    return readFix();
  },
  watch: polledWatch(readFix, systemClock),
  // As if the user had turned location on there and come back.
  openSettings: async () => conditions.set({ gps: 'fix' }),
};
