import type { CalendarDay } from '../models/calendar';
import { resolveSchoolDay, type SchoolCalendarSource } from '../schedule/resolveSchoolDay';
import { type CalendarDate, type DateRange, isDateInRange, listDatesInRange } from '../time/calendarDate';
import { findMostFrequent } from './findMostFrequent';

export function filterDaysByRange(calendarDays: readonly CalendarDay[], range: DateRange): CalendarDay[] {
  return calendarDays.filter((day) => isDateInRange(day.date, range));
}

/** Returns an open admin day with the school's default day type and bell schedule. */
export function buildDefaultDay(date: CalendarDate): CalendarDay {
  return { date, dayType: null, bellScheduleId: null, noSchool: false, note: null, source: 'admin' };
}

/** Returns the calendar day of each date in `range` that has school. A date without one gets a default day. */
export function listOpenDays(source: SchoolCalendarSource, range: DateRange): CalendarDay[] {
  const calendarDays = filterDaysByRange(source.calendarDays, range);
  return listDatesInRange(range)
    .filter((date) => resolveSchoolDay({ ...source, calendarDays }, date).status === 'open')
    .map((date) => calendarDays.find((day) => day.date === date) ?? buildDefaultDay(date));
}

/**
 * Returns the bell schedule that belongs to `dayType`: the one on more than half of its `openDays`, and on
 * at least two. Returns null if that is the default schedule or there is none. Other bells are special.
 */
export function findMajorityBellScheduleId(
  openDays: readonly CalendarDay[],
  dayType: string | null,
): string | null {
  const bellScheduleIds = openDays.filter((day) => day.dayType === dayType).map((day) => day.bellScheduleId);
  const mostFrequent = findMostFrequent(bellScheduleIds);
  return mostFrequent && mostFrequent.count > Math.max(1, bellScheduleIds.length / 2)
    ? mostFrequent.value
    : null;
}
