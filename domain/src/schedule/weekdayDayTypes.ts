import { getWeekday, type Weekday } from '../time/calendarDate';
import type { SchoolDay } from './resolveSchoolDay';

export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const SPANISH_WEEKDAY_NAMES = ['Lunes', 'Martes', 'Miércoles', 'Jueves', 'Viernes', 'Sábado', 'Domingo'];

const WEEKDAYS_BY_NAME = new Map<string, Weekday>(
  [WEEKDAY_NAMES, SPANISH_WEEKDAY_NAMES].flatMap((names) =>
    names.map((name, index): [string, Weekday] => [name.toLowerCase(), index + 1]),
  ),
);

/** Returns the weekday whose full English or Spanish name `dayType` is. */
export function findDayTypeWeekday(dayType: string): Weekday | undefined {
  return WEEKDAYS_BY_NAME.get(dayType.toLowerCase());
}

/** "Monday" also applies to a Monday that is an "A day", but not to one that the calendar makes a "Friday". */
export function hasDayType(day: SchoolDay, dayType: string): boolean {
  if (day.dayType === null) return false;
  const weekday = findDayTypeWeekday(dayType);
  if (weekday === undefined) return day.dayType === dayType;
  return weekday === (findDayTypeWeekday(day.dayType) ?? getWeekday(day.date));
}
