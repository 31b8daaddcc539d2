import { findPromotionRefusal } from '@bellpack/domain/api/members';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { requireRow } from '../../db/queries';
import { memberships } from '../../db/schema/memberships';
import { ApiError } from '../../http/apiError';
import { memberMessages, promotionRefusalMessages } from '../../messages/members';
import { unassignAdvisor } from '../clubs/clubAdvisors';
import { assertAnotherAdminRemains } from '../memberships/assertAnotherAdminRemains';
import { endMembership } from '../memberships/endMembership';
import { releaseClaim } from '../roster/rosterAccess';
import { recordAuditLog, runAdminTransaction } from '../schools/adminTransaction';
import { getMember } from './memberQueries';

/** `roles` is an expression over the stored roles, because the member can join or leave concurrently. */
async function updateRoles({ db }: SchoolContext, membershipId: string, roles: SQL): Promise<void> {
  requireRow(
    await db
      .update(memberships)
      .set({ roles })
      .where(and(eq(memberships.id, membershipId), eq(memberships.status, 'active')))
      .returning({ id: memberships.id }),
  );
}

export function promoteMember(context: SchoolContext, membershipId: string): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const member = await getMember(transaction, membershipId);
    if (member.isRemoved) throw new ApiError('invalid_state', memberMessages.notActive);
    if (member.roles.includes('admin')) return;
    const refusal = findPromotionRefusal(member);
    if (refusal) throw new ApiError('invalid_state', promotionRefusalMessages[refusal]);
    await updateRoles(transaction, membershipId, sql`array_append(${memberships.roles}, 'admin')`);
    await recordAuditLog(transaction, memberMessages.promoted(member.name));
  });
}

/** A member with no other role leaves the school instead of gaining a role, and may rejoin by code. */
export function demoteMember(context: SchoolContext, membershipId: string): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const { name, roles, rosterEntry } = await getMember(transaction, membershipId);
    if (!roles.includes('admin')) return;
    await assertAnotherAdminRemains(transaction, membershipId);
    if (!roles.includes('teacher')) {
      await unassignAdvisor(transaction, membershipId);
      if (rosterEntry) await releaseClaim(transaction, { rosterEntryId: rosterEntry.id, membershipId });
    }
    if (roles.length === 1) await endMembership(transaction, membershipId, 'left');
    else await updateRoles(transaction, membershipId, sql`array_remove(${memberships.roles}, 'admin')`);
    await recordAuditLog(transaction, memberMessages.demoted(name));
  });
}

export async function removeMember(context: SchoolContext, membershipId: string): Promise<void> {
  if (membershipId === context.membershipId)
    throw new ApiError('invalid_state', memberMessages.cannotRemoveSelf);
  await runAdminTransaction(context, async (transaction) => {
    const { name, isRemoved } = await getMember(transaction, membershipId);
    if (isRemoved) return;
    await endMembership(transaction, membershipId, 'removed');
    await recordAuditLog(transaction, memberMessages.removed(name));
  });
}

export function allowRejoin(context: SchoolContext, membershipId: string): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const { name, isRemoved } = await getMember(transaction, membershipId);
    if (!isRemoved) return;
    await transaction.db.update(memberships).set({ removedAt: null }).where(eq(memberships.id, membershipId));
    await recordAuditLog(transaction, memberMessages.rejoinAllowed(name));
  });
}
