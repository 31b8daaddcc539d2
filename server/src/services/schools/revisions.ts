// A write that changes a sync response increments a revision, which changes the response's ETag.
// To avoid deadlocks, a transaction that increments both increments the school's first.
import { eq, sql } from 'drizzle-orm';

import type { ServiceContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { memberships } from '../../db/schema/memberships';
import { schools } from '../../db/schema/schools';

/** Invalidates the school data and every member's personal data. Locks the school's row. */
export async function incrementSchoolRevision({ db }: ServiceContext, schoolId: string): Promise<void> {
  await db
    .update(schools)
    .set({ revision: sql`${schools.revision} + 1` })
    .where(eq(schools.id, schoolId));
}

/** Invalidates these members' personal data. Locks their rows. */
export async function incrementMembershipRevisions(
  { db }: ServiceContext,
  membershipIds: string[],
): Promise<void> {
  if (membershipIds.length === 0) return;
  await db
    .update(memberships)
    .set({ revision: sql`${memberships.revision} + 1` })
    .where(isAnyOf(memberships.id, membershipIds));
}
