import type { RecordSummary } from '@bellpack/domain/imports/importReport';

import { courseMeetings, courses, courseTeachers, courseTerms } from '../../../db/schema/courses';
import { importedCourses } from '../../../db/schema/imports';
import { hasSameMembers, listDistinct } from '../../../imports/collections';
import { buildMeetingKey } from '../../../imports/roster/importedRoster';
import { type ImportPlan, summarizeChanges, type WriteStep } from '../importPlan';
import { hasChangedFields, planDeletes, planInserts, planUpdates } from '../writeSteps';
import type { StoredCourse } from './courseRecords';

/** A listed course after the import, and before it if it existed. */
export interface CourseRevision {
  course: StoredCourse;
  stored: StoredCourse | undefined;
}

/** Returns the revision of a course that the file omits: the stored fields and no listed enrollments. */
export function buildUnlistedRevision(stored: StoredCourse): CourseRevision {
  return { stored, course: { ...stored, enrollmentsByStudentId: new Map() } };
}

function buildCourseRow({
  id,
  externalId,
  title,
  section,
  room,
  periodGroup,
}: StoredCourse): Partial<typeof courses.$inferSelect> {
  return { id, externalId, title, section, room, periodGroup };
}

function isCourseUpdated({ course, stored }: CourseRevision): boolean {
  if (!stored) return false;
  return (
    hasChangedFields(buildCourseRow(stored), buildCourseRow(course)) ||
    !hasSameMembers(stored.termIds, course.termIds) ||
    !hasSameMembers(stored.teacherIds, course.teacherIds) ||
    !hasSameMembers(stored.meetings.map(buildMeetingKey), course.meetings.map(buildMeetingKey))
  );
}

function summarizeCourse(
  { title, meetings, room, teacherIds }: StoredCourse,
  teacherNamesById: ReadonlyMap<string, string>,
): RecordSummary {
  const periods = listDistinct(meetings.map(({ periodLabel }) => periodLabel)).join(', ');
  const dayTypes = listDistinct(meetings.flatMap(({ dayType }) => dayType ?? [])).join(', ');
  const teachers = teacherIds.flatMap((id) => teacherNamesById.get(id) ?? []).join(', ');
  return {
    label: title,
    detail: [periods, dayTypes, teachers, room].filter((text) => text !== '').join(' · '),
  };
}

function planMeetingWrites(revisions: readonly CourseRevision[]): WriteStep[] {
  const rows = revisions.flatMap(({ course }) =>
    course.meetings.map((meeting) => ({ ...meeting, courseId: course.id })),
  );
  const keptIds = new Set(rows.map(({ id }) => id));
  const storedIds = new Set(revisions.flatMap(({ stored }) => stored?.meetings.map(({ id }) => id) ?? []));
  return [
    ...planDeletes(
      courseMeetings,
      [...storedIds].filter((id) => !keptIds.has(id)).map((id) => ({ id })),
    ),
    ...planUpdates(
      courseMeetings,
      ['id'],
      rows.filter(({ id }) => storedIds.has(id)),
    ),
    ...planInserts(
      courseMeetings,
      rows.filter(({ id }) => !storedIds.has(id)),
    ),
  ];
}

export function planCourses(
  schoolId: string,
  revisions: readonly CourseRevision[],
  removed: readonly StoredCourse[],
  teacherNamesById: ReadonlyMap<string, string>,
): ImportPlan {
  const changedRevisions = revisions.filter((revision) => !revision.stored || isCourseUpdated(revision));
  const created = changedRevisions.filter(({ stored }) => !stored).map(({ course }) => course);
  const updated = changedRevisions.filter(({ stored }) => stored).map(({ course }) => course);

  const updatedKeys = updated.map(({ id }) => ({ courseId: id }));
  const importedCourseRows = created.map(({ id, undatedTermName }) => ({ courseId: id, undatedTermName }));
  const termRows = changedRevisions.flatMap(({ course }) =>
    course.termIds.map((termId) => ({ courseId: course.id, termId })),
  );
  const teacherRows = changedRevisions.flatMap(({ course }) =>
    course.teacherIds.map((rosterEntryId) => ({ courseId: course.id, rosterEntryId })),
  );
  return {
    changes: summarizeChanges('courses', { created, updated, removed }, (course) =>
      summarizeCourse(course, teacherNamesById),
    ),
    steps: [
      ...planDeletes(
        courses,
        removed.map(({ id }) => ({ id })),
      ),
      ...planUpdates(courses, ['id'], updated.map(buildCourseRow)),
      ...planInserts(courses, created.map(buildCourseRow), { schoolId }),
      ...planInserts(importedCourses, importedCourseRows),
      ...planDeletes(courseTerms, updatedKeys),
      ...planInserts(courseTerms, termRows),
      ...planDeletes(courseTeachers, updatedKeys),
      ...planInserts(courseTeachers, teacherRows),
      ...planMeetingWrites(changedRevisions),
    ],
  };
}
