import { MINUTE_MS } from '@staffetta/domain/time-units';
import { isStale } from '@staffetta/domain/whereabouts';
import { useEffect } from 'react';

import { useSharedState } from '#src/hooks/shared-state.js';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { lastFixOf } from '#src/location/last-fix.js';
import { takeFix } from '#src/location/take-fix.js';
import { useServices } from '#src/services/services-context.js';

// After this long the user could be at another station, and no place misleads less than the old one.
const USELESS_AFTER_MS = 30 * MINUTE_MS;

/** The latest fix at once, if there is one, and a new one when it comes. `isOld` once it is over two minutes old. */
export function useOwnFix(isWanted) {
  const services = useServices();
  const now = usePhoneNow();
  const last = useSharedState(lastFixOf(services));

  useEffect(() => {
    if (isWanted) takeFix(services);
  }, [isWanted, services]);

  return isWanted && last && now - last.at < USELESS_AFTER_MS ? { ...last, isOld: isStale(last, now) } : null;
}
