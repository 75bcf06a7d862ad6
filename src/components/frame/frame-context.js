import { createContext } from 'react';

/** What the navigator adds to every screen: `banners` under the header, and `headerAction` at the end of it. */
export const FrameContext = createContext({ banners: null, headerAction: null });
