import { ROUTES } from '#src/navigation/routes.js';

import { SignInScreen } from './sign-in-screen.jsx';

export const authScreens = { [ROUTES.signIn]: SignInScreen };
