// A rotation is not stored: calendar days come from Fill, imports and single edits alike. It is inferred from them.
import type { CalendarDay } from '../models/calendar';
import { getWeekday } from '../time/calendarDate';
import { MIN_ROTATION_LENGTH } from './calendarInputs';
import { findMostFrequent } from './findMostFrequent';

// Kept rotations and restarts cause a few mismatches. More mean a pattern that repeats a day type, such as AABB.
const MAX_MISMATCH_RATIO = 0.25;

/** Distinct day types in the order that they repeat. */
export type Rotation = readonly string[];

/** Returns the day type `offset` steps after `dayType` in `rotation`. */
export function advanceDayType(rotation: Rotation, dayType: string | null, offset: 1 | -1): string | null {
  const index = rotation.findIndex((rotationDayType) => rotationDayType === dayType);
  return rotation[(index + offset + rotation.length) % rotation.length] ?? null;
}

export function filterRotationDays(openDays: readonly CalendarDay[], rotation: Rotation): CalendarDay[] {
  return openDays.filter(({ dayType }) => dayType !== null && rotation.includes(dayType));
}

function findMostFrequentSuccessor(openDays: readonly CalendarDay[], dayType: string): string | undefined {
  const successors = openDays.flatMap((day, index) =>
    day.dayType !== null && openDays[index - 1]?.dayType === dayType ? [day.dayType] : [],
  );
  return findMostFrequent(successors)?.value;
}

/** Follows each day type's most frequent successor. Returns null unless the sequence returns to `firstDayType`. */
function findCycle(openDays: readonly CalendarDay[], firstDayType: string): Rotation | null {
  const cycle: string[] = [];
  let dayType: string | undefined = firstDayType;
  while (dayType !== undefined && !cycle.includes(dayType)) {
    cycle.push(dayType);
    dayType = findMostFrequentSuccessor(openDays, dayType);
  }
  return dayType === firstDayType && cycle.length >= MIN_ROTATION_LENGTH ? cycle : null;
}

function countRotationMismatches(days: readonly CalendarDay[], rotation: Rotation): number {
  return days.filter((day, index) => {
    const previousDay = days[index - 1];
    return previousDay && day.dayType !== advanceDayType(rotation, previousDay.dayType, 1);
  }).length;
}

function countWeeklyMismatches(days: readonly CalendarDay[]): number {
  let matchCount = 0;
  for (let weekday = 1; weekday <= 7; weekday += 1) {
    const dayTypes = days.filter((day) => getWeekday(day.date) === weekday).map((day) => day.dayType);
    matchCount += findMostFrequent(dayTypes)?.count ?? 0;
  }
  return days.length - matchCount;
}

/**
 * Returns the rotation that `dayType` belongs to, starting with it. Returns null for a one-off day type such
 * as "Finals", and where the weekday predicts the day types better than their order does.
 */
export function detectRotation(openDays: readonly CalendarDay[], dayType: string): Rotation | null {
  const cycle = findCycle(openDays, dayType);
  if (!cycle) return null;
  const days = filterRotationDays(openDays, cycle);
  const maxMismatchCount = Math.min(countWeeklyMismatches(days), days.length * MAX_MISMATCH_RATIO);
  return countRotationMismatches(days, cycle) <= maxMismatchCount ? cycle : null;
}
