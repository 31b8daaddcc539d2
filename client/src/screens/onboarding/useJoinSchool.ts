import { type JoinInput, membershipEndpoints } from '@bellpack/domain/api/memberships';
import type { JoinLinkParams } from '@bellpack/domain/links/joinLink';
import type { JoinRole, Membership } from '@bellpack/domain/models/membership';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/feedback/showToast';
import { useAppStage } from '../../hooks/useAppStage';
import { useServices } from '../../providers/ServicesProvider';
import { useAppNavigation } from '../../routes/navigation';

/** Returns the function that joins a school, makes it the active one and opens the next step. */
export function useJoinSchool(linkParams: Partial<JoinLinkParams>): (input: JoinInput) => Promise<void> {
  const { t } = useTranslation('onboarding');
  const navigation = useAppNavigation();
  const stage = useAppStage();
  const { api, preferences, profilePrefills, store, sync } = useServices();

  function openExistingSchool({ schoolName, rosterEntryId }: Membership, joinedRole: JoinRole): void {
    const { studentNumber, claimCode, linkCode } = linkParams;
    if (joinedRole === 'parent') {
      navigation.replace('LinkedStudents', { linkCode });
    } else if (claimCode !== undefined && rosterEntryId === null) {
      navigation.replace('ClaimRosterEntry', { studentNumber, claimCode });
    } else {
      showToast(t('join.joined', { schoolName }));
      navigation.popTo('Tabs', { screen: 'Today' });
    }
  }

  return async (body) => {
    const { schoolId } = await api.callEndpoint(membershipEndpoints.joinSchool, { body });
    // The sync can mount Profile Setup, so the prefill is set first.
    profilePrefills.set(schoolId, linkParams);
    await sync.runSync();

    const { account, syncError } = store.getState();
    const membership = account?.memberships.find((candidate) => candidate.schoolId === schoolId);
    if (!membership?.roles.includes(body.role)) throw syncError;

    preferences.switchSchool(schoolId);
    if (membership.isProfileComplete) {
      profilePrefills.delete(schoolId);
      if (stage === 'ready') openExistingSchool(membership, body.role);
    } else if (stage === 'profileSetup') {
      navigation.goBack();
    }
  };
}
