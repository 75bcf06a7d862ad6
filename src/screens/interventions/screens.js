import { ROUTES } from '#src/navigation/routes.js';

import { RecordScreen } from './record-screen.jsx';
import { RecordsScreen } from './records-screen.jsx';

export const interventionScreens = {
  [ROUTES.records]: RecordsScreen,
  [ROUTES.record]: RecordScreen,
};
