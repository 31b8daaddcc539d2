import { listDistinct } from '../../../imports/collections';
import type { RosterDelta } from '../../../imports/roster/importedRoster';
import type { StoredCourse } from './courseRecords';
import { buildUnlistedRevision, type CourseRevision } from './planCourses';
import type { PersonRow } from './planPeople';

/** Returns a revision of every course, with the stored teachers and students that `delta` does not delete. */
export function applyDelta(
  delta: RosterDelta,
  listedRevisions: readonly CourseRevision[],
  unlistedCourses: readonly StoredCourse[],
  storedPeople: readonly PersonRow[],
): CourseRevision[] {
  const externalIdsById = new Map(storedPeople.map(({ id, externalId }) => [id, externalId]));
  return [...listedRevisions, ...unlistedCourses.map(buildUnlistedRevision)].map(({ course, stored }) => {
    if (!stored) return { course, stored };
    const isKept = (personId: string): boolean =>
      !delta.isEnrollmentDeleted(course.externalId, externalIdsById.get(personId) ?? null);
    const keptEnrollments = [...stored.enrollmentsByStudentId].filter(([studentId]) => isKept(studentId));
    return {
      stored,
      course: {
        ...course,
        teacherIds: listDistinct([...stored.teacherIds, ...course.teacherIds]).filter(isKept),
        enrollmentsByStudentId: new Map([...keptEnrollments, ...course.enrollmentsByStudentId]),
      },
    };
  });
}
