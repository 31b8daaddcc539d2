import type { EnrollmentDates } from '@bellpack/domain/api/enrollments';
import type { CourseMeeting } from '@bellpack/domain/models/course';
import type { MeetingSlot } from '@bellpack/domain/schedule/courseProblems';
import { eq } from 'drizzle-orm';

import type { SchoolContext } from '../../../context';
import { isAnyOf } from '../../../db/queries';
import {
  courseMeetings,
  courses,
  courseTeachers,
  courseTerms,
  enrollments,
} from '../../../db/schema/courses';
import { importedCourses } from '../../../db/schema/imports';
import { listDistinct } from '../../../imports/collections';
import type { ImportedCourse, ImportedPerson, ImportedTerm } from '../../../imports/roster/importedRoster';
import { buildTextKey } from '../../../imports/values/matchKeys';

/** A course of the file, with the ids of its terms and people. */
export interface ListedCourse {
  externalId: string | null;
  title: string;
  section: string;
  room: string;
  periodGroup: string | null;
  termIds: string[];
  /** The text key of a term without dates, or empty. */
  undatedTermName: string;
  teacherIds: string[];
  meetings: MeetingSlot[];
  enrollmentsByStudentId: Map<string, EnrollmentDates>;
}

export interface StoredCourse extends ListedCourse {
  id: string;
  meetings: CourseMeeting[];
  isCreatedByImport: boolean;
}

export function buildListedCourse(
  { terms, teachers, enrollments: enrollmentsByStudent, ...fields }: ImportedCourse,
  rowsByPerson: ReadonlyMap<ImportedPerson, { id: string }>,
  termIdsByTerm: ReadonlyMap<ImportedTerm, string[]>,
): ListedCourse {
  const termIds = listDistinct(terms.flatMap((term) => termIdsByTerm.get(term) ?? []));
  const enrollmentsByStudentId = new Map<string, EnrollmentDates>();
  for (const [student, dates] of enrollmentsByStudent) {
    const row = rowsByPerson.get(student);
    if (row) enrollmentsByStudentId.set(row.id, dates);
  }
  return {
    ...fields,
    termIds,
    undatedTermName: termIds.length === 0 ? buildTextKey(terms[0]?.name ?? '') : '',
    teacherIds: listDistinct(teachers.flatMap((teacher) => rowsByPerson.get(teacher)?.id ?? [])),
    enrollmentsByStudentId,
  };
}

export async function loadStoredCourses({ db, schoolId }: SchoolContext): Promise<StoredCourse[]> {
  const rows = await db
    .select({ course: courses, undatedTermName: importedCourses.undatedTermName })
    .from(courses)
    .leftJoin(importedCourses, eq(importedCourses.courseId, courses.id))
    .where(eq(courses.schoolId, schoolId))
    .orderBy(courses.id);

  const coursesById = new Map<string, StoredCourse>();
  for (const { course, undatedTermName } of rows) {
    coursesById.set(course.id, {
      ...course,
      isCreatedByImport: undatedTermName !== null,
      undatedTermName: undatedTermName ?? '',
      termIds: [],
      teacherIds: [],
      meetings: [],
      enrollmentsByStudentId: new Map(),
    });
  }

  const courseIds = [...coursesById.keys()];
  for (const row of await db.select().from(courseTerms).where(isAnyOf(courseTerms.courseId, courseIds))) {
    coursesById.get(row.courseId)?.termIds.push(row.termId);
  }
  for (const row of await db
    .select()
    .from(courseTeachers)
    .where(isAnyOf(courseTeachers.courseId, courseIds))) {
    coursesById.get(row.courseId)?.teacherIds.push(row.rosterEntryId);
  }
  for (const row of await db
    .select()
    .from(courseMeetings)
    .where(isAnyOf(courseMeetings.courseId, courseIds))) {
    coursesById.get(row.courseId)?.meetings.push(row);
  }
  for (const row of await db.select().from(enrollments).where(isAnyOf(enrollments.courseId, courseIds))) {
    coursesById.get(row.courseId)?.enrollmentsByStudentId.set(row.rosterEntryId, row);
  }
  return [...coursesById.values()];
}
