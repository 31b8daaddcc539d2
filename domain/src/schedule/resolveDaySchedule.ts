import type { Period } from '../models/bellSchedule';
import { type CalendarDate, getWeekday, isDateInRange } from '../time/calendarDate';
import { compareTimeRanges, type TimeRange } from '../time/wallClockTime';
import type { EffectiveEntry } from './effectiveEntries';
import { matchPeriods, type PeriodMatch, type PeriodReference } from './matchPeriods';
import { replaceObsoleteFields } from './replaceObsoleteFields';
import { resolveSchoolDay, type SchoolCalendarSource, type SchoolDay } from './resolveSchoolDay';
import { hasDayType } from './weekdayDayTypes';

export interface ClassOccurrence extends TimeRange {
  entry: EffectiveEntry;
  /** Null if the entry has a custom start and end. */
  periodLabel: string | null;
  isTimeConfirmed: boolean;
  /** The school's times for this class on this date if the entry's own times differ, otherwise null. */
  differingSchoolTimes: TimeRange[] | null;
}

export interface DaySchedule extends SchoolDay {
  /** Sorted by start. */
  classes: ClassOccurrence[];
  /** The user's periods without a class, such as lunch. Sorted by start. */
  freePeriods: Period[];
}

function isEntryScheduled(entry: EffectiveEntry, day: SchoolDay): boolean {
  // Only personal entries can occur while there is no school.
  if (day.status !== 'open' && entry.courseId !== null) return false;
  if (!entry.dateRanges.some((dateRange) => isDateInRange(day.date, dateRange))) return false;
  switch (entry.days.kind) {
    case 'everySchoolDay':
      return day.status === 'open';
    case 'dayTypes':
      return entry.days.dayTypes.some((dayType) => hasDayType(day, dayType));
    case 'weekdays':
      return entry.days.weekdays.includes(getWeekday(day.date));
  }
}

function matchDayPeriods(day: SchoolDay, reference: PeriodReference): PeriodMatch {
  return matchPeriods(day.bellSchedule?.periods ?? [], reference);
}

function resolveEntryTimes({ timing }: EffectiveEntry, day: SchoolDay): Omit<PeriodMatch, 'matchedGroup'> {
  if (timing.kind === 'custom') return { timeRanges: [timing], isTimeConfirmed: true };
  const match = matchDayPeriods(day, timing);
  const savedTimes = timing.savedTimes.find(({ bellScheduleId }) => bellScheduleId === day.bellSchedule?.id);
  // Saved times do not restore a period that the day's bell schedule no longer has.
  return savedTimes && savedTimes.timeRanges.length > 0 && match.timeRanges.length > 0
    ? { timeRanges: savedTimes.timeRanges, isTimeConfirmed: true }
    : match;
}

function serializeTimeRanges(timeRanges: TimeRange[]): string {
  return timeRanges.map(({ start, end }) => `${start}-${end}`).join();
}

function findDifferingSchoolTimes(
  entry: EffectiveEntry,
  day: SchoolDay,
  timeRanges: TimeRange[],
): TimeRange[] | null {
  if (!entry.isCustomized || !entry.schoolPeriod) return null;
  const schoolTimes = matchDayPeriods(day, entry.schoolPeriod).timeRanges;
  return serializeTimeRanges(schoolTimes) === serializeTimeRanges(timeRanges) ? null : schoolTimes;
}

/** Returns the occurrences of `savedEntry` on `day`: none, one, or several if its period label repeats. */
export function listEntryOccurrences(
  source: SchoolCalendarSource,
  savedEntry: EffectiveEntry,
  day: SchoolDay,
): ClassOccurrence[] {
  const entry = replaceObsoleteFields(source, savedEntry, day);
  if (!isEntryScheduled(entry, day)) return [];
  const { timeRanges, isTimeConfirmed } = resolveEntryTimes(entry, day);
  const periodLabel = entry.timing.kind === 'period' ? entry.timing.periodLabel : null;
  const differingSchoolTimes = findDifferingSchoolTimes(entry, day, timeRanges);
  return timeRanges.map(({ start, end }) => ({
    start,
    end,
    entry,
    periodLabel,
    isTimeConfirmed,
    differingSchoolTimes,
  }));
}

function listFreePeriods(day: SchoolDay, classes: ClassOccurrence[]): Period[] {
  const references = classes.flatMap(({ entry }) =>
    entry.timing.kind === 'period' ? entry.timing : (entry.schoolPeriod ?? []),
  );
  const usedGroups = references.map((reference) => matchDayPeriods(day, reference).matchedGroup);
  return (day.bellSchedule?.periods ?? []).filter(
    (period) =>
      (period.periodGroup === null || usedGroups.includes(period.periodGroup)) &&
      !references.some((reference) => reference.periodLabel === period.label) &&
      !classes.some((occurrence) => occurrence.start <= period.start && period.end <= occurrence.end),
  );
}

export function resolveDaySchedule(
  source: SchoolCalendarSource,
  entries: readonly EffectiveEntry[],
  date: CalendarDate,
): DaySchedule {
  const day = resolveSchoolDay(source, date);
  const classes = entries
    .flatMap((entry) => listEntryOccurrences(source, entry, day))
    .sort(compareTimeRanges);
  return { ...day, classes, freePeriods: listFreePeriods(day, classes) };
}
