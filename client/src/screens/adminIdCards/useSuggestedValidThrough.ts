import { suggestValidThrough } from '@bellpack/domain/models/idCard';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';

import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useSchoolToday } from '../../hooks/useSchoolToday';

export function useSuggestedValidThrough(): CalendarDate {
  return suggestValidThrough(useActiveSchool().schoolData.terms, useSchoolToday());
}
