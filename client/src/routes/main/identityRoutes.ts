import type { JoinLinkParams } from '@bellpack/domain/links/joinLink';

import { ClaimRosterEntryScreen } from '../../screens/onboarding/ClaimRosterEntryScreen';
import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { LinkedParentsScreen } from '../../screens/settings/LinkedParentsScreen';
import { LinkedStudentsScreen } from '../../screens/settings/LinkedStudentsScreen';
import { ProfileScreen } from '../../screens/settings/ProfileScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { VerifyEmailScreen } from '../../screens/settings/VerifyEmailScreen';
import type { RouteRegistry } from '../routeRegistry';
import { type NoSchoolParamList, noSchoolRoutes } from './noSchoolRoutes';

export type IdentityParamList = NoSchoolParamList & {
  ClaimRosterEntry: Pick<JoinLinkParams, 'studentNumber' | 'claimCode'> | undefined;
  LinkedStudents: Pick<JoinLinkParams, 'linkCode'> | undefined;
  LinkedParents: undefined;
  Settings: undefined;
  Profile: undefined;
  VerifyEmail: undefined;
  ChangePassword: undefined;
};

export const identityRoutes: RouteRegistry<IdentityParamList> = {
  ...noSchoolRoutes,
  ClaimRosterEntry: { component: ClaimRosterEntryScreen, titleKey: 'onboarding:claim.title' },
  LinkedStudents: { component: LinkedStudentsScreen, titleKey: 'settings:linkedStudents.title' },
  LinkedParents: { component: LinkedParentsScreen, titleKey: 'settings:linkedParents.title' },
  Settings: { component: SettingsScreen, titleKey: 'settings:title' },
  Profile: { component: ProfileScreen, titleKey: 'settings:profile.title' },
  VerifyEmail: { component: VerifyEmailScreen, titleKey: 'settings:verifyEmail.title' },
  ChangePassword: { component: ChangePasswordScreen, titleKey: 'settings:changePassword.title' },
};
