import fc from 'fast-check';

import type { Fill } from '../calendar/calendarInputs';
import { planFill } from '../calendar/planFill';
import type { CalendarDay } from '../models/calendar';
import type { SchoolCalendarSource } from '../schedule/resolveSchoolDay';
import { addCalendarDays, type CalendarDate, type DateRange } from '../time/calendarDate';
import { buildCalendarDay, buildSchoolSnapshot } from './builders';

/** From a Monday to a Friday. */
export const SEMESTER_RANGE: DateRange = { startsOn: '2027-01-11', endsOn: '2027-05-28' };

export function buildCalendarSource(
  calendarDays: CalendarDay[] = [],
  terms: DateRange[] = [],
): SchoolCalendarSource {
  return { ...buildSchoolSnapshot().schoolData, calendarDays, terms };
}

export function buildClosedDay(date: CalendarDate): CalendarDay {
  return buildCalendarDay({ date, noSchool: true });
}

/** By default, the fill is a rotation from Monday 2027-01-11 to that Friday. */
export function buildFill(dayTypes: string[], overrides: Partial<Fill> = {}): Fill {
  return {
    startsOn: '2027-01-11',
    endsOn: '2027-01-15',
    kind: 'rotation',
    steps: dayTypes.map((dayType) => ({ dayType, bellScheduleId: null })),
    firstStepIndex: 0,
    replacesSpecialBells: false,
    replacesOtherDayTypes: false,
    ...overrides,
  };
}

/** Returns `source` with `days` in place of its days on the same dates. */
export function replaceDays(source: SchoolCalendarSource, days: CalendarDay[]): SchoolCalendarSource {
  const otherDays = source.calendarDays.filter((day) => !days.some(({ date }) => date === day.date));
  return { ...source, calendarDays: [...otherDays, ...days] };
}

export function applyFill(source: SchoolCalendarSource, fill: Fill): SchoolCalendarSource {
  return replaceDays(source, planFill(source, fill));
}

export function listDayTypes(days: CalendarDay[]): (string | null)[] {
  return days.map(({ dayType }) => dayType);
}

export const rotationArbitrary = fc
  .integer({ min: 2, max: 10 })
  .map((length) => Array.from({ length }, (_, index) => `Day ${index + 1}`));

/** Closed days within SEMESTER_RANGE. */
export const closedDaysArbitrary = fc
  .uniqueArray(fc.nat(130), { maxLength: 15 })
  .map((dayOffsets) =>
    dayOffsets.map((dayOffset) => buildClosedDay(addCalendarDays(SEMESTER_RANGE.startsOn, dayOffset))),
  );
