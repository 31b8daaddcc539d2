import { eq } from 'drizzle-orm';

import type { ServiceContext, UserContext } from '../../context';
import { requireRow } from '../../db/queries';
import { users } from '../../db/schema/accounts';
import { ApiError } from '../../http/apiError';
import { accountMessages } from '../../messages/accounts';
import { limitFailures } from '../rateLimits/rateLimits';
import { verifyPassword } from './passwords';

export type UserRow = typeof users.$inferSelect;

/** Returns the signed-in user. Throws `invalid_credentials` unless `currentPassword` is theirs. */
export function confirmCurrentPassword(context: UserContext, currentPassword: string): Promise<UserRow> {
  const { db, userId } = context;
  return limitFailures(context, [{ rule: 'passwordFailuresByAccount', key: userId }], async () => {
    const user = requireRow(await db.select().from(users).where(eq(users.id, userId)));
    if (!(await verifyPassword(user.passwordHash, currentPassword))) {
      throw new ApiError('invalid_credentials', accountMessages.wrongPassword, 'currentPassword');
    }
    return user;
  });
}

/**
 * Locks the user's row, and throws `invalid_credentials` if the password changed after `user` was read.
 * A password is verified outside the transaction, so a reset can commit in between.
 */
export async function assertPasswordUnchanged({ db }: ServiceContext, user: UserRow): Promise<void> {
  const [currentUser] = await db
    .select({ passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.id, user.id))
    .for('no key update');
  if (currentUser?.passwordHash !== user.passwordHash) {
    throw new ApiError('invalid_credentials', accountMessages.wrongCredentials);
  }
}
