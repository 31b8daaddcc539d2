import { and, eq, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';

import { users } from '../../db/schema/accounts';
import { memberships } from '../../db/schema/memberships';
import { rosterEntries } from '../../db/schema/roster';

/**
 * A subquery of how each member appears to others in a club. It contains no e-mail address. A student with
 * a roster entry has the roster's name, which they cannot change.
 */
export const memberProfiles = new QueryBuilder()
  .select({
    id: memberships.id,
    roles: memberships.roles,
    status: memberships.status,
    name: sql<string>`coalesce(${rosterEntries.name}, ${users.displayName})`.as('member_name'),
    grade: sql<number | null>`coalesce(${rosterEntries.grade}, ${memberships.grade})`.as('member_grade'),
  })
  .from(memberships)
  .innerJoin(users, eq(users.id, memberships.userId))
  .leftJoin(
    rosterEntries,
    and(eq(rosterEntries.id, memberships.rosterEntryId), eq(rosterEntries.role, 'student')),
  )
  .as('member_profiles');
