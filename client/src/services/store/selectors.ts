import type { Membership } from '@bellpack/domain/models/membership';
import type { Account, SchoolSnapshot } from '@bellpack/domain/models/syncData';

import type { CachedSchool } from '../../storage/cacheDatabase';
import type { QueuedMutation } from '../../storage/queueDatabase';
import type { AppState } from './appStore';

export type AppStage = 'signedOut' | 'noSchool' | 'profileSetup' | 'loadingSchool' | 'ready';

/** Returns null if the session has expired, although `state.account` is kept. */
export function selectSignedInAccount(state: AppState): Account | null {
  return state.sessionStatus === 'active' ? state.account : null;
}

/** Falls back to the first membership if the user has chosen no school, or has left the chosen one. */
export function selectActiveMembership(state: AppState): Membership | null {
  const memberships = selectSignedInAccount(state)?.memberships ?? [];
  return (
    memberships.find(({ schoolId }) => schoolId === state.preferences.activeSchoolId) ??
    memberships[0] ??
    null
  );
}

export function selectActiveSchoolId(state: AppState): string | null {
  return selectActiveMembership(state)?.schoolId ?? null;
}

export function selectActiveSchool(state: AppState): SchoolSnapshot | null {
  const schoolId = selectActiveSchoolId(state);
  return state.schools.find(({ membership }) => membership.schoolId === schoolId) ?? null;
}

export function selectCachedSchool(state: AppState, schoolId: string | null): CachedSchool | undefined {
  return state.cachedSchools.find((school) => school.schoolId === schoolId);
}

export function selectUnsentMutations(state: AppState): QueuedMutation[] {
  return state.queuedMutations.filter(({ refusalMessage }) => refusalMessage === null);
}

export function selectAppStage(state: AppState): AppStage {
  if (state.sessionStatus !== 'active') return 'signedOut';
  // A token without an account follows a rebuilt cache, or a reinstall that kept the iOS keychain.
  if (!state.account) return 'loadingSchool';
  const membership = selectActiveMembership(state);
  if (!membership) return 'noSchool';
  if (!membership.isProfileComplete) return 'profileSetup';
  return selectActiveSchool(state) ? 'ready' : 'loadingSchool';
}
