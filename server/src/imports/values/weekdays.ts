import type { Weekday } from '@bellpack/domain/time/calendarDate';

import { buildCompactKey } from './matchKeys';

const WEEKDAY_PATTERNS = [
  /^(mo|mon|mondays?|lun|lunes)$/,
  /^(tu|tues?|tuesdays?|martes)$/,
  /^(we|weds?|wednesdays?|mie|miercoles)$/,
  /^(th|thu|thurs?|thursdays?|jue|jueves)$/,
  /^(fr|fri|fridays?|vie|viernes)$/,
  /^(sa|sat|saturdays?|sab|sabados?)$/,
  /^(su|sun|sundays?|dom|domingos?)$/,
];

/** Returns the weekday that `text` names in English or Spanish. A single letter names none. */
export function findWeekday(text: string): Weekday | undefined {
  const key = buildCompactKey(text);
  const index = WEEKDAY_PATTERNS.findIndex((pattern) => pattern.test(key));
  return index >= 0 ? index + 1 : undefined;
}
