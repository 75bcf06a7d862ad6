import { ROUTES } from '#src/navigation/routes.js';

import { ErasureScreen } from './erasure-screen.jsx';
import { PrivacyScreen } from './privacy-screen.jsx';
import { SettingsScreen } from './settings-screen.jsx';

export const settingsScreens = {
  [ROUTES.settings]: SettingsScreen,
  [ROUTES.privacy]: PrivacyScreen,
  [ROUTES.erasure]: ErasureScreen,
};
