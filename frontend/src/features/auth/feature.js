import { ROUTES } from '@/navigation/routes';

import { CurrentUserSync } from './components/CurrentUserSync';
import { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';

export default {
  screens: [
    { name: ROUTES.SIGN_IN, component: SignInScreen, audiences: ['signedOut'] },
    { name: ROUTES.SIGN_UP, component: SignUpScreen, audiences: ['signedOut'] },
    { name: ROUTES.FORGOT_PASSWORD, component: ForgotPasswordScreen, audiences: ['signedOut'] },
    { name: ROUTES.RESET_PASSWORD, component: ResetPasswordScreen, audiences: ['signedOut'] },
  ],
  SessionComponent: CurrentUserSync,
};
