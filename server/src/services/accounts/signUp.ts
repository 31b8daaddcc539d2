import type { Credentials, NewSession } from '@bellpack/domain/api/auth';
import type { User } from '@bellpack/domain/models/user';
import { sql } from 'drizzle-orm';

import type { RequestContext } from '../../context';
import { ApiError } from '../../http/apiError';
import { accountMessages } from '../../messages/accounts';
import { limitRequests } from '../rateLimits/rateLimits';
import { hashPassword } from './passwords';
import { generateSession } from './sessions';

export async function signUp(context: RequestContext, { email, password }: Credentials): Promise<NewSession> {
  await limitRequests(context, [{ rule: 'signUpsByIpAddress', key: context.ipAddress }]);
  const passwordHash = await hashPassword(password);
  const { token, tokenHash, expiresAt } = generateSession(context.clock.getNow());

  // A whole school signs up within minutes, so this is one statement instead of a transaction of four.
  const { rows } = await context.db.execute<Pick<User, 'id' | 'displayName' | 'theme' | 'language'>>(sql`
    with new_user as (
      insert into users (email, password_hash) values (${email}, ${passwordHash})
      on conflict do nothing
      returning id, display_name as "displayName", theme, language
    ), new_session as (
      insert into sessions (user_id, token_hash, expires_at)
      select id, ${tokenHash}, ${expiresAt} from new_user
    )
    select * from new_user`);
  const [newUser] = rows;
  if (!newUser) throw new ApiError('already_exists', accountMessages.emailTaken, 'email');

  const user = { ...newUser, email, isEmailVerified: false, disabledNotificationKinds: [] };
  return { token, account: { user, memberships: [] } };
}
