import { ROUTES } from '#src/navigation/routes.js';

import { ClockScreen } from './clock-screen.jsx';
import { CoverageScreen } from './coverage-screen.jsx';

export const shiftScreens = { [ROUTES.clock]: ClockScreen };
export const coverageScreens = { [ROUTES.coverage]: CoverageScreen };
