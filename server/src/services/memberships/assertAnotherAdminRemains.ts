import { eq } from 'drizzle-orm';

import type { SchoolContext, ServiceContext } from '../../context';
import { schools } from '../../db/schema/schools';
import { ApiError } from '../../http/apiError';
import { membershipMessages } from '../../messages/memberships';
import { listAdminMembershipIds } from './listMembershipIds';

/** Call it in a transaction. It locks the school's row, so concurrent removals of admins are checked one at a time. */
export async function isLastAdmin(
  context: ServiceContext,
  schoolId: string,
  membershipId: string,
): Promise<boolean> {
  await context.db
    .select({ id: schools.id })
    .from(schools)
    .where(eq(schools.id, schoolId))
    .for('no key update');
  const adminIds = await listAdminMembershipIds(context, schoolId);
  return adminIds.length === 1 && adminIds[0] === membershipId;
}

/** Throws `invalid_state` if `membershipId` is the school's only admin. Call it in a transaction. */
export async function assertAnotherAdminRemains(context: SchoolContext, membershipId: string): Promise<void> {
  if (await isLastAdmin(context, context.schoolId, membershipId)) {
    throw new ApiError('invalid_state', membershipMessages.lastAdmin);
  }
}
