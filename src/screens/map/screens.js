import { ROUTES } from '#src/navigation/routes.js';

import { MapScreen } from './map-screen.jsx';

export const mapScreens = { [ROUTES.map]: MapScreen };
