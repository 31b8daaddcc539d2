import type { JoinLinkParams } from '@bellpack/domain/links/joinLink';

import { JoinSchoolScreen } from '../../screens/onboarding/JoinSchoolScreen';
import { ProfileSetupScreen } from '../../screens/onboarding/ProfileSetupScreen';
import type { RouteRegistry } from '../routeRegistry';

export type ProfileSetupParamList = {
  ProfileSetup: undefined;
  JoinSchool: Partial<JoinLinkParams> | undefined;
};

export const profileSetupRoutes: RouteRegistry<ProfileSetupParamList> = {
  ProfileSetup: { component: ProfileSetupScreen, titleKey: 'onboarding:profile.title' },
  JoinSchool: { component: JoinSchoolScreen, titleKey: 'onboarding:join.title' },
};
