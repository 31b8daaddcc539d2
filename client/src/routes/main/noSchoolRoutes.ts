import type { JoinLinkParams } from '@bellpack/domain/links/joinLink';

import { JoinSchoolScreen } from '../../screens/onboarding/JoinSchoolScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import type { RouteRegistry } from '../routeRegistry';

export type NoSchoolParamList = {
  JoinSchool: Partial<JoinLinkParams> | undefined;
  DeleteAccount: undefined;
};

export const noSchoolRoutes: RouteRegistry<NoSchoolParamList> = {
  JoinSchool: { component: JoinSchoolScreen, titleKey: 'onboarding:join.title' },
  DeleteAccount: { component: DeleteAccountScreen, titleKey: 'settings:deleteAccount.title' },
};
