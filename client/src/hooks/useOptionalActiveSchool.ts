import type { SchoolSnapshot } from '@bellpack/domain/models/syncData';

import { selectActiveSchool } from '../services/store/selectors';
import { useAppStore } from './useAppStore';

export function useOptionalActiveSchool(): SchoolSnapshot | null {
  return useAppStore(selectActiveSchool);
}
