import { conditions } from './conditions.js';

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

export const location = {
  async getFix() {
    if (conditions.get().gps === 'searching') await searchEnds();

    const { gps, position } = conditions.get();
    const fix = { accuracyM: 8, ...position, at: Date.now() };

    if (gps === 'fix') return fix;
    if (gps === 'away') return { ...fix, lat: fix.lat + AWAY_M / METRES_PER_DEGREE };

    throw Object.assign(new Error('No fix'), { code: gps === 'searching' ? 'timeout' : gps });
  },
  // As if the user had turned location on there and come back.
  openSettings: async () => conditions.set({ gps: 'fix' }),
};
