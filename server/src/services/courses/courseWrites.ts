import type { CourseInput } from '@bellpack/domain/api/courses';
import type { CourseMeeting } from '@bellpack/domain/models/course';
import { eq } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { assertVersion, requireRow } from '../../db/queries';
import { courses, courseTeachers, courseTerms } from '../../db/schema/courses';
import { rosterEntries } from '../../db/schema/roster';
import { terms } from '../../db/schema/schools';
import { courseMessages } from '../../messages/courses';
import { recordAuditLog, runAdminTransaction } from '../schools/adminTransaction';
import { assertSchoolRowsExist, getSchoolRow } from '../schools/schoolRows';
import { getCourse } from './courseQueries';
import { getCourseOptions } from './getCourseOptions';
import { assertMeetingsAreValid, saveMeetings } from './saveMeetings';

async function assertInputIsValid(
  context: SchoolContext,
  input: CourseInput,
  storedMeetings: CourseMeeting[],
): Promise<void> {
  await assertSchoolRowsExist(context, terms, input.termIds);
  await assertSchoolRowsExist(context, rosterEntries, input.teacherIds, eq(rosterEntries.role, 'teacher'));
  assertMeetingsAreValid(await getCourseOptions(context), input, storedMeetings);
}

async function saveRelations(
  context: SchoolContext,
  courseId: string,
  { meetings, termIds, teacherIds }: CourseInput,
): Promise<void> {
  const { db } = context;
  await saveMeetings(context, courseId, meetings);

  const termRows = termIds.map((termId) => ({ courseId, termId }));
  await db.delete(courseTerms).where(eq(courseTerms.courseId, courseId));
  if (termRows.length > 0) await db.insert(courseTerms).values(termRows).onConflictDoNothing();

  const teacherRows = teacherIds.map((rosterEntryId) => ({ courseId, rosterEntryId }));
  await db.delete(courseTeachers).where(eq(courseTeachers.courseId, courseId));
  if (teacherRows.length > 0) await db.insert(courseTeachers).values(teacherRows).onConflictDoNothing();
}

export function createCourse(context: SchoolContext, input: CourseInput): Promise<{ id: string }> {
  return runAdminTransaction(context, async (transaction) => {
    const { title, section, room, periodGroup } = input;
    await assertInputIsValid(transaction, input, []);
    const course = requireRow(
      await transaction.db
        .insert(courses)
        .values({ schoolId: transaction.schoolId, title, section, room, periodGroup })
        .returning({ id: courses.id }),
    );
    await saveRelations(transaction, course.id, input);
    await recordAuditLog(transaction, courseMessages.created(title));
    return course;
  });
}

export function updateCourse(
  context: SchoolContext,
  courseId: string,
  input: CourseInput & { version: number },
): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const { title, section, room, periodGroup, version } = input;
    const course = await getCourse(transaction, courseId);
    assertVersion(course, version);
    await assertInputIsValid(transaction, input, course.meetings);
    await transaction.db
      .update(courses)
      .set({ title, section, room, periodGroup, version: version + 1 })
      .where(eq(courses.id, courseId));
    await saveRelations(transaction, courseId, input);
    await recordAuditLog(transaction, courseMessages.updated(title));
  });
}

export function deleteCourse(context: SchoolContext, courseId: string): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const { title } = await getSchoolRow(transaction, courses, courseId);
    await transaction.db.delete(courses).where(eq(courses.id, courseId));
    await recordAuditLog(transaction, courseMessages.deleted(title));
  });
}
