import { eq } from 'drizzle-orm';

import type { MemberContext } from '../../context';
import { memberships } from '../../db/schema/memberships';
import { ApiError } from '../../http/apiError';
import { commonMessages } from '../../messages/common';

/** Locks and returns the caller's membership. Throws `forbidden` if it ended after the request was authorized. */
export async function lockOwnMembership({
  db,
  membershipId,
}: MemberContext): Promise<typeof memberships.$inferSelect> {
  const [membership] = await db
    .select()
    .from(memberships)
    .where(eq(memberships.id, membershipId))
    .for('no key update');
  if (membership?.status !== 'active') throw new ApiError('forbidden', commonMessages.notMember);
  return membership;
}
