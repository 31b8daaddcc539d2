import { and, eq } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { courses, courseTeachers, enrollments } from '../../db/schema/courses';
import { rosterEntries } from '../../db/schema/roster';
import { getOrInsert } from '../../imports/collections';

interface ExportedPerson extends Pick<
  typeof rosterEntries.$inferSelect,
  'role' | 'name' | 'studentNumber' | 'grade'
> {
  courses: string[];
}

/** Returns the active students and teachers, each with the titles of the courses that they attend or teach. */
export async function exportRoster({ db, schoolId }: SchoolContext): Promise<ExportedPerson[]> {
  const titlesByEntryId = new Map<string, string[]>();
  for (const table of [enrollments, courseTeachers]) {
    const rows = await db
      .select({ rosterEntryId: table.rosterEntryId, title: courses.title })
      .from(table)
      .innerJoin(courses, eq(courses.id, table.courseId))
      .where(eq(courses.schoolId, schoolId))
      .orderBy(courses.title);
    for (const { rosterEntryId, title } of rows) {
      getOrInsert(titlesByEntryId, rosterEntryId, () => []).push(title);
    }
  }

  const entries = await db
    .select()
    .from(rosterEntries)
    .where(and(eq(rosterEntries.schoolId, schoolId), eq(rosterEntries.active, true)))
    .orderBy(rosterEntries.role, rosterEntries.name, rosterEntries.studentNumber);
  return entries.map(({ id, role, name, studentNumber, grade }) => ({
    role,
    name,
    studentNumber,
    grade,
    courses: titlesByEntryId.get(id) ?? [],
  }));
}
