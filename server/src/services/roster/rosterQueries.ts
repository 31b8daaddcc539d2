import type { Page } from '@bellpack/domain/api/paging';
import type {
  MemberReference,
  RosterCourse,
  RosterEntryDetail,
  RosterEntrySummary,
  RosterFilter,
  RosterQuery,
} from '@bellpack/domain/api/roster';
import { and, eq, getTableColumns, inArray, isNotNull, isNull, not, type SQL, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { buildSearchCondition, fetchPage } from '../../db/queries';
import { users } from '../../db/schema/accounts';
import { courses, courseTeachers, enrollments } from '../../db/schema/courses';
import { memberships, parentLinks } from '../../db/schema/memberships';
import { rosterEntries } from '../../db/schema/roster';
import { buildNotEnrolledCondition, COURSE_ORDER, meetingsSubquery } from '../courses/courseQueries';
import { memberName } from '../members/memberQueries';
import { getSchoolRow } from '../schools/schoolRows';

export const ROSTER_ORDER = [sql`lower(${rosterEntries.name})`, rosterEntries.id];

const FILTER_CONDITIONS: Record<RosterFilter, SQL | undefined> = {
  active: eq(rosterEntries.active, true),
  unclaimed: and(rosterEntries.active, isNull(memberships.rosterEntryId)),
  withoutCourses: and(
    rosterEntries.active,
    sql`not exists (select from enrollments where roster_entry_id = roster_entries.id)`,
    sql`not exists (select from course_teachers where roster_entry_id = roster_entries.id)`,
  ),
  inactive: not(rosterEntries.active),
};

export function listRosterEntries(
  { db, schoolId }: SchoolContext,
  { role, filter, grade, excludedCourseId, search, offset }: RosterQuery,
): Promise<Page<RosterEntrySummary>> {
  const query = db
    .select({ ...getTableColumns(rosterEntries), isClaimed: isNotNull(memberships.id).mapWith(Boolean) })
    .from(rosterEntries)
    .leftJoin(memberships, eq(memberships.rosterEntryId, rosterEntries.id))
    .where(
      and(
        eq(rosterEntries.schoolId, schoolId),
        FILTER_CONDITIONS[filter],
        role === undefined ? undefined : eq(rosterEntries.role, role),
        grade === undefined ? undefined : eq(rosterEntries.grade, grade),
        excludedCourseId === undefined
          ? undefined
          : buildNotEnrolledCondition(excludedCourseId, rosterEntries.id),
        buildSearchCondition(search, [rosterEntries.name, rosterEntries.studentNumber, rosterEntries.email]),
      ),
    )
    .orderBy(...ROSTER_ORDER);
  return fetchPage(query, offset);
}

/** Unlike `listAttendedCourses`, also returns the courses of an inactive entry. */
function listEntryCourses(
  { db }: SchoolContext,
  entry: typeof rosterEntries.$inferSelect,
): Promise<RosterCourse[]> {
  const courseFields = {
    id: courses.id,
    title: courses.title,
    section: courses.section,
    meetings: meetingsSubquery,
  };
  if (entry.role === 'teacher') {
    return db
      .select({ ...courseFields, startsOn: sql<null>`null`, endsOn: sql<null>`null` })
      .from(courseTeachers)
      .innerJoin(courses, eq(courses.id, courseTeachers.courseId))
      .where(eq(courseTeachers.rosterEntryId, entry.id))
      .orderBy(...COURSE_ORDER);
  }
  return db
    .select({ ...courseFields, startsOn: enrollments.startsOn, endsOn: enrollments.endsOn })
    .from(enrollments)
    .innerJoin(courses, eq(courses.id, enrollments.courseId))
    .where(eq(enrollments.rosterEntryId, entry.id))
    .orderBy(...COURSE_ORDER);
}

function listMemberReferences({ db }: SchoolContext, condition: SQL): Promise<MemberReference[]> {
  return db
    .select({ id: memberships.id, name: memberName, email: users.email })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(condition)
    .orderBy(memberName, memberships.id);
}

export async function getRosterEntry(
  context: SchoolContext,
  rosterEntryId: string,
): Promise<RosterEntryDetail> {
  const entry = await getSchoolRow(context, rosterEntries, rosterEntryId);
  const [claimedBy = null] = await listMemberReferences(context, eq(memberships.rosterEntryId, entry.id));
  const parentIds = context.db
    .select({ id: parentLinks.parentMembershipId })
    .from(parentLinks)
    .where(eq(parentLinks.rosterEntryId, entry.id));
  return {
    ...entry,
    claimedBy,
    courses: await listEntryCourses(context, entry),
    linkedParents: await listMemberReferences(context, inArray(memberships.id, parentIds)),
  };
}
