import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import { getLocalDate } from '@bellpack/domain/time/timezone';

import type { SchoolContext } from '../../context';
import { ApiError } from '../../http/apiError';
import { commonMessages } from '../../messages/common';

/** Returns the current date in the school's timezone. */
export function getSchoolDate({ clock, timezone }: SchoolContext): CalendarDate {
  return getLocalDate(clock.getNow(), timezone);
}

export function assertDateIsNotPast(context: SchoolContext, validThrough: CalendarDate): void {
  if (validThrough < getSchoolDate(context)) {
    throw new ApiError('validation_failed', commonMessages.pastDate, 'validThrough');
  }
}
