import { createContext, use } from 'react';

export const PagerContext = createContext(null);

export const usePager = () => use(PagerContext);
