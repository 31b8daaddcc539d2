import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import { getLocalDate } from '@bellpack/domain/time/timezone';

import { useClockValue } from '../providers/ClockProvider';
import { useActiveSchool } from './useActiveSchool';

/** Returns the date in the active school's timezone, and re-renders at its midnight. */
export function useSchoolToday(): CalendarDate {
  const { timezone } = useActiveSchool().schoolData.school;
  return useClockValue((now) => getLocalDate(now, timezone));
}
