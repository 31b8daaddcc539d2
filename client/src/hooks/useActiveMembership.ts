import type { Membership } from '@bellpack/domain/models/membership';

import { useSessionData } from '../providers/SessionDataProvider';

/** Unlike useActiveSchool, this is available before the school's documents have been downloaded. */
export function useActiveMembership(): Membership {
  const { membership } = useSessionData();
  if (!membership) throw new Error('useActiveMembership was called before any membership was loaded');
  return membership;
}
