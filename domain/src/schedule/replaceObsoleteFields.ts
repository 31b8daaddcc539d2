import type { BellSchedule } from '../models/bellSchedule';
import { addCalendarDays, type CalendarDate } from '../time/calendarDate';
import type { EffectiveEntry } from './effectiveEntries';
import { matchPeriods } from './matchPeriods';
import { resolveSchoolDay, type SchoolCalendarSource, type SchoolDay } from './resolveSchoolDay';
import { hasDayType } from './weekdayDayTypes';

/** Longer than any rotation. */
const SAMPLED_SCHOOL_DAY_COUNT = 20;
const FUTURE_DAY_OFFSETS = Array.from({ length: 60 }, (_, index) => index + 1);
/** Past dates complete the sample at the end of the school year. */
const SAMPLED_DAY_OFFSETS = [0, ...FUTURE_DAY_OFFSETS, ...FUTURE_DAY_OFFSETS.map((offset) => -offset)];

/** Reads the calendar, because a day type that an import replaced stays in `School.dayTypes`. */
function isAnyDayTypeInUse(source: SchoolCalendarSource, dayTypes: string[], date: CalendarDate): boolean {
  const isPlanned = source.calendarDays.some(
    (day) => day.date >= date && day.dayType !== null && dayTypes.includes(day.dayType),
  );
  if (isPlanned) return true;

  let schoolDayCount = 0;
  for (const offset of SAMPLED_DAY_OFFSETS) {
    const day = resolveSchoolDay(source, addCalendarDays(date, offset));
    if (day.dayType === null) continue;
    if (dayTypes.some((dayType) => hasDayType(day, dayType))) return true;
    schoolDayCount += 1;
    if (schoolDayCount === SAMPLED_SCHOOL_DAY_COUNT) break;
  }
  return false;
}

/** Returns true if none of `bellSchedules` has the entry's period. */
export function hasUnknownPeriod(
  { timing }: EffectiveEntry,
  bellSchedules: readonly BellSchedule[],
): boolean {
  return (
    timing.kind === 'period' &&
    bellSchedules.every(({ periods }) => matchPeriods(periods, timing).timeRanges.length === 0)
  );
}

/** Returns `entry` with the school's period if none of `bellSchedules` has its own. */
export function replaceUnknownPeriod(
  entry: EffectiveEntry,
  bellSchedules: readonly BellSchedule[],
): EffectiveEntry {
  if (!entry.schoolPeriod || !hasUnknownPeriod(entry, bellSchedules)) return entry;
  return { ...entry, timing: { kind: 'period', ...entry.schoolPeriod, savedTimes: [] } };
}

/** A bell schedule that already lacked the period at the edit, such as a half day, does not make it obsolete. */
function replaceObsoletePeriod(
  source: SchoolCalendarSource,
  entry: EffectiveEntry,
  { bellSchedule }: SchoolDay,
): EffectiveEntry {
  if (entry.timing.kind !== 'period' || !bellSchedule) return entry;
  const savedTimes = entry.timing.savedTimes.find(({ bellScheduleId }) => bellScheduleId === bellSchedule.id);
  const wasPeriodAbsent = savedTimes?.timeRanges.length === 0;
  return replaceUnknownPeriod(entry, wasPeriodAbsent ? source.bellSchedules : [bellSchedule]);
}

/**
 * Returns `entry` with the school's period or days in place of customized ones that the school no longer
 * uses on `day`. Those would hide a class that the user is still enrolled in.
 */
export function replaceObsoleteFields(
  source: SchoolCalendarSource,
  entry: EffectiveEntry,
  day: SchoolDay,
): EffectiveEntry {
  const { days, schoolDays } = entry;
  if (!entry.isCustomized || !schoolDays || day.status !== 'open') return entry;
  const hasObsoleteDays = days.kind === 'dayTypes' && !isAnyDayTypeInUse(source, days.dayTypes, day.date);
  return { ...replaceObsoletePeriod(source, entry, day), days: hasObsoleteDays ? schoolDays : days };
}
