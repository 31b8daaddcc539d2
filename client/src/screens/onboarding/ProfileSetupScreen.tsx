import { membershipEndpoints, type ProfileInput } from '@bellpack/domain/api/memberships';
import type { ReactElement } from 'react';

import { useActiveMembership } from '../../hooks/useActiveMembership';
import { useServices } from '../../providers/ServicesProvider';
import { ProfileSetupForm } from './ProfileSetupForm';

export function ProfileSetupScreen(): ReactElement {
  const { api, profilePrefills, store, sync } = useServices();
  const { schoolId } = useActiveMembership();

  async function handleSubmit(body: ProfileInput): Promise<void> {
    await api.callEndpoint(membershipEndpoints.completeProfile, { params: { schoolId }, body });
    profilePrefills.delete(schoolId);
    // Only a synced account closes this screen, so a failed sync is reported like a failed save.
    if (!(await sync.runSync())) throw store.getState().syncError;
  }

  return <ProfileSetupForm key={schoolId} onSubmit={handleSubmit} />;
}
