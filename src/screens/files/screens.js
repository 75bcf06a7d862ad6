import { ROUTES } from '#src/navigation/routes.js';

import { CourseScreen } from './course-screen.jsx';
import { ImportScreen } from './import-screen.jsx';

export const fileScreens = { [ROUTES.importParticipants]: ImportScreen, [ROUTES.course]: CourseScreen };
