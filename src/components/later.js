import { useDeferredValue } from 'react';

/** For what can wait: it appears once the rest of the screen has been drawn, and from then on never lags behind it. */
export const Later = ({ children }) => (useDeferredValue(true, false) ? children : null);
