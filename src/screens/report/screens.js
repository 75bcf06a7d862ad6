import { ROUTES } from '#src/navigation/routes.js';

import { ReportScreen } from './report-screen.jsx';

export const reportScreens = { [ROUTES.report]: ReportScreen };
