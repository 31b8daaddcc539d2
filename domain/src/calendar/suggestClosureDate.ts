import { resolveSchoolDay, type SchoolCalendarSource } from '../schedule/resolveSchoolDay';
import { addCalendarDays, type CalendarDate } from '../time/calendarDate';
import type { LocalDateTime } from '../time/timezone';
import { listOpenDays } from './openDays';

const SEARCHED_DAY_COUNT = 120;

/** Returns the first school day whose first bell has not rung at `now`, or the date of `now` if there is none. */
export function suggestClosureDate(source: SchoolCalendarSource, now: LocalDateTime): CalendarDate {
  const firstBell = resolveSchoolDay(source, now.date).bellSchedule?.periods[0]?.start;
  const startsOn = firstBell && firstBell <= now.time ? addCalendarDays(now.date, 1) : now.date;
  const [firstOpenDay] = listOpenDays(source, {
    startsOn,
    endsOn: addCalendarDays(startsOn, SEARCHED_DAY_COUNT),
  });
  return firstOpenDay?.date ?? now.date;
}
