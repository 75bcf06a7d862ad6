import { useEffect, useState } from 'react';

import { useServices } from '#src/services/services-context.js';

/** Whether `condition` has held for `ms` without a break. */
export function useLasting(condition, ms) {
  const { clock } = useServices();
  const [lasted, setLasted] = useState(false);

  useEffect(() => {
    if (condition) return clock.after(ms, () => setLasted(true));

    setLasted(false);
  }, [clock, condition, ms]);

  return condition && lasted;
}
