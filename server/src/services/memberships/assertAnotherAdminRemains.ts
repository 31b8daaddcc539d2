import { and, arrayContains, eq } from 'drizzle-orm';

import type { SchoolContext, ServiceContext } from '../../context';
import { memberships } from '../../db/schema/memberships';
import { schools } from '../../db/schema/schools';
import { ApiError } from '../../http/apiError';
import { membershipMessages } from '../../messages/memberships';

/** Call it in a transaction. It locks the school's row, so two admins cannot each count on the other remaining. */
export async function isLastAdmin(
  { db }: ServiceContext,
  schoolId: string,
  membershipId: string,
): Promise<boolean> {
  await db.select({ id: schools.id }).from(schools).where(eq(schools.id, schoolId)).for('no key update');
  const admins = await db
    .select({ id: memberships.id })
    .from(memberships)
    .where(and(eq(memberships.schoolId, schoolId), arrayContains(memberships.roles, ['admin'])));
  return admins.length === 1 && admins[0]?.id === membershipId;
}

/** Throws `invalid_state` if `membershipId` is the school's only admin. Call it in a transaction. */
export async function assertAnotherAdminRemains(context: SchoolContext, membershipId: string): Promise<void> {
  if (await isLastAdmin(context, context.schoolId, membershipId)) {
    throw new ApiError('invalid_state', membershipMessages.lastAdmin);
  }
}
