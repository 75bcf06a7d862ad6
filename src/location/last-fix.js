import { weakMapMemoize } from '@reduxjs/toolkit';

import { createSharedState } from '#src/hooks/shared-state.js';

const FRESH_MS = 60_000;

/** The latest fix that any part of the app has taken, with `at` by the phone's clock; or null. In memory only. */
export const lastFixOf = weakMapMemoize((_services) => createSharedState(null));

/** Remembers and gives a reading that is live and valid, and gives null for any other. */
export function acceptFix(services, { lat, lon, accuracyM, at }, previousAt = Infinity) {
  const now = services.clock.now();
  // A satellite's time can disagree with a wrong phone clock. A fix newer than the last one is live regardless.
  const isLive = Math.abs(now - at) <= FRESH_MS || at > previousAt;

  // iOS marks invalid coordinates with a negative accuracy, which would get every save of the record refused.
  if (!(isLive && accuracyM >= 0)) return null;

  const fix = { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)), accuracyM: Math.ceil(accuracyM) };

  lastFixOf(services).set({ ...fix, at: now });

  return fix;
}
