import { useSelector } from 'react-redux';

import { usePhoneNow } from '#src/hooks/use-phone-now.js';

import { selectDuty } from './duty.js';

/** `shift`, `call`, or undefined. */
export function useDuty() {
  const now = usePhoneNow();

  return useSelector((state) => selectDuty(state, now)?.kind);
}
