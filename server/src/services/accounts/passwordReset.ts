import type { NewSession, PasswordResetInput } from '@bellpack/domain/api/auth';
import { eq } from 'drizzle-orm';

import { type RequestContext, runInTransaction, type ServiceContext } from '../../context';
import { sessions, users } from '../../db/schema/accounts';
import { limitFailures, limitRequests } from '../rateLimits/rateLimits';
import { getAccount } from '../sync/getAccount';
import { matchEmailCode, redeemEmailCode } from './emailCodes';
import { hashPassword } from './passwords';
import { enqueueEmailCode } from './sendEmailCode';
import { createSession } from './sessions';

export async function requestPasswordReset(context: RequestContext, email: string): Promise<void> {
  await limitRequests(context, [
    { rule: 'resetMailByTarget', key: email },
    { rule: 'resetMailByIpAddress', key: context.ipAddress },
  ]);
  await enqueueEmailCode(context, email, 'password_reset');
}

/** Sets or clears the user's password and ends all their sessions. Call it in a transaction. */
export async function replaceCredentials(
  { db }: ServiceContext,
  userId: string,
  passwordHash: string | null,
): Promise<void> {
  await db.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await db.delete(sessions).where(eq(sessions.userId, userId));
}

export async function resetPassword(
  context: RequestContext,
  { email, code, newPassword }: PasswordResetInput,
): Promise<NewSession> {
  const emailCode = await limitFailures(
    context,
    [{ rule: 'resetFailuresByIpAddress', key: context.ipAddress }],
    () => matchEmailCode(context, { email, purpose: 'password_reset', code }),
  );
  const { userId } = emailCode;
  const passwordHash = await hashPassword(newPassword);

  const token = await runInTransaction(context, async (transaction) => {
    await redeemEmailCode(transaction, emailCode);
    await replaceCredentials(transaction, userId, passwordHash);
    return createSession(transaction, userId);
  });
  return { token, account: await getAccount(context, userId) };
}
