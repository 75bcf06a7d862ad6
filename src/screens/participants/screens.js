import { ROUTES } from '#src/navigation/routes.js';

import { HistoryScreen } from './history/history-screen.jsx';
import { ParticipantScreen } from './participant-screen.jsx';

export const participantScreens = { [ROUTES.scan]: ParticipantScreen, [ROUTES.history]: HistoryScreen };
