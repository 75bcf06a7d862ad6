import { ROUTES } from '#src/navigation/routes.js';
import { PrivacyScreen } from '#src/screens/settings/privacy-screen.jsx';

import { RegisterScreen } from './register-screen.jsx';
import { ResetPasswordScreen } from './reset-password-screen.jsx';
import { SignInScreen } from './sign-in-screen.jsx';

export const authScreens = {
  [ROUTES.signIn]: SignInScreen,
  [ROUTES.register]: RegisterScreen,
  [ROUTES.resetPassword]: ResetPasswordScreen,
  [ROUTES.privacy]: PrivacyScreen,
};
