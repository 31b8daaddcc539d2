import { convertToLocalDateTime, type LocalDateTime } from '@bellpack/domain/time/timezone';

import { useActiveSchool } from './useActiveSchool';
import { useNow } from './useNow';

/** Returns the date and time in the active school's timezone. Re-renders once a minute. */
export function useSchoolNow(): LocalDateTime {
  return convertToLocalDateTime(useNow('minute'), useActiveSchool().schoolData.school.timezone);
}
