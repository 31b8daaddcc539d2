import type { Course, CourseMeeting } from '../models/course';
import {
  type EntryColor,
  type EntryDays,
  type EntryFields,
  entryFieldsSchema,
  type ScheduleEntry,
} from '../models/scheduleEntry';
import type { Term } from '../models/school';
import { type DateRange, MAX_CALENDAR_DATE } from '../time/calendarDate';
import { selectColor } from './courseColors';
import { doDateRangeListsOverlap, listCourseDateRanges, UNBOUNDED_DATE_RANGE } from './courseDateRanges';
import type { PeriodReference } from './matchPeriods';

export const DEFAULT_ENTRY_REMINDERS = { remindStart: true, remindEnd: false, leadMinutes: 5 };

/** A course meeting with the user's override applied, or a personal entry. */
export interface EffectiveEntry extends EntryFields {
  /** The meeting's id, or the personal entry's id. */
  id: string;
  /** Null for a personal entry. */
  courseId: string | null;
  /** The period that the school assigned. Null for a personal entry. */
  schoolPeriod: PeriodReference | null;
  /** The days that the school assigned. Null for a personal entry. */
  schoolDays: EntryDays | null;
  dateRanges: DateRange[];
  isCustomized: boolean;
}

interface ColoredCourse {
  course: Course;
  dateRanges: DateRange[];
  color: EntryColor;
}

function getFirstTimestamp(dateRanges: readonly DateRange[]): number {
  return Math.min(Date.parse(MAX_CALENDAR_DATE), ...dateRanges.map(({ startsOn }) => Date.parse(startsOn)));
}

/**
 * Courses that run at the same time get different colors, as far as the palette allows. They are
 * assigned in order of first date, so a later semester's course can reuse the color of an ended one.
 */
function assignCourseColors(courses: readonly Course[], terms: readonly Term[]): ColoredCourse[] {
  const datedCourses = courses
    .map((course) => ({ course, dateRanges: listCourseDateRanges(course, terms) }))
    .sort((first, second) => getFirstTimestamp(first.dateRanges) - getFirstTimestamp(second.dateRanges));
  const coloredCourses: ColoredCourse[] = [];
  for (const { course, dateRanges } of datedCourses) {
    const usedColors = coloredCourses
      .filter((other) => doDateRangeListsOverlap(dateRanges, other.dateRanges))
      .map((other) => other.color);
    coloredCourses.push({ course, dateRanges, color: selectColor(course.id, usedColors) });
  }
  return coloredCourses;
}

function generateEntry({ course, dateRanges, color }: ColoredCourse, meeting: CourseMeeting): EffectiveEntry {
  const schoolPeriod = { periodLabel: meeting.periodLabel, periodGroup: course.periodGroup };
  const schoolDays: EntryDays =
    meeting.dayType === null ? { kind: 'everySchoolDay' } : { kind: 'dayTypes', dayTypes: [meeting.dayType] };
  return {
    id: meeting.id,
    courseId: course.id,
    schoolPeriod,
    schoolDays,
    dateRanges,
    isCustomized: false,
    title: course.title,
    room: course.room,
    teacherName: course.teacherNames.join(', '),
    color,
    days: schoolDays,
    timing: { kind: 'period', ...schoolPeriod, savedTimes: [] },
    ...DEFAULT_ENTRY_REMINDERS,
  };
}

export function createPersonalEntry(id: string, fields: EntryFields): EffectiveEntry {
  return {
    ...fields,
    id,
    courseId: null,
    schoolPeriod: null,
    schoolDays: null,
    dateRanges: [UNBOUNDED_DATE_RANGE],
    isCustomized: true,
  };
}

/** Returns one entry for each meeting of `courses` that the user has not deleted, then the personal entries. */
export function listEffectiveEntries(
  courses: readonly Course[],
  entries: readonly ScheduleEntry[],
  terms: readonly Term[],
): EffectiveEntry[] {
  const overridesByMeetingId = new Map(entries.map((entry) => [entry.meetingId, entry]));
  const generatedEntries = assignCourseColors(courses, terms).flatMap((coloredCourse) =>
    coloredCourse.course.meetings.flatMap((meeting) => {
      const generatedEntry = generateEntry(coloredCourse, meeting);
      const override = overridesByMeetingId.get(meeting.id);
      if (!override) return [generatedEntry];
      return override.deleted
        ? []
        : [{ ...generatedEntry, ...override.fields, isCustomized: override.isCustomized }];
    }),
  );
  const personalEntries = entries
    .filter((entry) => entry.meetingId === null)
    .map((entry) => createPersonalEntry(entry.id, entryFieldsSchema.parse(entry.fields)));
  return [...generatedEntries, ...personalEntries];
}

/** Returns the meetings of `courses` that the user has deleted, as they would be once restored. */
export function listDeletedEntries(
  courses: readonly Course[],
  entries: readonly ScheduleEntry[],
  terms: readonly Term[],
): EffectiveEntry[] {
  const overrides = entries.filter(({ deleted }) => deleted).map((entry) => ({ ...entry, deleted: false }));
  return listEffectiveEntries(courses, overrides, terms).filter((entry) =>
    overrides.some(({ id }) => id === entry.id),
  );
}
