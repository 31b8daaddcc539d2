import type { PasswordChangeInput } from '@bellpack/domain/api/auth';
import { and, eq, ne } from 'drizzle-orm';

import { runInTransaction, type UserContext } from '../../context';
import { emailCodes, sessions, users } from '../../db/schema/accounts';
import { assertPasswordUnchanged, confirmCurrentPassword } from './credentials';
import { hashPassword } from './passwords';

/** Also ends the user's other sessions and any pending reset code. */
export async function changePassword(
  context: UserContext,
  { currentPassword, newPassword }: PasswordChangeInput,
): Promise<void> {
  const user = await confirmCurrentPassword(context, currentPassword);
  const passwordHash = await hashPassword(newPassword);

  await runInTransaction(context, async (transaction) => {
    const { db, userId, sessionId } = transaction;
    await assertPasswordUnchanged(transaction, user);
    await db.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await db.delete(sessions).where(and(eq(sessions.userId, userId), ne(sessions.id, sessionId)));
    await db
      .delete(emailCodes)
      .where(and(eq(emailCodes.userId, userId), eq(emailCodes.purpose, 'password_reset')));
  });
}
