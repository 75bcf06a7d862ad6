import { CONSOLE_ROLES } from '@staffetta/domain/accounts/roles';

import { adminScreens, consoleScreens } from '#src/screens/admin/screens.js';
import { alertScreens } from '#src/screens/alerts/screens.js';
import { authScreens } from '#src/screens/auth/screens.js';
import { checklistScreens } from '#src/screens/checklists/screens.js';
import { editorScreens } from '#src/screens/editor/screens.js';
import { eventScreens } from '#src/screens/events/screens.js';
import { fileScreens } from '#src/screens/files/screens.js';
import { handoverScreens } from '#src/screens/handover/screens.js';
import { interventionScreens } from '#src/screens/interventions/screens.js';
import { logScreens } from '#src/screens/logs/screens.js';
import { mapScreens } from '#src/screens/map/screens.js';
import { participantScreens } from '#src/screens/participants/screens.js';
import { reportScreens } from '#src/screens/report/screens.js';
import { reviewScreens } from '#src/screens/review/screens.js';
import { settingsScreens } from '#src/screens/settings/screens.js';
import { setupScreens } from '#src/screens/setup/screens.js';
import { coverageScreens, shiftScreens } from '#src/screens/shifts/screens.js';
import { syncScreens } from '#src/screens/sync/screens.js';
import { selectUser } from '#src/store/account-slice.js';
import { selectEvent } from '#src/store/view.js';

import { ROUTES } from './routes.js';

export const SIGNED_OUT_SCREENS = { ...authScreens };

const everyone = { ...settingsScreens, ...syncScreens };
const operator = {
  ...everyone,
  ...eventScreens,
  ...editorScreens,
  ...interventionScreens,
  ...handoverScreens,
  ...mapScreens,
  ...shiftScreens,
  ...checklistScreens,
  ...participantScreens,
  ...alertScreens,
};
const coordinator = {
  ...operator,
  ...reviewScreens,
  ...reportScreens,
  ...coverageScreens,
  ...setupScreens,
  ...fileScreens,
};
const auditor = { ...everyone, ...consoleScreens, ...logScreens };
const admin = { ...auditor, ...adminScreens };

export const SCREENS_BY_ROLE = { operator, coordinator, admin, auditor };

/** The last event's home, with the picker beneath it, so that a relaunch on the mountain needs no tap and no signal. */
export function openingRoutes(state) {
  if (CONSOLE_ROLES.includes(selectUser(state).role)) return [ROUTES.console];

  return selectEvent(state) ? [ROUTES.events, ROUTES.home] : [ROUTES.events];
}
