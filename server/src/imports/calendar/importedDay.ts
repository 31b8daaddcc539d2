import type { CalendarDay } from '@bellpack/domain/models/calendar';
import {
  type CalendarDate,
  countDaysBetween,
  type DateRange,
  isWeekend,
  listDatesInRange,
} from '@bellpack/domain/time/calendarDate';

import { assertWithinLimit } from '../limits';
import type { ProblemLocation, ProblemLog } from '../problemLog';

const MAX_RANGE_DAY_COUNT = 366;

/** An undefined field is one that the file has no column for. */
export interface ImportedDay
  extends Pick<CalendarDay, 'dayType' | 'noSchool'>, Partial<Pick<CalendarDay, 'bellScheduleId' | 'note'>> {}

export interface ImportedDayRange extends DateRange {
  day: ImportedDay;
  location: ProblemLocation;
  /** Where ranges overlap, the one with the lowest value applies. */
  precedence: number;
}

export function buildClosedDay(note: ImportedDay['note']): ImportedDay {
  return { noSchool: true, dayType: null, bellScheduleId: null, note };
}

/** A shorter range overrides a longer one. */
export function getRangePrecedence({ startsOn, endsOn }: DateRange): number {
  return countDaysBetween(startsOn, endsOn);
}

/** A range of school days skips its weekends, unless it has no other days. */
function listAffectedDates(range: ImportedDayRange): CalendarDate[] {
  const dates = listDatesInRange(range);
  return range.day.noSchool || dates.every(isWeekend) ? dates : dates.filter((date) => !isWeekend(date));
}

function areContradictory(first: ImportedDay, second: ImportedDay): boolean {
  return (
    first.noSchool !== second.noSchool ||
    first.dayType !== second.dayType ||
    first.bellScheduleId !== second.bellScheduleId
  );
}

/** Reports a date that two ranges of equal precedence define differently. */
export function expandDayRanges(
  ranges: readonly ImportedDayRange[],
  problems: ProblemLog,
): Map<CalendarDate, ImportedDay> {
  const rangesByDate = new Map<CalendarDate, ImportedDayRange>();
  let dayCount = 0;
  for (const range of ranges.toSorted((first, second) => first.precedence - second.precedence)) {
    if (countDaysBetween(range.startsOn, range.endsOn) >= MAX_RANGE_DAY_COUNT) {
      problems.addError(range.location, {
        en: `${range.startsOn} to ${range.endsOn} is longer than a year. Check the dates.`,
        es: `Del ${range.startsOn} al ${range.endsOn} hay más de un año. Revisa las fechas.`,
      });
      continue;
    }
    const dates = listAffectedDates(range);
    dayCount += dates.length;
    assertWithinLimit('calendarDays', dayCount, range.location);
    for (const date of dates) {
      const effectiveRange = rangesByDate.get(date) ?? range;
      rangesByDate.set(date, effectiveRange);
      const hasSamePrecedence = effectiveRange.precedence === range.precedence;
      if (!hasSamePrecedence || !areContradictory(effectiveRange.day, range.day)) continue;
      problems.addError(range.location, {
        en: `${date} is also in row ${effectiveRange.location.row}, as a different kind of day. Keep one of them.`,
        es: `${date} también está en la fila ${effectiveRange.location.row} como otro tipo de día. Deja solo una.`,
      });
    }
  }
  return new Map([...rangesByDate].map(([date, { day }]) => [date, day]));
}
