import { eq } from 'drizzle-orm';

import type { UserContext } from '../../context';
import { users } from '../../db/schema/accounts';
import { memberships } from '../../db/schema/memberships';
import { invalidateMemberViews } from '../memberships/invalidateMemberViews';
import { listMembershipIds } from '../memberships/listMembershipIds';

/** Call it in a transaction. */
export async function setDisplayName(context: UserContext, displayName: string): Promise<void> {
  const { db, userId } = context;
  await invalidateMemberViews(context, await listMembershipIds(context, eq(memberships.userId, userId)));
  await db.update(users).set({ displayName }).where(eq(users.id, userId));
}
