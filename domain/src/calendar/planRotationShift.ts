import type { CalendarDay } from '../models/calendar';
import type { SchoolCalendarSource } from '../schedule/resolveSchoolDay';
import { addCalendarDays, type CalendarDate, countDaysBetween, type DateRange } from '../time/calendarDate';
import { MAX_EDITED_DAY_COUNT } from './calendarInputs';
import { advanceDayType, detectRotation, filterRotationDays, type Rotation } from './detectRotation';
import { findMajorityBellScheduleId, listOpenDays } from './openDays';

const PAST_DAY_COUNT = 90;
// A longer gap between two school days separates two school years.
const MAX_BREAK_DAY_COUNT = 35;

/** True if `day` begins another school year, or a term whose rotation does not continue from `previousDay`. */
function isRotationRestart(
  previousDay: CalendarDay,
  day: CalendarDay,
  rotation: Rotation,
  terms: DateRange[],
): boolean {
  if (countDaysBetween(previousDay.date, day.date) > MAX_BREAK_DAY_COUNT) return true;
  const isTermStart = terms.some(({ startsOn }) => previousDay.date < startsOn && startsOn <= day.date);
  return isTermStart && day.dayType !== advanceDayType(rotation, previousDay.dayType, 1);
}

/**
 * Returns the later days as they become when the day type of `closedDate` moves to the next school day.
 * `source` is the calendar before the closure. Day types outside the rotation, special bells and notes stay on
 * their dates, and the shift ends where the rotation restarts. Returns no days if `closedDate` is in no rotation.
 */
export function planRotationShift(source: SchoolCalendarSource, closedDate: CalendarDate): CalendarDay[] {
  const openDays = listOpenDays(source, {
    startsOn: addCalendarDays(closedDate, -PAST_DAY_COUNT),
    endsOn: addCalendarDays(closedDate, MAX_EDITED_DAY_COUNT),
  });
  const closedDay = openDays.find((day) => day.date === closedDate);
  if (!closedDay?.dayType) return [];
  const rotation = detectRotation(openDays, closedDay.dayType);
  if (!rotation) return [];

  const bellScheduleIdsByDayType = new Map<string | null, string | null>(
    rotation.map((dayType) => [dayType, findMajorityBellScheduleId(openDays, dayType)]),
  );
  const laterDays = filterRotationDays(openDays, rotation).filter((day) => day.date > closedDate);
  const restartIndex = laterDays.findIndex((day, index) =>
    isRotationRestart(laterDays[index - 1] ?? closedDay, day, rotation, source.terms),
  );
  const shiftedDays = restartIndex === -1 ? laterDays : laterDays.slice(0, restartIndex);
  return shiftedDays.map((day) => {
    const dayType = advanceDayType(rotation, day.dayType, -1);
    const hasSpecialBells = day.bellScheduleId !== bellScheduleIdsByDayType.get(day.dayType);
    if (hasSpecialBells) return { ...day, dayType };
    return { ...day, dayType, bellScheduleId: bellScheduleIdsByDayType.get(dayType) ?? null };
  });
}
