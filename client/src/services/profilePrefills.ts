import type { JoinLinkParams } from '@bellpack/domain/links/joinLink';

import type { AppStore } from './store/appStore';
import { hasSessionChanged } from './store/transitions';

/** The values of a join link that Profile Setup fills in, by schoolId. */
export type ProfilePrefills = Map<string, Partial<JoinLinkParams>>;

/**
 * Joining a school remounts the navigator, so a route parameter cannot carry these values to Profile Setup.
 * They include secret codes, so they stay in memory and end with the session.
 */
export function createProfilePrefills(store: AppStore): ProfilePrefills {
  const prefills: ProfilePrefills = new Map();
  store.subscribe((state, previousState) => {
    if (hasSessionChanged(state, previousState)) prefills.clear();
  });
  return prefills;
}
