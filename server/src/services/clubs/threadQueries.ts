import type { ClubThread, ClubThreadQuery, ClubThreadSummary } from '@bellpack/domain/api/clubMessages';
import type { Page } from '@bellpack/domain/api/paging';
import { canManageClub } from '@bellpack/domain/clubs/clubAccess';
import { and, desc, eq, or, type SQL, sql } from 'drizzle-orm';

import type { MemberContext, SchoolContext } from '../../context';
import { buildSearchCondition, fetchPage, requireRow } from '../../db/queries';
import { clubMessages, clubs, clubThreads } from '../../db/schema/clubs';
import { buildClubStaffCondition } from './unreadClubThreads';
import { memberProfiles } from './memberProfiles';

const threadColumns = {
  id: clubThreads.id,
  clubId: clubThreads.clubId,
  clubName: clubs.name,
  membershipId: clubThreads.membershipId,
  memberName: memberProfiles.name,
};

/** Returns the school's threads that match `query` and `condition`, newest first. */
export async function listSchoolThreads(
  { db, schoolId }: SchoolContext,
  { clubId, search, offset }: ClubThreadQuery,
  condition?: SQL,
): Promise<Page<ClubThreadSummary>> {
  const lastMessages = db
    .select()
    .from(clubMessages)
    .where(eq(clubMessages.threadId, clubThreads.id))
    .orderBy(desc(clubMessages.sequenceNumber))
    .limit(1)
    .as('last_messages');
  const { authorMembershipId, body, sentAt } = lastMessages;
  const query = db
    .select({
      ...threadColumns,
      clubCategory: clubs.category,
      lastMessage: { authorMembershipId, body, sentAt },
    })
    .from(clubThreads)
    .innerJoin(clubs, eq(clubs.id, clubThreads.clubId))
    .innerJoin(memberProfiles, eq(memberProfiles.id, clubThreads.membershipId))
    .innerJoinLateral(lastMessages, sql`true`)
    .where(
      and(
        eq(clubs.schoolId, schoolId),
        clubId ? eq(clubs.id, clubId) : undefined,
        buildSearchCondition(search, [clubs.name, memberProfiles.name]),
        condition,
      ),
    )
    .orderBy(desc(clubThreads.lastMessageAt), clubThreads.id);
  const { items, nextOffset } = await fetchPage(query, offset);
  return {
    items: items.map(({ lastMessage, ...thread }) => ({
      ...thread,
      lastMessage: { ...lastMessage, sentAt: lastMessage.sentAt.toISOString() },
    })),
    nextOffset,
  };
}

export function listInboxThreads(
  context: MemberContext,
  query: ClubThreadQuery,
): Promise<Page<ClubThreadSummary>> {
  const isInInbox = or(eq(clubThreads.membershipId, context.membershipId), buildClubStaffCondition(context));
  return listSchoolThreads(context, query, isInInbox);
}

/** Throws `not_found` unless the member started the thread, advises its club or is an admin. */
export async function getVisibleThread(
  { db, schoolId, membershipId, roles }: MemberContext,
  threadId: string,
): Promise<Omit<ClubThread, 'messages'>> {
  const threads = await db
    .select({
      ...threadColumns,
      advisorMembershipId: clubs.advisorMembershipId,
      isMemberActive: eq(memberProfiles.status, 'active').mapWith(Boolean),
      messageCount: clubThreads.messageCount,
    })
    .from(clubThreads)
    .innerJoin(clubs, eq(clubs.id, clubThreads.clubId))
    .innerJoin(memberProfiles, eq(memberProfiles.id, clubThreads.membershipId))
    .where(and(eq(clubThreads.id, threadId), eq(clubs.schoolId, schoolId)));
  return requireRow(
    threads.filter(
      (thread) => thread.membershipId === membershipId || canManageClub(thread, membershipId, roles),
    ),
  );
}

export async function getClubThread(context: MemberContext, threadId: string): Promise<ClubThread> {
  const thread = await getVisibleThread(context, threadId);
  const messages = await context.db
    .select({
      id: clubMessages.id,
      authorMembershipId: clubMessages.authorMembershipId,
      authorName: memberProfiles.name,
      body: clubMessages.body,
      sentAt: clubMessages.sentAt,
    })
    .from(clubMessages)
    .innerJoin(memberProfiles, eq(memberProfiles.id, clubMessages.authorMembershipId))
    .where(eq(clubMessages.threadId, threadId))
    .orderBy(desc(clubMessages.sequenceNumber));
  return {
    ...thread,
    messages: messages.map((message) => ({ ...message, sentAt: message.sentAt.toISOString() })),
  };
}
