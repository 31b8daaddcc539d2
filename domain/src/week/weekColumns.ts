import type { Club } from '../models/club';
import type { SchoolData } from '../models/syncData';
import { type ClubOccurrence, listClubOccurrences } from '../schedule/clubOccurrences';
import type { EffectiveEntry } from '../schedule/effectiveEntries';
import { resolveDaySchedule } from '../schedule/resolveDaySchedule';
import type { SchoolDay } from '../schedule/resolveSchoolDay';
import {
  addCalendarDays,
  type CalendarDate,
  type DateRange,
  getWeekStart,
  isDateInRange,
  isWeekend,
  listDatesInRange,
  type Weekday,
} from '../time/calendarDate';
import { compareTimeRanges } from '../time/wallClockTime';
import type { ClassItem } from '../today/dayAgenda';

interface ClubItem extends ClubOccurrence {
  kind: 'club';
}

export type WeekBlock = ClassItem | ClubItem;

export interface WeekColumn {
  date: CalendarDate;
  /** Null if `date` is outside the calendar window. */
  day: SchoolDay | null;
  /** Sorted by start. */
  blocks: WeekBlock[];
}

export interface WeekSource {
  schoolData: SchoolData;
  entries: readonly EffectiveEntry[];
  clubs: readonly Club[];
}

export function getWeekRange(date: CalendarDate, firstWeekday: Weekday): DateRange {
  const startsOn = getWeekStart(date, firstWeekday);
  return { startsOn, endsOn: addCalendarDays(startsOn, 6) };
}

function resolveColumn({ schoolData, entries, clubs }: WeekSource, date: CalendarDate): WeekColumn {
  if (!isDateInRange(date, schoolData.calendarWindow)) return { date, day: null, blocks: [] };

  const day = resolveDaySchedule(schoolData, entries, date);
  const classItems = day.classes.map((occurrence): ClassItem => ({ ...occurrence, kind: 'class' }));
  const clubItems = listClubOccurrences(clubs, day).map((occurrence): ClubItem => ({
    ...occurrence,
    kind: 'club',
  }));
  return { date, day, blocks: [...classItems, ...clubItems].sort(compareTimeRanges) };
}

/** Monday to Friday always have a column. A Saturday or Sunday has one only with a block or with school. */
export function listWeekColumns(source: WeekSource, dateRange: DateRange): WeekColumn[] {
  return listDatesInRange(dateRange)
    .map((date) => resolveColumn(source, date))
    .filter(({ date, day, blocks }) => !isWeekend(date) || day?.status === 'open' || blocks.length > 0);
}

/** Returns the week of `today`, or the following week if all of its columns are in the past. */
export function getInitialWeek(source: WeekSource, today: CalendarDate, firstWeekday: Weekday): DateRange {
  const currentWeek = getWeekRange(today, firstWeekday);
  const remainingColumns = listWeekColumns(source, { startsOn: today, endsOn: currentWeek.endsOn });
  return remainingColumns.length > 0 ? currentWeek : getWeekRange(addCalendarDays(today, 7), firstWeekday);
}
