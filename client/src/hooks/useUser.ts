import type { User } from '@bellpack/domain/models/user';

import { useSessionData } from '../providers/SessionDataProvider';

/** For signed-in screens. After a sign-out, it keeps returning the last user. */
export function useUser(): User {
  const { user } = useSessionData();
  if (!user) throw new Error('useUser was called before any account was loaded');
  return user;
}
