import { and, eq, sql } from 'drizzle-orm';

import { type MemberContext, runInTransaction, type SchoolContext } from '../../context';
import { requireRow } from '../../db/queries';
import { clubMembers } from '../../db/schema/clubs';
import { eventReminders } from '../../db/schema/events';
import { memberships, parentLinks } from '../../db/schema/memberships';
import { scheduleEntries } from '../../db/schema/scheduleEntries';
import { unassignAdvisor } from '../clubs/clubAdvisors';
import { assertAnotherAdminRemains } from './assertAnotherAdminRemains';
import { invalidateMemberViews } from './invalidateMemberViews';

/** Club threads remain, because they are the school's record of a conversation with its staff. */
async function deleteMemberData(context: SchoolContext, membershipId: string): Promise<void> {
  const { db } = context;
  await db.delete(parentLinks).where(eq(parentLinks.parentMembershipId, membershipId));
  for (const table of [clubMembers, scheduleEntries, eventReminders]) {
    await db.delete(table).where(eq(table.membershipId, membershipId));
  }
  await unassignAdvisor(context, membershipId);
}

/**
 * Ends an active membership of the context's school. A `removed` member cannot rejoin by code.
 * Throws `invalid_state` for the last admin. Call it in a transaction.
 */
export async function endMembership(
  context: SchoolContext,
  membershipId: string,
  reason: 'left' | 'removed',
): Promise<void> {
  const { db, clock, schoolId } = context;
  await assertAnotherAdminRemains(context, membershipId);
  requireRow(
    await db
      .update(memberships)
      .set({
        status: 'left',
        roles: [],
        rosterEntryId: null,
        grade: null,
        studentNumber: null,
        isProfileComplete: false,
        removedAt: reason === 'removed' ? clock.getNow() : null,
        revision: sql`${memberships.revision} + 1`,
      })
      .where(
        and(
          eq(memberships.id, membershipId),
          eq(memberships.schoolId, schoolId),
          eq(memberships.status, 'active'),
        ),
      )
      .returning({ id: memberships.id }),
  );
  // This finds the views through the advisorships and parent links, so it precedes their deletion.
  await invalidateMemberViews(context, [membershipId]);
  await deleteMemberData(context, membershipId);
}

export function leaveSchool(context: MemberContext): Promise<void> {
  return runInTransaction(context, (transaction) => endMembership(transaction, context.membershipId, 'left'));
}
