import { ROUTES } from '#src/navigation/routes.js';

import { ConsoleScreen } from './console-screen.jsx';
import { ErasureRequestsScreen } from './erasure-requests-screen.jsx';
import { RegistrationsScreen } from './registrations-screen.jsx';
import { UncoordinatedEventsScreen } from './uncoordinated-events-screen.jsx';
import { UserScreen } from './user-screen.jsx';
import { UsersScreen } from './users-screen.jsx';

export const consoleScreens = { [ROUTES.console]: ConsoleScreen };

export const adminScreens = {
  [ROUTES.registrations]: RegistrationsScreen,
  [ROUTES.users]: UsersScreen,
  [ROUTES.user]: UserScreen,
  [ROUTES.erasureRequests]: ErasureRequestsScreen,
  [ROUTES.uncoordinatedEvents]: UncoordinatedEventsScreen,
};
