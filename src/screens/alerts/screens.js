import { ROUTES } from '#src/navigation/routes.js';

import { AlertScreen } from './alert-screen.jsx';
import { AlertsScreen } from './alerts-screen.jsx';

export const alertScreens = { [ROUTES.alerts]: AlertsScreen, [ROUTES.alert]: AlertScreen };
