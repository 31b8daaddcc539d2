import type { Period } from '../models/bellSchedule';
import type { EffectiveEntry } from '../schedule/effectiveEntries';
import { type ClassOccurrence, type DaySchedule, resolveDaySchedule } from '../schedule/resolveDaySchedule';
import type { SchoolCalendarSource } from '../schedule/resolveSchoolDay';
import { type CalendarDate, isDateInRange } from '../time/calendarDate';
import { compareTimeRanges } from '../time/wallClockTime';

export interface ClassItem extends ClassOccurrence {
  kind: 'class';
}

/** A `freePeriod` lies between two classes, as lunch does. A `bell` is a period of a user without courses. */
interface PeriodItem extends Period {
  kind: 'freePeriod' | 'bell';
}

export type AgendaItem = ClassItem | PeriodItem;

export interface DayAgenda extends DaySchedule {
  /** Sorted by start. */
  items: AgendaItem[];
}

function hasCourseOnDate(entries: readonly EffectiveEntry[], date: CalendarDate): boolean {
  return entries.some(
    ({ courseId, dateRanges }) => courseId !== null && dateRanges.some((range) => isDateInRange(date, range)),
  );
}

function listFreePeriodItems({ classes, freePeriods }: DaySchedule): PeriodItem[] {
  return freePeriods
    .filter(
      (period) =>
        classes.some(({ start }) => start < period.start) && classes.some(({ end }) => end > period.end),
    )
    .map((period) => ({ ...period, kind: 'freePeriod' }));
}

function listBellItems({ bellSchedule, classes, freePeriods }: DaySchedule): PeriodItem[] {
  // Without a class in any period, the user's period group is unknown, so every group is listed.
  const hasPeriodClass = classes.some(({ periodLabel }) => periodLabel !== null);
  const periods = hasPeriodClass ? freePeriods : (bellSchedule?.periods ?? []);
  return periods.map((period) => ({ ...period, kind: 'bell' }));
}

/** Returns the classes on `date` and the periods between them. A user without courses gets the school's bells. */
export function resolveDayAgenda(
  source: SchoolCalendarSource,
  entries: readonly EffectiveEntry[],
  date: CalendarDate,
): DayAgenda {
  const day = resolveDaySchedule(source, entries, date);
  const classItems = day.classes.map((occurrence): ClassItem => ({ ...occurrence, kind: 'class' }));
  const periodItems = hasCourseOnDate(entries, date) ? listFreePeriodItems(day) : listBellItems(day);
  return { ...day, items: [...classItems, ...periodItems].sort(compareTimeRanges) };
}
