import { ROUTES } from '#src/navigation/routes.js';

import { SyncScreen } from './sync-screen.jsx';

export const syncScreens = { [ROUTES.sync]: SyncScreen };
