import { eq } from 'drizzle-orm';

import type { UserContext } from '../../context';
import { users } from '../../db/schema/accounts';
import { memberships } from '../../db/schema/memberships';
import { invalidateMemberViews } from '../memberships/invalidateMemberViews';

/** Call it in a transaction. */
export async function setDisplayName(context: UserContext, displayName: string): Promise<void> {
  const { db, userId } = context;
  const userMemberships = await db
    .select({ id: memberships.id })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  await invalidateMemberViews(
    context,
    userMemberships.map(({ id }) => id),
  );
  await db.update(users).set({ displayName }).where(eq(users.id, userId));
}
