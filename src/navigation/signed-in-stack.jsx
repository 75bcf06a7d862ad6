import { useSelector, useStore } from 'react-redux';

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

  return (
    <ScreenStack layout={layout} openingRoutes={openingRoutes(store.getState())} screens={SCREENS_BY_ROLE[role]} />
  );
}
