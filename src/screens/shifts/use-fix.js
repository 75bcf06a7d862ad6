import { useEffect, useEffectEvent, useState } from 'react';

import { takeFix } from '#src/location/take-fix.js';
import { useServices } from '#src/services/services-context.js';

// Someone may open the screen on the way up and press the button at the post.
const RENEW_MS = 30_000;

const SEARCHING = { searching: true };

/** Gives `[place, retake]`, where `place` is `{ searching }` or an outcome of `takeFix`, kept fresh. */
export function useFix() {
  const services = useServices();
  const [place, setPlace] = useState(SEARCHING);

  useEffect(() => {
    let isCurrent = true;
    const take = () => takeFix(services).then((outcome) => isCurrent && setPlace(outcome));
    const cancel = place.fix && services.clock.after(RENEW_MS, take);

    if (place.searching) take();

    return () => {
      isCurrent = false;
      cancel?.();
    };
  }, [place, services]);

  // Android's permission question also leaves the app, even when it does not show. It does so mid-search, so only a
  // departure that began with an outcome on screen counts, or a refusal would be asked again without end.
  const hasOutcome = useEffectEvent(() => !place.searching);

  useEffect(() => {
    let isDue = false;

    return services.lifecycle.subscribe((isActive) => {
      if (isActive && isDue) setPlace(SEARCHING);
      isDue = !isActive && hasOutcome();
    });
  }, [services]);

  return [place, () => setPlace(SEARCHING)];
}
