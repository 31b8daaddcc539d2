import { differenceInDays } from 'date-fns/differenceInDays';
import { and, eq, sql } from 'drizzle-orm';

import type { MemberContext, ServiceContext } from '../../context';
import { sessions } from '../../db/schema/accounts';
import { memberships } from '../../db/schema/memberships';
import { schools } from '../../db/schema/schools';
import { hashSecret } from '../codes/secrets';
import { getSessionExpiration } from './sessions';

export interface SessionRecord {
  sessionId: string;
  userId: string;
  /** Null unless the user is an active member of the requested school. */
  membership: Pick<MemberContext, 'membershipId' | 'roles' | 'rosterEntryId' | 'membershipRevision'> | null;
  school: Pick<MemberContext, 'timezone' | 'schoolRevision'> | null;
}

type SessionLookup = (token: string, schoolId: string | null) => Promise<SessionRecord | null>;

/** Returns the lookup that authorizes each request with one prepared query. It extends a session at most once a day. */
export function createSessionLookup({ db, clock }: ServiceContext): SessionLookup {
  const query = db
    .select({
      sessionId: sessions.id,
      userId: sessions.userId,
      expiresAt: sessions.expiresAt,
      membership: {
        membershipId: memberships.id,
        roles: memberships.roles,
        rosterEntryId: memberships.rosterEntryId,
        membershipRevision: memberships.revision,
      },
      school: { timezone: schools.timezone, schoolRevision: schools.revision },
    })
    .from(sessions)
    .leftJoin(
      memberships,
      and(
        eq(memberships.userId, sessions.userId),
        eq(memberships.schoolId, sql.placeholder('schoolId')),
        eq(memberships.status, 'active'),
      ),
    )
    .leftJoin(schools, eq(schools.id, memberships.schoolId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

  return async (token, schoolId) => {
    const [session] = await query.execute({ tokenHash: hashSecret(token), schoolId });
    const now = clock.getNow();
    if (!session || session.expiresAt <= now) return null;

    const expiresAt = getSessionExpiration(now);
    if (differenceInDays(expiresAt, session.expiresAt) >= 1) {
      await db.update(sessions).set({ expiresAt }).where(eq(sessions.id, session.sessionId));
    }
    return session;
  };
}
