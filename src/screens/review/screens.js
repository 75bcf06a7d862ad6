import { ROUTES } from '#src/navigation/routes.js';

import { ReviewScreen } from './review-screen.jsx';
import { ReviewsScreen } from './reviews-screen.jsx';

export const reviewScreens = { [ROUTES.reviews]: ReviewsScreen, [ROUTES.review]: ReviewScreen };
