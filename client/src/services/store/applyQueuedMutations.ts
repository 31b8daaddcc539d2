import { applyAccountMutation } from '@bellpack/domain/mutations/accountMutations';
import { applySchoolMutation } from '@bellpack/domain/mutations/schoolMutations';

import type { AppState } from './appStore';
import { selectUnsentMutations } from './selectors';

/** Returns the cached documents as they will be once the server has applied the unsent mutations. */
export function applyQueuedMutations(state: AppState): Pick<AppState, 'account' | 'schools'> {
  if (!state.cachedAccount) return { account: null, schools: [] };
  const { memberships } = state.cachedAccount;
  const unsentMutations = selectUnsentMutations(state);

  const user = unsentMutations
    .filter((queued) => queued.schoolId === null)
    .map((queued) => queued.mutation)
    .reduce(applyAccountMutation, state.cachedAccount.user);

  const schoolMutations = unsentMutations.filter((queued) => queued.schoolId !== null);
  const schools = memberships.flatMap((membership) => {
    const cachedSchool = state.cachedSchools.find(({ schoolId }) => schoolId === membership.schoolId);
    if (!cachedSchool) return [];
    const personalData = schoolMutations
      .filter((queued) => queued.schoolId === membership.schoolId)
      .map((queued) => queued.mutation)
      .reduce(applySchoolMutation, cachedSchool.personalData);
    return [{ membership, schoolData: cachedSchool.schoolData, personalData }];
  });

  return { account: { user, memberships }, schools };
}
