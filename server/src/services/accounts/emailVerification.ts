import { eq } from 'drizzle-orm';

import { runInTransaction, type UserContext } from '../../context';
import { requireRow } from '../../db/queries';
import { users } from '../../db/schema/accounts';
import { limitRequests } from '../rateLimits/rateLimits';
import { matchEmailCode, redeemEmailCode } from './emailCodes';
import { enqueueEmailCode } from './sendEmailCode';

export async function getOwnEmail({ db, userId }: UserContext): Promise<string> {
  return requireRow(await db.select({ email: users.email }).from(users).where(eq(users.id, userId))).email;
}

export async function requestEmailVerification(context: UserContext): Promise<void> {
  const email = await getOwnEmail(context);
  await limitRequests(context, [{ rule: 'verificationMailByAccount', key: email }]);
  await enqueueEmailCode(context, email, 'email_verification');
}

export async function verifyEmail(context: UserContext, code: string): Promise<void> {
  const email = await getOwnEmail(context);
  const emailCode = await matchEmailCode(context, { email, purpose: 'email_verification', code });
  await runInTransaction(context, (transaction) => redeemEmailCode(transaction, emailCode));
}
