import { useSelector } from 'react-redux';

import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { selectLink } from '#src/store/link-slice.js';

/** `usePhoneNow` by the server's clock, which is the one that dates alerts and positions. */
export const useServerNow = (intervalMs) =>
  usePhoneNow(intervalMs) - useSelector((state) => selectLink(state).clockSkewMs);
