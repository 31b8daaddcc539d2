import type {
  Enrollment,
  EnrollmentDates,
  EnrollmentInput,
  EnrollmentUpdate,
} from '@bellpack/domain/api/enrollments';
import type { Page, PageQuery } from '@bellpack/domain/api/paging';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { buildSearchCondition, fetchPage, requireRow } from '../../db/queries';
import { courses, enrollments } from '../../db/schema/courses';
import { rosterEntries } from '../../db/schema/roster';
import { ApiError } from '../../http/apiError';
import { commonMessages } from '../../messages/common';
import { courseMessages } from '../../messages/courses';
import { ROSTER_ORDER } from '../roster/rosterQueries';
import { recordAuditLog, runAdminTransaction } from '../schools/adminTransaction';
import { assertSchoolRowsExist, getSchoolRow } from '../schools/schoolRows';

interface EnrollmentKey {
  courseId: string;
  rosterEntryId: string;
}

function buildKeyCondition({ courseId, rosterEntryId }: EnrollmentKey): SQL | undefined {
  return and(eq(enrollments.courseId, courseId), eq(enrollments.rosterEntryId, rosterEntryId));
}

async function getEnrollment(
  { db, schoolId }: SchoolContext,
  key: EnrollmentKey,
): Promise<EnrollmentDates & { name: string; title: string }> {
  return requireRow(
    await db
      .select({
        startsOn: enrollments.startsOn,
        endsOn: enrollments.endsOn,
        name: rosterEntries.name,
        title: courses.title,
      })
      .from(enrollments)
      .innerJoin(courses, eq(courses.id, enrollments.courseId))
      .innerJoin(rosterEntries, eq(rosterEntries.id, enrollments.rosterEntryId))
      .where(and(eq(courses.schoolId, schoolId), buildKeyCondition(key))),
  );
}

export async function listEnrollments(
  context: SchoolContext,
  courseId: string,
  { search, offset }: PageQuery,
): Promise<Page<Enrollment>> {
  const course = await getSchoolRow(context, courses, courseId);
  const query = context.db
    .select({
      rosterEntryId: rosterEntries.id,
      name: rosterEntries.name,
      studentNumber: rosterEntries.studentNumber,
      grade: rosterEntries.grade,
      active: rosterEntries.active,
      startsOn: enrollments.startsOn,
      endsOn: enrollments.endsOn,
    })
    .from(enrollments)
    .innerJoin(rosterEntries, eq(rosterEntries.id, enrollments.rosterEntryId))
    .where(
      and(
        eq(enrollments.courseId, course.id),
        buildSearchCondition(search, [rosterEntries.name, rosterEntries.studentNumber]),
      ),
    )
    .orderBy(...ROSTER_ORDER);
  return fetchPage(query, offset);
}

export function addEnrollments(
  context: SchoolContext,
  courseId: string,
  { rosterEntryIds, startsOn, endsOn }: EnrollmentInput,
): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const { title } = await getSchoolRow(transaction, courses, courseId);
    await assertSchoolRowsExist(
      transaction,
      rosterEntries,
      rosterEntryIds,
      eq(rosterEntries.role, 'student'),
    );
    const { rowCount } = await transaction.db.execute(sql`
      insert into enrollments (course_id, roster_entry_id, starts_on, ends_on)
      select ${courseId}, unnest(${sql.param(rosterEntryIds)}::uuid[]), ${startsOn}, ${endsOn}
      on conflict do nothing`);
    if (rowCount) await recordAuditLog(transaction, courseMessages.enrolled(rowCount, title));
  });
}

export function updateEnrollment(
  context: SchoolContext,
  key: EnrollmentKey,
  { expectedDates, ...dates }: EnrollmentUpdate,
): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const { startsOn, endsOn, name, title } = await getEnrollment(transaction, key);
    if (startsOn !== expectedDates.startsOn || endsOn !== expectedDates.endsOn) {
      throw new ApiError('version_conflict', commonMessages.versionConflict);
    }
    await transaction.db.update(enrollments).set(dates).where(buildKeyCondition(key));
    await recordAuditLog(transaction, courseMessages.enrollmentUpdated(name, title));
  });
}

export function removeEnrollment(context: SchoolContext, key: EnrollmentKey): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const { name, title } = await getEnrollment(transaction, key);
    await transaction.db.delete(enrollments).where(buildKeyCondition(key));
    await recordAuditLog(transaction, courseMessages.enrollmentRemoved(name, title));
  });
}
