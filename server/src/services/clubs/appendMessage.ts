import { isClubStaff } from '@bellpack/domain/clubs/clubAccess';
import { and, eq, or, sql } from 'drizzle-orm';

import type { MemberContext } from '../../context';
import { requireRow } from '../../db/queries';
import { clubMessages, clubs, clubThreads } from '../../db/schema/clubs';
import { memberships } from '../../db/schema/memberships';
import { enqueueJob } from '../../jobs/enqueueJob';
import { incrementMembershipRevisions } from '../schools/revisions';
import { buildStaffMembershipCondition } from './clubAdvisors';

/** Identifies a thread, which need not exist yet. */
export interface ThreadKey {
  clubId: string;
  membershipId: string;
}

/** Returns the ids of the thread's member and the club's staff. Locking them in id order prevents deadlocks. */
async function lockParticipants(
  { db, schoolId }: MemberContext,
  threadMembershipId: string,
  advisorMembershipId: string | null,
): Promise<string[]> {
  const isStaff = buildStaffMembershipCondition(advisorMembershipId);
  const rows = await db
    .select({ id: memberships.id })
    .from(memberships)
    .where(and(eq(memberships.schoolId, schoolId), or(eq(memberships.id, threadMembershipId), isStaff)))
    .orderBy(memberships.id)
    .for('no key update');
  return rows.map(({ id }) => id);
}

/** Creates the thread if it does not exist. */
async function incrementMessageCount(
  { db, clock }: MemberContext,
  { clubId, membershipId }: ThreadKey,
): Promise<{ id: string; messageCount: number }> {
  const lastMessageAt = clock.getNow();
  const rows = await db
    .insert(clubThreads)
    .values({ clubId, membershipId, messageCount: 1, memberReadCount: 0, staffReadCount: 0, lastMessageAt })
    .onConflictDoUpdate({
      target: [clubThreads.clubId, clubThreads.membershipId],
      set: { messageCount: sql`${clubThreads.messageCount} + 1`, lastMessageAt },
    })
    .returning({ id: clubThreads.id, messageCount: clubThreads.messageCount });
  return requireRow(rows);
}

/** Adds the member's message to a thread and notifies the other side. Call it in a transaction. */
export async function appendMessage(
  context: MemberContext,
  threadKey: ThreadKey,
  body: string,
): Promise<void> {
  const { db, clock, membershipId, roles } = context;
  // This lock blocks a concurrent deletion of the club.
  const club = requireRow(
    await db.select().from(clubs).where(eq(clubs.id, threadKey.clubId)).for('key share'),
  );
  // Memberships are locked before the thread, in the same order as in `saveSchoolMutation`.
  const participantIds = await lockParticipants(context, threadKey.membershipId, club.advisorMembershipId);
  await incrementMembershipRevisions(context, participantIds);
  const { id: threadId, messageCount } = await incrementMessageCount(context, threadKey);

  // An admin who writes in an advisor's thread is on neither side, so both see the message as unread.
  if (membershipId === threadKey.membershipId) {
    await db.update(clubThreads).set({ memberReadCount: messageCount }).where(eq(clubThreads.id, threadId));
  } else if (isClubStaff(club, membershipId, roles)) {
    await db.update(clubThreads).set({ staffReadCount: messageCount }).where(eq(clubThreads.id, threadId));
  }

  const messages = await db
    .insert(clubMessages)
    .values({
      threadId,
      sequenceNumber: messageCount,
      authorMembershipId: membershipId,
      body,
      sentAt: clock.getNow(),
    })
    .returning({ id: clubMessages.id });
  await enqueueJob(context, 'sendClubMessagePush', { messageId: requireRow(messages).id });
}
