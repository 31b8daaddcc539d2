import type { AdminCalendar } from '../api/calendar';
import type { CalendarDay } from '../models/calendar';
import {
  addCalendarDays,
  type CalendarDate,
  type DateRange,
  intersectDateRanges,
} from '../time/calendarDate';
import {
  type Fill,
  MAX_EDITED_DAY_COUNT,
  MIN_ROTATION_LENGTH,
  WEEKLY_PATTERN_LENGTH,
} from './calendarInputs';
import { detectRotation } from './detectRotation';
import { findMostFrequent } from './findMostFrequent';
import { findMajorityBellScheduleId, listOpenDays } from './openDays';

const DAY_COUNT_WITHOUT_TERMS = 180;

function suggestRange(terms: DateRange[], today: CalendarDate): DateRange {
  const longestRange = { startsOn: today, endsOn: addCalendarDays(today, MAX_EDITED_DAY_COUNT - 1) };
  const bounds = terms
    .flatMap((term) => intersectDateRanges(term, longestRange) ?? [])
    .flatMap(({ startsOn, endsOn }) => [startsOn, endsOn])
    .sort();
  return {
    startsOn: bounds[0] ?? today,
    endsOn: bounds.at(-1) ?? addCalendarDays(today, DAY_COUNT_WITHOUT_TERMS),
  };
}

/** Returns the rotation on `openDays`, starting with the day type that `dayTypes` lists first. */
function suggestRotation(dayTypes: string[], openDays: CalendarDay[]): readonly string[] {
  const mostFrequentDayType = findMostFrequent(openDays.flatMap(({ dayType }) => dayType ?? []))?.value;
  const rotation = mostFrequentDayType && detectRotation(openDays, mostFrequentDayType);
  if (!rotation) return dayTypes.length === MIN_ROTATION_LENGTH ? dayTypes : ['', ''];

  const firstDayType = dayTypes.find((dayType) => rotation.includes(dayType));
  const firstIndex = rotation.findIndex((dayType) => dayType === firstDayType);
  return [...rotation.slice(firstIndex), ...rotation.slice(0, firstIndex)];
}

/** Returns a fill for the rest of the terms. A step's `dayType` is empty where the admin has to choose it. */
export function suggestFill(calendar: AdminCalendar, kind: Fill['kind'], today: CalendarDate): Fill {
  const range = suggestRange(calendar.terms, today);
  const openDays = listOpenDays(calendar, range);
  const dayTypes: readonly (string | null)[] =
    kind === 'rotation'
      ? suggestRotation(calendar.school.dayTypes, openDays)
      : Array.from({ length: WEEKLY_PATTERN_LENGTH }, () => null);
  return {
    ...range,
    kind,
    steps: dayTypes.map((dayType) => ({
      dayType,
      bellScheduleId: findMajorityBellScheduleId(openDays, dayType),
    })),
    firstStepIndex: Math.max(0, dayTypes.indexOf(openDays[0]?.dayType ?? '')),
    replacesSpecialBells: false,
    replacesOtherDayTypes: false,
  };
}
