import { useSelector } from 'react-redux';

import { useServerNow } from '#src/realtime/use-server-now.js';

import { selectDuty } from './duty-selectors.js';

/** `shift`, `call`, or undefined. */
export function useDuty() {
  const now = useServerNow();

  return useSelector((state) => selectDuty(state, now)?.kind);
}
