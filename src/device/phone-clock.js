import { TurboModuleRegistry } from 'react-native';

import { systemClock } from '#src/services/system-clock.js';

// The app's own module. On both systems `performance.now()` stands still while the phone sleeps, and this does not.
const uptime = TurboModuleRegistry.getEnforcing('Uptime');

export const phoneClock = { ...systemClock, steady: () => uptime.milliseconds() };
