import type { SchoolSnapshot } from '@bellpack/domain/models/syncData';

import { useAppStore } from './useAppStore';

/** Returns the user's schools that have been downloaded. */
export function useSchools(): SchoolSnapshot[] {
  return useAppStore((state) => state.schools);
}
