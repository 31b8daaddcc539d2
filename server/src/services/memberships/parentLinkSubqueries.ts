import type { LinkedStudent, PersonalData } from '@bellpack/domain/models/syncData';
import { and, arrayContains, eq, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { aggregateRows } from '../../db/preparedQueries';
import { users } from '../../db/schema/accounts';
import { memberships, parentLinks } from '../../db/schema/memberships';
import { rosterEntries } from '../../db/schema/roster';
import { buildAttendedCoursesSubquery } from '../courses/listAttendedCourses';
import type { MemberColumns } from './memberColumns';

export function buildLinkedStudentsSubquery(
  db: Database,
  { membershipId, roles }: MemberColumns,
): SQL<LinkedStudent[]> {
  const isParent = arrayContains(roles, ['parent']);
  return aggregateRows(
    db
      .select({
        rosterEntryId: rosterEntries.id,
        name: rosterEntries.name,
        grade: rosterEntries.grade,
        courses: buildAttendedCoursesSubquery(parentLinks.rosterEntryId),
      })
      .from(parentLinks)
      .innerJoin(rosterEntries, eq(rosterEntries.id, parentLinks.rosterEntryId))
      .where(and(isParent, eq(parentLinks.parentMembershipId, membershipId), rosterEntries.active))
      .orderBy(rosterEntries.name, rosterEntries.id),
  );
}

export function buildLinkedParentsSubquery(
  db: Database,
  { rosterEntryId }: MemberColumns,
): SQL<PersonalData['linkedParents']> {
  return aggregateRows(
    db
      .select({ membershipId: memberships.id, displayName: users.displayName })
      .from(parentLinks)
      .innerJoin(memberships, eq(memberships.id, parentLinks.parentMembershipId))
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(eq(parentLinks.rosterEntryId, rosterEntryId))
      .orderBy(users.displayName, memberships.id),
  );
}
