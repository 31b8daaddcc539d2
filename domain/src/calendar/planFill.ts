import type { CalendarDay } from '../models/calendar';
import type { SchoolCalendarSource } from '../schedule/resolveSchoolDay';
import { getWeekday } from '../time/calendarDate';
import type { Fill, PatternStep } from './calendarInputs';
import { findMajorityBellScheduleId, listOpenDays } from './openDays';

function shouldSkipDay({ dayType }: CalendarDay, fill: Fill, defaultDayType: string): boolean {
  const patternDayTypes = fill.steps.flatMap((step) => step.dayType ?? []);
  if (fill.replacesOtherDayTypes || patternDayTypes.length === 0) return false;
  return dayType !== null && dayType !== defaultDayType && !patternDayTypes.includes(dayType);
}

/** Bells that the pattern uses and that belong to the date's current day type come from an earlier fill. */
function hasSpecialBells(day: CalendarDay, openDays: CalendarDay[], fill: Fill): boolean {
  if (day.bellScheduleId === null) return false;
  const isInPattern = fill.steps.some((step) => step.bellScheduleId === day.bellScheduleId);
  return !isInPattern || day.bellScheduleId !== findMajorityBellScheduleId(openDays, day.dayType);
}

/** Returns undefined for a weekend in a weekly pattern. */
function selectStep(fill: Fill, day: CalendarDay, dayIndex: number): PatternStep | undefined {
  if (fill.kind === 'weekly') return fill.steps[getWeekday(day.date) - 1];
  return fill.steps[(fill.firstStepIndex + dayIndex) % fill.steps.length];
}

/** Returns the admin days that `fill` writes. Days off are skipped and use no step of a rotation. */
export function planFill(source: SchoolCalendarSource, fill: Fill): CalendarDay[] {
  const openDays = listOpenDays(source, fill);
  return openDays
    .filter((day) => !shouldSkipDay(day, fill, source.school.defaultDayType))
    .flatMap((day, dayIndex) => {
      const step = selectStep(fill, day, dayIndex);
      if (!step) return [];
      const shouldKeepBells = !fill.replacesSpecialBells && hasSpecialBells(day, openDays, fill);
      const bellScheduleId = shouldKeepBells ? day.bellScheduleId : step.bellScheduleId;
      return [{ ...day, dayType: step.dayType ?? day.dayType, bellScheduleId }];
    });
}
