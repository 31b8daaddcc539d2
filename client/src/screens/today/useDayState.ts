import type { SchoolData } from '@bellpack/domain/models/syncData';
import { type DayState, resolveDayState } from '@bellpack/domain/today/dayState';

import { useEffectiveEntries } from '../../hooks/useEffectiveEntries';
import { useNow } from '../../hooks/useNow';

/** Returns the state of the user's day, or of the linked student's. Re-renders once a minute. */
export function useDayState(schoolData: SchoolData, studentId?: string): DayState {
  return resolveDayState(schoolData, useEffectiveEntries(studentId), useNow('minute'));
}
