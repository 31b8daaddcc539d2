import type { SchoolSnapshot } from '../models/syncData';
import { type EffectiveEntry, listEffectiveEntries } from '../schedule/effectiveEntries';
import { type DaySchedule, resolveDaySchedule } from '../schedule/resolveDaySchedule';
import type { CalendarDate } from '../time/calendarDate';

export function listSnapshotEntries({ schoolData, personalData }: SchoolSnapshot): EffectiveEntry[] {
  return listEffectiveEntries(personalData.courses, personalData.entries, schoolData.terms);
}

export function resolveSnapshotDay(snapshot: SchoolSnapshot, date: CalendarDate): DaySchedule {
  return resolveDaySchedule(snapshot.schoolData, listSnapshotEntries(snapshot), date);
}

/** Returns one line for each class on `date`, such as "Biology 10:00-10:50". */
export function describeClasses(snapshot: SchoolSnapshot, date: CalendarDate): string[] {
  return resolveSnapshotDay(snapshot, date).classes.map(
    ({ entry, start, end }) => `${entry.title} ${start}-${end}`,
  );
}
