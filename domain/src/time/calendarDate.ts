import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

/** A date without a time or timezone, formatted `yyyy-MM-dd`. String order equals chronological order. */
export type CalendarDate = string;

/** ISO weekday: 1 is Monday and 7 is Sunday. */
export type Weekday = number;

/** Both bounds are inclusive. */
export interface DateRange {
  startsOn: CalendarDate;
  endsOn: CalendarDate;
}

export const MIN_CALENDAR_DATE: CalendarDate = '1900-01-01';
export const MAX_CALENDAR_DATE: CalendarDate = '2199-12-31';

export const calendarDateSchema = z.iso.date().regex(/^(19|20|21)/);
export const weekdaySchema = z.int().min(1).max(7);
export const dateRangeSchema = z.object({ startsOn: calendarDateSchema, endsOn: calendarDateSchema });

// The arithmetic below runs on UTC midnights, so the process timezone and DST cannot affect it.

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns a negative number if `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

export function getWeekday(date: CalendarDate): Weekday {
  return new Date(date).getUTCDay() || 7;
}

export function isWeekend(date: CalendarDate): boolean {
  return getWeekday(date) > 5;
}

export function getWeekStart(date: CalendarDate, firstWeekday: Weekday): CalendarDate {
  return addCalendarDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function isDateInRange(date: CalendarDate, range: DateRange): boolean {
  return range.startsOn <= date && date <= range.endsOn;
}

/** Returns null if the ranges share no date. */
export function intersectDateRanges(first: DateRange, second: DateRange): DateRange | null {
  const startsOn = first.startsOn > second.startsOn ? first.startsOn : second.startsOn;
  const endsOn = first.endsOn < second.endsOn ? first.endsOn : second.endsOn;
  return startsOn <= endsOn ? { startsOn, endsOn } : null;
}

export function listDatesInRange({ startsOn, endsOn }: DateRange): CalendarDate[] {
  const dateCount = Math.max(0, countDaysBetween(startsOn, endsOn) + 1);
  return Array.from({ length: dateCount }, (_, dayOffset) => addCalendarDays(startsOn, dayOffset));
}
