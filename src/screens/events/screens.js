import { ROUTES } from '#src/navigation/routes.js';

import { EventsScreen } from './events-screen.jsx';
import { HomeScreen } from './home/home-screen.jsx';

export const eventScreens = { [ROUTES.events]: EventsScreen, [ROUTES.home]: HomeScreen };
