import type { UnreadClubThread } from '@bellpack/domain/models/club';
import { and, eq, isNull, lt, ne, or, type SQL, sql } from 'drizzle-orm';

import type { MemberContext } from '../../context';
import type { Database } from '../../db/database';
import { aggregateRows } from '../../db/preparedQueries';
import { clubs, clubThreads } from '../../db/schema/clubs';
import type { MemberColumns } from '../memberships/memberColumns';

/** Matches the clubs whose messages go to the member: as advisor, or as admin where there is no advisor. */
export function buildClubStaffCondition({
  schoolId,
  membershipId,
}: MemberContext | MemberColumns): SQL | undefined {
  const isAdmin = sql`(select 'admin' = any(roles) from memberships where id = ${membershipId})`;
  return and(
    eq(clubs.schoolId, schoolId),
    or(eq(clubs.advisorMembershipId, membershipId), and(isNull(clubs.advisorMembershipId), isAdmin)),
  );
}

export function buildUnreadClubThreadsSubquery(db: Database, member: MemberColumns): SQL<UnreadClubThread[]> {
  const { membershipId } = member;
  const columns = {
    threadId: clubThreads.id,
    clubId: clubThreads.clubId,
    messageCount: clubThreads.messageCount,
  };
  const ownThreads = db
    .select(columns)
    .from(clubThreads)
    .where(
      and(
        eq(clubThreads.membershipId, membershipId),
        lt(clubThreads.memberReadCount, clubThreads.messageCount),
      ),
    );
  const staffThreads = db
    .select(columns)
    .from(clubThreads)
    .innerJoin(clubs, eq(clubs.id, clubThreads.clubId))
    .where(
      and(
        buildClubStaffCondition(member),
        ne(clubThreads.membershipId, membershipId),
        lt(clubThreads.staffReadCount, clubThreads.messageCount),
      ),
    );
  return aggregateRows(ownThreads.unionAll(staffThreads).orderBy(clubThreads.id));
}
