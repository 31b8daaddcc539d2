import type { Credentials, NewSession } from '@bellpack/domain/api/auth';
import { sql } from 'drizzle-orm';

import type { RequestContext } from '../../context';
import { definePreparedQuery } from '../../db/preparedQueries';
import { users } from '../../db/schema/accounts';
import { ApiError } from '../../http/apiError';
import { accountMessages } from '../../messages/accounts';
import { limitRequests } from '../rateLimits/rateLimits';
import { hashPassword } from './passwords';
import { generateSession } from './sessions';

// A whole school signs up within minutes, so this is one prepared statement instead of a transaction of four.
const getSignUpQuery = definePreparedQuery((db) => {
  const newUser = db.$with('new_user').as(
    db
      .insert(users)
      .values({ email: sql.placeholder('email'), passwordHash: sql.placeholder('passwordHash') })
      .onConflictDoNothing()
      .returning({
        id: users.id,
        displayName: users.displayName,
        theme: users.theme,
        language: users.language,
      }),
  );
  const newSession = db.$with('new_session', {}).as(sql`
    insert into sessions (user_id, token_hash, expires_at)
    select id, ${sql.placeholder('tokenHash')}, ${sql.placeholder('expiresAt')} from new_user`);
  return db.with(newUser, newSession).select().from(newUser).prepare('sign_up');
});

export async function signUp(context: RequestContext, { email, password }: Credentials): Promise<NewSession> {
  await limitRequests(context, [{ rule: 'signUpsByIpAddress', key: context.ipAddress }]);
  const passwordHash = await hashPassword(password);
  const { token, tokenHash, expiresAt } = generateSession(context.clock.getNow());

  const [newUser] = await getSignUpQuery(context.db).execute({ email, passwordHash, tokenHash, expiresAt });
  if (!newUser) throw new ApiError('already_exists', accountMessages.emailTaken, 'email');

  const user = { ...newUser, email, isEmailVerified: false, disabledNotificationKinds: [] };
  return { token, account: { user, memberships: [] } };
}
