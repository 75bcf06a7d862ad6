import { useState } from 'react';

import { FrameContext } from '#src/components/frame/frame-context.js';
import { SyncBanner } from '#src/screens/sync/sync-banner.jsx';

import { ROUTES } from './routes.js';

const OUTSIDE_EVENT = { banners: null, headerAction: null };
const INSIDE_EVENT = { banners: <SyncBanner />, headerAction: null };

function isInsideEvent(navigation, route) {
  const { routes } = navigation.getState();
  const position = routes.findIndex(({ key }) => key === route.key);

  return routes.slice(0, position + 1).some(({ name }) => name === ROUTES.home);
}

/** Gives the event's banners and header action to its home, and to every screen opened from there. */
export function RouteFrame({ children, navigation, route }) {
  // Decided once: a screen that is sliding away has already left the stack.
  const [inside] = useState(() => isInsideEvent(navigation, route));

  return <FrameContext value={inside ? INSIDE_EVENT : OUTSIDE_EVENT}>{children}</FrameContext>;
}
