import { useSelector } from 'react-redux';

import { useNow } from '#src/hooks/use-now.js';
import { selectLink } from '#src/store/link-slice.js';

/** `useNow` by the server's clock, which is the one that dates alerts and positions. */
export const useServerNow = (intervalMs) => useNow(intervalMs) - useSelector((state) => selectLink(state).clockSkewMs);
