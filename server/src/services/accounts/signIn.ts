import type { Credentials, NewSession } from '@bellpack/domain/api/auth';
import { eq } from 'drizzle-orm';

import { type RequestContext, runInTransaction, type ServiceContext } from '../../context';
import { users } from '../../db/schema/accounts';
import { ApiError } from '../../http/apiError';
import { accountMessages } from '../../messages/accounts';
import { limitFailures } from '../rateLimits/rateLimits';
import { getAccount } from '../sync/getAccount';
import { assertPasswordUnchanged, type UserRow } from './credentials';
import { verifyPassword } from './passwords';
import { createSession } from './sessions';

async function authenticateUser({ db }: ServiceContext, { email, password }: Credentials): Promise<UserRow> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  const isMatch = await verifyPassword(user?.passwordHash ?? null, password);
  if (!user || !isMatch) throw new ApiError('invalid_credentials', accountMessages.wrongCredentials);
  return user;
}

export async function signIn(context: RequestContext, credentials: Credentials): Promise<NewSession> {
  const user = await limitFailures(
    context,
    [
      { rule: 'signInFailuresByAccountAndIpAddress', key: `${credentials.email} ${context.ipAddress}` },
      { rule: 'signInFailuresByIpAddress', key: context.ipAddress },
    ],
    () => authenticateUser(context, credentials),
  );
  const token = await runInTransaction(context, async (transaction) => {
    await assertPasswordUnchanged(transaction, user);
    return createSession(transaction, user.id);
  });
  return { token, account: await getAccount(context, user.id) };
}
