import type { Membership } from '@bellpack/domain/models/membership';
import type { Account } from '@bellpack/domain/models/syncData';
import type { NotificationKind } from '@bellpack/domain/models/user';
import { and, eq, not, type SQL, sql } from 'drizzle-orm';

import type { ServiceContext } from '../../context';
import type { Database } from '../../db/database';
import { aggregateRows, definePreparedQuery } from '../../db/preparedQueries';
import { requireRow } from '../../db/queries';
import { notificationPreferences, users } from '../../db/schema/accounts';
import { memberships } from '../../db/schema/memberships';
import { rosterEntries } from '../../db/schema/roster';
import { schools } from '../../db/schema/schools';

// These subqueries are correlated with a row of `users`.

function buildDisabledKindsSubquery(db: Database): SQL<NotificationKind[]> {
  const disabledKinds = db
    .select({ kind: notificationPreferences.kind })
    .from(notificationPreferences)
    .where(and(eq(notificationPreferences.userId, users.id), not(notificationPreferences.isEnabled)))
    .orderBy(notificationPreferences.kind);
  return sql`array${disabledKinds}::text[]`;
}

function buildActiveMembershipsSubquery(db: Database): SQL<Membership[]> {
  return aggregateRows(
    db
      .select({
        id: memberships.id,
        schoolId: memberships.schoolId,
        schoolName: schools.name,
        roles: memberships.roles,
        grade: sql<number | null>`coalesce(${rosterEntries.grade}, ${memberships.grade})`,
        studentNumber: sql<
          string | null
        >`coalesce(${rosterEntries.studentNumber}, ${memberships.studentNumber})`,
        rosterEntryId: memberships.rosterEntryId,
        isProfileComplete: memberships.isProfileComplete,
      })
      .from(memberships)
      .innerJoin(schools, eq(schools.id, memberships.schoolId))
      .leftJoin(rosterEntries, eq(rosterEntries.id, memberships.rosterEntryId))
      .where(and(eq(memberships.userId, users.id), eq(memberships.status, 'active')))
      .orderBy(memberships.joinedAt, memberships.id),
  );
}

const getAccountQuery = definePreparedQuery((db) =>
  db
    .select({
      user: {
        id: users.id,
        email: users.email,
        displayName: users.displayName,
        isEmailVerified: sql<boolean>`${users.emailVerifiedAt} is not null`,
        theme: users.theme,
        language: users.language,
        disabledNotificationKinds: buildDisabledKindsSubquery(db),
      },
      memberships: buildActiveMembershipsSubquery(db),
    })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('get_account'),
);

export async function getAccount({ db }: ServiceContext, userId: string): Promise<Account> {
  return requireRow(await getAccountQuery(db).execute({ userId }));
}
