import type { Role } from '@bellpack/domain/models/membership';
import { and, eq } from 'drizzle-orm';

import type { ServiceContext } from '../../context';
import { requireRow } from '../../db/queries';
import { memberships } from '../../db/schema/memberships';
import { ApiError } from '../../http/apiError';
import { membershipMessages } from '../../messages/memberships';

interface RoleGrant {
  userId: string;
  schoolId: string;
  role: Role;
}

async function addRoleToMembership(
  { db, clock }: ServiceContext,
  { userId, schoolId, role }: RoleGrant,
): Promise<boolean> {
  const membership = requireRow(
    await db
      .select()
      .from(memberships)
      .where(and(eq(memberships.userId, userId), eq(memberships.schoolId, schoolId)))
      .for('no key update'),
  );
  if (membership.removedAt) throw new ApiError('forbidden', membershipMessages.removedMember);
  if (membership.roles.includes(role)) return false;

  const roles = [...membership.roles, role];
  if (roles.includes('student') && roles.length > 1) {
    throw new ApiError('invalid_state', membershipMessages.studentRoleIsExclusive);
  }
  await db
    .update(memberships)
    .set({
      roles,
      status: 'active',
      joinedAt: membership.status === 'left' ? clock.getNow() : membership.joinedAt,
      revision: membership.revision + 1,
    })
    .where(eq(memberships.id, membership.id));
  return true;
}

/**
 * Creates, reactivates or extends the user's membership. Returns false if it already has the role.
 * Call it in a transaction.
 */
export async function grantRole(context: ServiceContext, grant: RoleGrant): Promise<boolean> {
  const { userId, schoolId, role } = grant;
  const insertedRows = await context.db
    .insert(memberships)
    .values({ userId, schoolId, roles: [role], joinedAt: context.clock.getNow() })
    .onConflictDoNothing()
    .returning({ id: memberships.id });
  if (insertedRows.length > 0) return true;
  return addRoleToMembership(context, grant);
}
