import { useSelector, useStore } from 'react-redux';

import { IncomingAlerts } from '#src/screens/alerts/incoming-alerts.jsx';
import { LookUpWarmer } from '#src/screens/events/look-up-warmer.js';
import { AccountLanguage } from '#src/screens/settings/account-language.js';
import { selectUser } from '#src/store/account-slice.js';

import { openingRoutes, SCREENS_BY_ROLE } from './areas.js';
import { PausedWhileCovered } from './paused-while-covered.jsx';
import { RouteFrame } from './route-frame.jsx';
import { ScreenStack } from './screen-stack.jsx';

const layout = ({ children, navigation, route }) => (
  <PausedWhileCovered navigation={navigation}>
    <RouteFrame navigation={navigation} route={route}>
      {children}
    </RouteFrame>
  </PausedWhileCovered>
);

export function SignedInStack() {
  const store = useStore();
  const role = useSelector((state) => selectUser(state).role);

  // The first route is the key, so that a move between the field and the console starts from the new role's landing.
  const routes = openingRoutes(store.getState());

  return (
    <>
      <ScreenStack key={routes[0]} layout={layout} openingRoutes={routes} screens={SCREENS_BY_ROLE[role]}>
        <IncomingAlerts />
      </ScreenStack>
      <AccountLanguage />
      <LookUpWarmer />
    </>
  );
}
