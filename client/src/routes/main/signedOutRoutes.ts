import { PrivacyScreen } from '../../screens/about/PrivacyScreen';
import { NewPasswordScreen } from '../../screens/auth/NewPasswordScreen';
import { ResetPasswordScreen } from '../../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import type { RouteRegistry } from '../routeRegistry';

export type SignedOutParamList = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string } | undefined;
  NewPassword: { email: string };
  Privacy: undefined;
};

export const signedOutRoutes: RouteRegistry<SignedOutParamList> = {
  SignIn: { component: SignInScreen, titleKey: 'auth:signIn.title', options: { headerShown: false } },
  SignUp: { component: SignUpScreen, titleKey: 'auth:signUp.title' },
  ResetPassword: { component: ResetPasswordScreen, titleKey: 'auth:reset.title' },
  NewPassword: { component: NewPasswordScreen, titleKey: 'auth:reset.title' },
  Privacy: { component: PrivacyScreen, titleKey: 'about:privacy.title' },
};
