import { differenceInDays } from 'date-fns/differenceInDays';
import { and, eq, sql } from 'drizzle-orm';

import type { MemberContext, ServiceContext } from '../../context';
import { createBatchLoader } from '../../db/batchLoader';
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

interface SessionKey {
  tokenHash: string;
  schoolId: string | null;
}

type SessionLookup = (token: string, schoolId: string | null) => Promise<SessionRecord | null>;

/**
 * Returns the lookup that authorizes each request. Requests that arrive together share one prepared query.
 * It extends a session at most once a day.
 */
export function createSessionLookup({ db, clock }: ServiceContext): SessionLookup {
  // Each join is on a unique key, so the query returns exactly one row for each SessionKey.
  const query = db
    .select({
      session: { id: sessions.id, userId: sessions.userId, expiresAt: sessions.expiresAt },
      membership: {
        membershipId: memberships.id,
        roles: memberships.roles,
        rosterEntryId: memberships.rosterEntryId,
        membershipRevision: memberships.revision,
      },
      school: { timezone: schools.timezone, schoolRevision: schools.revision },
    })
    .from(
      sql`unnest(${sql.placeholder('tokenHashes')}::text[], ${sql.placeholder('schoolIds')}::uuid[])
        with ordinality as keys (token_hash, school_id)`,
    )
    .leftJoin(sessions, eq(sessions.tokenHash, sql`keys.token_hash`))
    .leftJoin(
      memberships,
      and(
        eq(memberships.userId, sessions.userId),
        eq(memberships.schoolId, sql`keys.school_id`),
        eq(memberships.status, 'active'),
      ),
    )
    .leftJoin(schools, eq(schools.id, memberships.schoolId))
    .orderBy(sql`keys.ordinality`)
    .prepare('find_sessions');
  const loadRow = createBatchLoader((keys: SessionKey[]) =>
    query.execute({
      tokenHashes: keys.map((key) => key.tokenHash),
      schoolIds: keys.map((key) => key.schoolId),
    }),
  );

  return async (token, schoolId) => {
    const row = await loadRow({ tokenHash: hashSecret(token), schoolId });
    const now = clock.getNow();
    if (!row?.session || row.session.expiresAt <= now) return null;

    const { session, membership, school } = row;
    const expiresAt = getSessionExpiration(now);
    if (differenceInDays(expiresAt, session.expiresAt) >= 1) {
      await db.update(sessions).set({ expiresAt }).where(eq(sessions.id, session.id));
    }
    return { sessionId: session.id, userId: session.userId, membership, school };
  };
}
