import { ROUTES } from '#src/navigation/routes.js';

import { SettingsScreen } from './settings-screen.jsx';

export const settingsScreens = { [ROUTES.settings]: SettingsScreen };
