import type { JoinLinkParams } from '@bellpack/domain/links/joinLink';

import { JoinSchoolScreen } from '../../screens/onboarding/JoinSchoolScreen';
import type { RouteRegistry } from '../routeRegistry';

export type NoSchoolParamList = {
  JoinSchool: Partial<JoinLinkParams> | undefined;
};

export const noSchoolRoutes: RouteRegistry<NoSchoolParamList> = {
  JoinSchool: { component: JoinSchoolScreen, titleKey: 'common:actions.continue' },
};
