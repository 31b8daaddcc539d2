import { SignInScreen } from '../../screens/auth/SignInScreen';
import type { RouteRegistry } from '../routeRegistry';

export type SignedOutParamList = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: undefined;
};

export const signedOutRoutes: Partial<RouteRegistry<SignedOutParamList>> = {
  SignIn: { component: SignInScreen, titleKey: 'common:actions.continue' },
};
