import { and, eq, isNull, ne, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../../context';
import { isAnyOf } from '../../../db/queries';
import { courses, courseTerms } from '../../../db/schema/courses';
import { importedCourses } from '../../../db/schema/imports';
import { groupByKey } from '../../../imports/collections';
import { loadSchoolSetup } from '../schoolSetup';
import { planInserts } from '../writeSteps';
import { findTermsByText } from './planTerms';

/** Limits to the new term `termId` the courses that were imported with its name before it had dates. */
export async function linkUndatedCourses(transaction: SchoolContext, termId: string): Promise<void> {
  const { db, schoolId } = transaction;
  const undatedCourses = await db
    .select({ courseId: courses.id, termName: importedCourses.undatedTermName })
    .from(importedCourses)
    .innerJoin(courses, eq(courses.id, importedCourses.courseId))
    .leftJoin(courseTerms, eq(courseTerms.courseId, courses.id))
    .where(
      and(
        eq(courses.schoolId, schoolId),
        ne(importedCourses.undatedTermName, ''),
        isNull(courseTerms.termId),
      ),
    );
  if (undatedCourses.length === 0) return;

  const setup = await loadSchoolSetup(transaction);
  const rows = [...groupByKey(undatedCourses, ({ termName }) => termName)].flatMap(
    ([termName, termCourses]) => {
      const termIds = new Set(findTermsByText(termName, setup).map(({ id }) => id));
      if (!termIds.has(termId)) return [];
      return termCourses.flatMap(({ courseId }) => [...termIds].map((id) => ({ courseId, termId: id })));
    },
  );
  for (const step of planInserts(courseTerms, rows)) await step.writeRows(transaction);
  const courseIds = rows.map(({ courseId }) => courseId);
  await db
    .update(courses)
    .set({ version: sql`${courses.version} + 1` })
    .where(isAnyOf(courses.id, courseIds));
}
