import type { AdminCourse, CourseQuery } from '@bellpack/domain/api/courses';
import type { Page } from '@bellpack/domain/api/paging';
import type { CourseMeeting } from '@bellpack/domain/models/course';
import { findCourseProblem } from '@bellpack/domain/schedule/courseProblems';
import { and, type Column, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { buildSearchCondition, fetchPage, isAnyOf, requireRow } from '../../db/queries';
import { courses } from '../../db/schema/courses';
import { getCourseOptions } from './getCourseOptions';
import { listProblemCourseIds } from './listProblemGroups';

export const COURSE_ORDER = [sql`lower(${courses.title})`, courses.section, courses.id];

// These subqueries are correlated with a row of `courses`.

export const meetingsSubquery = sql<CourseMeeting[]>`array(
  select json_build_object('id', id, 'dayType', day_type, 'periodLabel', period_label)
  from course_meetings where course_id = courses.id order by day_type, period_label)`;

const termsSubquery = sql<AdminCourse['terms']>`array(
  select json_build_object('id', terms.id, 'name', name)
  from course_terms join terms on terms.id = term_id where course_id = courses.id order by starts_on, name)`;

const teachersSubquery = sql<AdminCourse['teachers']>`array(
  select json_build_object('id', roster_entries.id, 'name', name, 'active', active)
  from course_teachers join roster_entries on roster_entries.id = roster_entry_id
  where course_id = courses.id order by name)`;

const teacherNamesSubquery = sql`(
  select string_agg(name, ' ')
  from course_teachers join roster_entries on roster_entries.id = roster_entry_id where course_id = courses.id)`;

const enrollmentCountSubquery = sql<number>`(select count(*)::int from enrollments where course_id = courses.id)`;

/** Each parameter is an id, or a column of the outer query. */
export function buildNotEnrolledCondition(courseId: Column | string, rosterEntryId: Column | string): SQL {
  return sql`not exists (select from enrollments where course_id = ${courseId} and roster_entry_id = ${rosterEntryId})`;
}

async function loadCourses(context: SchoolContext, courseIds: string[]): Promise<AdminCourse[]> {
  const options = await getCourseOptions(context);
  const rows = await context.db
    .select({
      ...getTableColumns(courses),
      meetings: meetingsSubquery,
      terms: termsSubquery,
      teachers: teachersSubquery,
      enrollmentCount: enrollmentCountSubquery,
    })
    .from(courses)
    .where(and(eq(courses.schoolId, context.schoolId), isAnyOf(courses.id, courseIds)))
    .orderBy(...COURSE_ORDER);
  return rows.map((row) => ({ ...row, problem: findCourseProblem(options, row) }));
}

export async function getCourse(context: SchoolContext, courseId: string): Promise<AdminCourse> {
  return requireRow(await loadCourses(context, [courseId]));
}

export async function listCourses(
  context: SchoolContext,
  { search, offset, problemKind, problemLabel, excludedStudentId }: CourseQuery,
): Promise<Page<AdminCourse>> {
  const problemCourseIds =
    problemKind && (await listProblemCourseIds(context, { kind: problemKind, label: problemLabel }));
  // The page's ids are selected first, because PostgreSQL also evaluates subqueries for the rows that OFFSET skips.
  const idQuery = context.db
    .select({ id: courses.id })
    .from(courses)
    .where(
      and(
        eq(courses.schoolId, context.schoolId),
        problemCourseIds && isAnyOf(courses.id, problemCourseIds),
        excludedStudentId === undefined
          ? undefined
          : buildNotEnrolledCondition(courses.id, excludedStudentId),
        buildSearchCondition(search, [courses.title, courses.section, courses.room, teacherNamesSubquery]),
      ),
    )
    .orderBy(...COURSE_ORDER);
  const { items, nextOffset } = await fetchPage(idQuery, offset);
  const courseIds = items.map(({ id }) => id);
  return { items: await loadCourses(context, courseIds), nextOffset };
}
