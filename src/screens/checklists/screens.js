import { ROUTES } from '#src/navigation/routes.js';

import { ChecklistScreen } from './checklist-screen.jsx';

export const checklistScreens = { [ROUTES.checklistRun]: ChecklistScreen };
