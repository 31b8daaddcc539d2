import type { UnreadClubThread } from '@bellpack/domain/models/club';
import { and, eq, isNull, lt, ne, or, type SQL } from 'drizzle-orm';

import type { MemberContext } from '../../context';
import { clubs, clubThreads } from '../../db/schema/clubs';

/** Matches the clubs whose messages go to the member: as advisor, or as admin where there is no advisor. */
export function buildClubStaffCondition({ schoolId, membershipId, roles }: MemberContext): SQL | undefined {
  return and(
    eq(clubs.schoolId, schoolId),
    or(
      eq(clubs.advisorMembershipId, membershipId),
      roles.includes('admin') ? isNull(clubs.advisorMembershipId) : undefined,
    ),
  );
}

export async function listUnreadClubThreads(context: MemberContext): Promise<UnreadClubThread[]> {
  const { db, membershipId } = context;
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
        buildClubStaffCondition(context),
        ne(clubThreads.membershipId, membershipId),
        lt(clubThreads.staffReadCount, clubThreads.messageCount),
      ),
    );
  return ownThreads.unionAll(staffThreads);
}
