import { useState } from 'react';

import { FrameContext } from '#src/components/frame/frame-context.js';
import { AlertBanners } from '#src/screens/alerts/alert-banners.jsx';
import { AlertButton } from '#src/screens/alerts/alert-button.jsx';
import { SuspendedEventBanners, SuspensionBanner } from '#src/screens/alerts/suspension-banner.jsx';
import { IncompleteBanner } from '#src/screens/checklists/incomplete-banner.jsx';
import { SyncBanner } from '#src/screens/sync/sync-banner.jsx';

import { ROUTES } from './routes.js';

const OUTSIDE_EVENT = {
  banners: (
    <>
      <SuspendedEventBanners />
      <IncompleteBanner />
    </>
  ),
  headerAction: null,
};
const INSIDE_EVENT = {
  banners: (
    <>
      <SuspensionBanner />
      <AlertBanners />
      <IncompleteBanner />
      <SyncBanner />
    </>
  ),
  headerAction: <AlertButton />,
};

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
