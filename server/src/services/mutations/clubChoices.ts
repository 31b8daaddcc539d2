import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { MemberContext } from '../../context';
import { clubMembers, clubs, clubThreads } from '../../db/schema/clubs';
import { ApiError } from '../../http/apiError';
import { mutationMessages } from '../../messages/mutations';
import { buildClubStaffCondition } from '../clubs/unreadClubThreads';
import { listAdminMembershipIds } from '../memberships/listMembershipIds';
import { incrementMembershipRevisions } from '../schools/revisions';

function buildClubMemberCondition(membershipId: string, clubId: string): SQL | undefined {
  return and(eq(clubMembers.membershipId, membershipId), eq(clubMembers.clubId, clubId));
}

export async function setClubMembership(
  { db, schoolId, membershipId }: MemberContext,
  clubId: string,
  isMember: boolean,
): Promise<void> {
  if (!isMember) {
    await db.delete(clubMembers).where(buildClubMemberCondition(membershipId, clubId));
    return;
  }
  const clubCount = await db.$count(
    clubs,
    and(eq(clubs.id, clubId), eq(clubs.schoolId, schoolId), clubs.active),
  );
  if (clubCount === 0) throw new ApiError('not_found', mutationMessages.clubRemoved);
  await db.insert(clubMembers).values({ clubId, membershipId }).onConflictDoNothing();
}

export async function setClubReminder(
  { db, membershipId }: MemberContext,
  clubId: string,
  remind: boolean,
): Promise<void> {
  await db.update(clubMembers).set({ remind }).where(buildClubMemberCondition(membershipId, clubId));
}

export async function markClubThreadRead(
  context: MemberContext,
  threadId: string,
  messageCount: number,
): Promise<void> {
  const { db, membershipId, roles } = context;
  const buildReadCount = (column: PgColumn): SQL =>
    sql`greatest(${column}, least(${messageCount}, ${clubThreads.messageCount}))`;
  await db
    .update(clubThreads)
    .set({ memberReadCount: buildReadCount(clubThreads.memberReadCount) })
    .where(and(eq(clubThreads.id, threadId), eq(clubThreads.membershipId, membershipId)));

  const staffedClubIds = db.select({ id: clubs.id }).from(clubs).where(buildClubStaffCondition(context));
  const { rowCount } = await db
    .update(clubThreads)
    .set({ staffReadCount: buildReadCount(clubThreads.staffReadCount) })
    .where(and(eq(clubThreads.id, threadId), inArray(clubThreads.clubId, staffedClubIds)));
  // The admins share one read count for a club without an advisor.
  if (rowCount === 1 && roles.includes('admin')) {
    await incrementMembershipRevisions(context, await listAdminMembershipIds(context, context.schoolId));
  }
}
