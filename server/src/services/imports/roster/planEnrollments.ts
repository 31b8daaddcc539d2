import { enrollments } from '../../../db/schema/courses';
import { type ImportPlan, summarizeChanges } from '../importPlan';
import { planDeletes, planInserts, planUpdates } from '../writeSteps';
import type { StoredCourse } from './courseRecords';
import { buildUnlistedRevision, type CourseRevision } from './planCourses';

type EnrollmentRow = typeof enrollments.$inferSelect;
type EnrollmentKey = Pick<EnrollmentRow, 'courseId' | 'rosterEntryId'>;

/**
 * Replaces the enrollments of the students in `studentNamesById`, in the listed courses and in
 * `unlistedCourses`, which are the other courses of the file's terms.
 */
export function planEnrollments(
  revisions: readonly CourseRevision[],
  unlistedCourses: readonly StoredCourse[],
  studentNamesById: ReadonlyMap<string, string>,
  hasDates: boolean,
): ImportPlan {
  const allRevisions = [...revisions, ...unlistedCourses.map(buildUnlistedRevision)];
  const created: EnrollmentRow[] = [];
  const updated: EnrollmentRow[] = [];
  const removed: EnrollmentKey[] = [];

  for (const { course, stored } of allRevisions) {
    for (const [rosterEntryId, { startsOn, endsOn }] of course.enrollmentsByStudentId) {
      const existing = stored?.enrollmentsByStudentId.get(rosterEntryId);
      const row = { courseId: course.id, rosterEntryId, startsOn, endsOn };
      if (!existing) created.push(row);
      else if (hasDates && (existing.startsOn !== startsOn || existing.endsOn !== endsOn)) updated.push(row);
    }
    for (const rosterEntryId of stored?.enrollmentsByStudentId.keys() ?? []) {
      const isRemoved =
        studentNamesById.has(rosterEntryId) && !course.enrollmentsByStudentId.has(rosterEntryId);
      if (isRemoved) removed.push({ courseId: course.id, rosterEntryId });
    }
  }

  const titlesById = new Map(allRevisions.map(({ course }) => [course.id, course.title]));
  return {
    changes: summarizeChanges<EnrollmentKey>('enrollments', { created, updated, removed }, (row) => ({
      label: studentNamesById.get(row.rosterEntryId) ?? '',
      detail: titlesById.get(row.courseId),
    })),
    steps: [
      ...planDeletes(enrollments, removed),
      ...planUpdates(enrollments, ['courseId', 'rosterEntryId'], updated),
      ...planInserts(enrollments, created),
    ],
  };
}
