import type { FeedHoliday } from '@bellpack/domain/api/calendar';
import { resolveSchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';
import { MAX_CALENDAR_DATE } from '@bellpack/domain/time/calendarDate';

import type { SchoolContext } from '../../context';
import { listHolidays } from '../schools/holidayFeed';
import { getSchoolDate } from '../schools/schoolDate';
import { loadSchoolCalendar } from './loadSchoolCalendar';

/** Returns the feed's holidays from today on whose dates would otherwise have school, reopened ones included. */
export async function listFeedHolidays(context: SchoolContext): Promise<FeedHoliday[]> {
  const today = getSchoolDate(context);
  const year = Number(today.slice(0, 4));
  const calendar = await loadSchoolCalendar(context, { startsOn: today, endsOn: MAX_CALENDAR_DATE });
  const holidays = await listHolidays(calendar.school, [year - 1, year, year + 1]);
  const defaultCalendar = { ...calendar, calendarDays: [] };

  return calendar.calendarDays.flatMap((calendarDay) => {
    const holiday = holidays.find(({ date }) => date === calendarDay.date);
    return holiday && resolveSchoolDay(defaultCalendar, holiday.date).status === 'open'
      ? [{ ...holiday, calendarDay }]
      : [];
  });
}
