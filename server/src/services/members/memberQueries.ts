import type { Member, MemberQuery } from '@bellpack/domain/api/members';
import type { Page } from '@bellpack/domain/api/paging';
import { and, arrayOverlaps, eq, isNotNull, or, type SQL, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { buildSearchCondition, fetchPage, requireRow } from '../../db/queries';
import { users } from '../../db/schema/accounts';
import { memberships } from '../../db/schema/memberships';
import { rosterEntries } from '../../db/schema/roster';

export const memberName = sql<string>`coalesce(nullif(${users.displayName}, ''), ${users.email})`;

/** A member who left by choice matches neither, so admins no longer see their name or address. */
const STATUS_CONDITIONS = {
  active: eq(memberships.status, 'active'),
  removed: isNotNull(memberships.removedAt),
};

async function fetchMemberPage(
  { db, schoolId }: SchoolContext,
  condition: SQL | undefined,
  offset: number,
): Promise<Page<Member>> {
  const query = db
    .select({
      id: memberships.id,
      name: memberName,
      email: users.email,
      isEmailVerified: isNotNull(users.emailVerifiedAt).mapWith(Boolean),
      roles: memberships.roles,
      rosterEntry: {
        id: rosterEntries.id,
        name: rosterEntries.name,
        role: rosterEntries.role,
        active: rosterEntries.active,
      },
      isRemoved: isNotNull(memberships.removedAt).mapWith(Boolean),
      joinedAt: memberships.joinedAt,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(rosterEntries, eq(rosterEntries.id, memberships.rosterEntryId))
    .where(and(eq(memberships.schoolId, schoolId), condition))
    .orderBy(sql`lower(${memberName})`, memberships.id);
  const { items, nextOffset } = await fetchPage(query, offset);
  return { items: items.map((row) => ({ ...row, joinedAt: row.joinedAt.toISOString() })), nextOffset };
}

export function listMembers(
  context: SchoolContext,
  { role, status, search, offset }: MemberQuery,
): Promise<Page<Member>> {
  const condition = and(
    STATUS_CONDITIONS[status],
    role && arrayOverlaps(memberships.roles, role === 'staff' ? ['teacher', 'admin'] : [role]),
    buildSearchCondition(search, [users.displayName, users.email, rosterEntries.name]),
  );
  return fetchMemberPage(context, condition, offset);
}

export async function getMember(context: SchoolContext, membershipId: string): Promise<Member> {
  const condition = and(
    eq(memberships.id, membershipId),
    or(STATUS_CONDITIONS.active, STATUS_CONDITIONS.removed),
  );
  const { items } = await fetchMemberPage(context, condition, 0);
  return requireRow(items);
}
