import { ROUTES } from '#src/navigation/routes.js';

import { HandoverScreen } from './handover-screen.jsx';

export const handoverScreens = { [ROUTES.handover]: HandoverScreen };
