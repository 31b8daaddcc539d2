import { ProfileSetupScreen } from '../../screens/onboarding/ProfileSetupScreen';
import type { RouteRegistry } from '../routeRegistry';

export type ProfileSetupParamList = {
  ProfileSetup: undefined;
};

export const profileSetupRoutes: RouteRegistry<ProfileSetupParamList> = {
  ProfileSetup: { component: ProfileSetupScreen, titleKey: 'onboarding:profile.title' },
};
