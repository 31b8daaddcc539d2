import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  type DateRange,
  getWeekStart,
  listDatesInRange,
  type Weekday,
} from '@bellpack/domain/time/calendarDate';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  return format(addMonths(parseISO(date), monthOffset), 'yyyy-MM-01');
}

export function getMonthRange(date: CalendarDate): DateRange {
  return { startsOn: getMonthStart(date), endsOn: addCalendarDays(getMonthStart(date, 1), -1) };
}

/** Returns the full weeks that cover the month of `date`, including days of the adjacent months. */
export function listMonthWeeks(date: CalendarDate, firstWeekday: Weekday): CalendarDate[][] {
  const monthRange = getMonthRange(date);
  const firstDate = getWeekStart(monthRange.startsOn, firstWeekday);
  const weekCount = Math.floor(countDaysBetween(firstDate, monthRange.endsOn) / 7) + 1;
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const startsOn = addCalendarDays(firstDate, weekIndex * 7);
    return listDatesInRange({ startsOn, endsOn: addCalendarDays(startsOn, 6) });
  });
}

export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return Array.from({ length: 7 }, (_, index) => ((firstWeekday - 1 + index) % 7) + 1);
}
