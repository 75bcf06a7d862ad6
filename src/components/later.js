import { useDeferredValue } from 'react';

/** For what can wait: it appears, and changes, once the rest of the screen has been drawn. */
export const Later = ({ children }) => useDeferredValue(children, null);
