import { FIELD_ROLES } from '@staffetta/domain/accounts/roles';

import { authScreens } from '#src/screens/auth/screens.js';
import { editorScreens } from '#src/screens/editor/screens.js';
import { eventScreens } from '#src/screens/events/screens.js';
import { interventionScreens } from '#src/screens/interventions/screens.js';
import { reviewScreens } from '#src/screens/review/screens.js';
import { settingsScreens } from '#src/screens/settings/screens.js';
import { syncScreens } from '#src/screens/sync/screens.js';
import { selectUser } from '#src/store/account-slice.js';
import { selectEvent } from '#src/store/view.js';

import { ROUTES } from './routes.js';

export const SIGNED_OUT_SCREENS = { ...authScreens };

const everyone = { ...eventScreens, ...settingsScreens, ...syncScreens };
const operator = { ...everyone, ...editorScreens, ...interventionScreens };
const coordinator = { ...operator, ...reviewScreens };

export const SCREENS_BY_ROLE = { operator, coordinator, admin: everyone, auditor: everyone };

/** The last event's home, with the picker beneath it, so that a relaunch on the mountain needs no tap and no signal. */
export function openingRoutes(state) {
  const hasEvent = FIELD_ROLES.includes(selectUser(state).role) && selectEvent(state);

  return hasEvent ? [ROUTES.events, ROUTES.home] : [ROUTES.events];
}
