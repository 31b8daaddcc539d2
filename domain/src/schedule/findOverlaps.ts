import { addCalendarDays, type CalendarDate, listDatesInRange } from '../time/calendarDate';
import { doTimeRangesOverlap } from '../time/wallClockTime';
import type { EffectiveEntry } from './effectiveEntries';
import { type ClassOccurrence, listEntryOccurrences } from './resolveDaySchedule';
import { resolveSchoolDay, type SchoolCalendarSource } from './resolveSchoolDay';

/** Long enough to reach the next semester's courses, or the first weeks after a summer break. */
const SEARCH_DAY_COUNT = 200;

export interface EntryOverlap {
  date: CalendarDate;
  /** The other entry's occurrence. */
  occurrence: ClassOccurrence;
}

/**
 * Returns the first overlap, on or after `startsOn`, with each course or personal entry of `entries`.
 * `editedEntries` replace the items of `entries` that have the same ids.
 */
export function findOverlaps(
  source: SchoolCalendarSource,
  entries: readonly EffectiveEntry[],
  editedEntries: readonly EffectiveEntry[],
  startsOn: CalendarDate,
): EntryOverlap[] {
  const uneditedEntries = entries.filter((entry) => !editedEntries.some(({ id }) => id === entry.id));
  const overlapsById = new Map<string, EntryOverlap>();
  for (const date of listDatesInRange({ startsOn, endsOn: addCalendarDays(startsOn, SEARCH_DAY_COUNT) })) {
    const day = resolveSchoolDay(source, date);
    const editedOccurrences = editedEntries.flatMap((entry) => listEntryOccurrences(source, entry, day));
    if (editedOccurrences.length === 0) continue;

    const uneditedOccurrences = uneditedEntries.flatMap((entry) => listEntryOccurrences(source, entry, day));
    for (const occurrence of [...uneditedOccurrences, ...editedOccurrences]) {
      const id = occurrence.entry.courseId ?? occurrence.entry.id;
      const isOverlapping = editedOccurrences.some(
        (edited) => edited.entry !== occurrence.entry && doTimeRangesOverlap(edited, occurrence),
      );
      if (isOverlapping && !overlapsById.has(id)) overlapsById.set(id, { date, occurrence });
    }
  }
  return [...overlapsById.values()];
}
