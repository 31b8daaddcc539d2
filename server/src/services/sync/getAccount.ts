import type { Membership } from '@bellpack/domain/models/membership';
import type { Account } from '@bellpack/domain/models/syncData';
import type { NotificationKind, User } from '@bellpack/domain/models/user';
import { and, eq, not, sql } from 'drizzle-orm';

import type { ServiceContext } from '../../context';
import { requireRow } from '../../db/queries';
import { notificationPreferences, users } from '../../db/schema/accounts';
import { memberships } from '../../db/schema/memberships';
import { rosterEntries } from '../../db/schema/roster';
import { schools } from '../../db/schema/schools';

async function getUser({ db }: ServiceContext, userId: string): Promise<User> {
  const disabledKinds = db
    .select({ kind: notificationPreferences.kind })
    .from(notificationPreferences)
    .where(and(eq(notificationPreferences.userId, userId), not(notificationPreferences.isEnabled)));
  return requireRow(
    await db
      .select({
        id: users.id,
        email: users.email,
        displayName: users.displayName,
        isEmailVerified: sql<boolean>`${users.emailVerifiedAt} is not null`,
        theme: users.theme,
        language: users.language,
        disabledNotificationKinds: sql<NotificationKind[]>`array${disabledKinds}::text[]`,
      })
      .from(users)
      .where(eq(users.id, userId)),
  );
}

function listActiveMemberships({ db }: ServiceContext, userId: string): Promise<Membership[]> {
  return db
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
    .where(and(eq(memberships.userId, userId), eq(memberships.status, 'active')))
    .orderBy(memberships.joinedAt, memberships.id);
}

export async function getAccount(context: ServiceContext, userId: string): Promise<Account> {
  return { user: await getUser(context, userId), memberships: await listActiveMemberships(context, userId) };
}
