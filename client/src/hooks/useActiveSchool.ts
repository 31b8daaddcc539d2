import type { SchoolSnapshot } from '@bellpack/domain/models/syncData';

import { useSessionData } from '../providers/SessionDataProvider';

/** For the screens of stage `ready`. After that stage ends, it keeps returning the last active school. */
export function useActiveSchool(): SchoolSnapshot {
  const { school } = useSessionData();
  if (!school) throw new Error('useActiveSchool was called before any school was loaded');
  return school;
}
