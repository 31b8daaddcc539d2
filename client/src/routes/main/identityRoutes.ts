import type { JoinLinkParams } from '@bellpack/domain/links/joinLink';

import { JoinSchoolScreen } from '../../screens/onboarding/JoinSchoolScreen';
import type { RouteRegistry } from '../routeRegistry';

export type IdentityParamList = {
  JoinSchool: Partial<JoinLinkParams> | undefined;
  ClaimRosterEntry: undefined;
  LinkedStudents: undefined;
  LinkedParents: undefined;
  Settings: undefined;
  Profile: undefined;
};

export const identityRoutes: Partial<RouteRegistry<IdentityParamList>> = {
  JoinSchool: { component: JoinSchoolScreen, titleKey: 'common:actions.continue' },
};
