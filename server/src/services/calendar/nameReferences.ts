// Courses and schedule entries refer to periods, period groups and day types by name.
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import type { SchoolContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { courseMeetings, courses } from '../../db/schema/courses';
import { memberships } from '../../db/schema/memberships';
import { scheduleEntries } from '../../db/schema/scheduleEntries';

/** Also increments each affected course's version, so that an open course form cannot restore `oldName`. */
export async function renameInCourseMeetings(
  { db, schoolId }: SchoolContext,
  column: 'periodLabel' | 'dayType',
  oldName: string,
  newName: string,
): Promise<void> {
  const schoolCourseIds = db.select({ id: courses.id }).from(courses).where(eq(courses.schoolId, schoolId));
  const meetings = await db
    .update(courseMeetings)
    .set({ [column]: newName })
    .where(and(inArray(courseMeetings.courseId, schoolCourseIds), eq(courseMeetings[column], oldName)))
    .returning({ courseId: courseMeetings.courseId });
  const courseIds = meetings.map(({ courseId }) => courseId);
  await db
    .update(courses)
    .set({ version: sql`${courses.version} + 1` })
    .where(isAnyOf(courses.id, courseIds));
}

/** Updates the entries of the school's members that match all of `conditions`. */
export async function updateScheduleEntries(
  { db, schoolId }: SchoolContext,
  values: PgUpdateSetSource<typeof scheduleEntries>,
  ...conditions: SQL[]
): Promise<void> {
  // A mutation locks its membership, so it commits either before this update or after this transaction.
  const members = await db
    .select({ id: memberships.id })
    .from(memberships)
    .where(eq(memberships.schoolId, schoolId))
    .orderBy(memberships.id)
    .for('share');
  const membershipIds = members.map(({ id }) => id);
  await db
    .update(scheduleEntries)
    .set(values)
    .where(and(isAnyOf(scheduleEntries.membershipId, membershipIds), ...conditions));
}
