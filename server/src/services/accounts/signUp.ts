import type { Credentials, NewSession } from '@bellpack/domain/api/auth';

import { type RequestContext, runInTransaction } from '../../context';
import { users } from '../../db/schema/accounts';
import { ApiError } from '../../http/apiError';
import { accountMessages } from '../../messages/accounts';
import { limitRequests } from '../rateLimits/rateLimits';
import { hashPassword } from './passwords';
import { createSession } from './sessions';

export async function signUp(context: RequestContext, { email, password }: Credentials): Promise<NewSession> {
  await limitRequests(context, [{ rule: 'signUpsByAddress', key: context.ipAddress }]);
  const passwordHash = await hashPassword(password);

  return runInTransaction(context, async (transaction) => {
    const [insertedUser] = await transaction.db
      .insert(users)
      .values({ email, passwordHash })
      .onConflictDoNothing()
      .returning({
        id: users.id,
        displayName: users.displayName,
        theme: users.theme,
        language: users.language,
      });
    if (!insertedUser) throw new ApiError('already_exists', accountMessages.emailTaken, 'email');

    const user = { ...insertedUser, email, isEmailVerified: false, disabledNotificationKinds: [] };
    return { token: await createSession(transaction, user.id), account: { user, memberships: [] } };
  });
}
