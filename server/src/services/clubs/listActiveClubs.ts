import type { Club } from '@bellpack/domain/models/club';
import { and, eq } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { users } from '../../db/schema/accounts';
import { clubs } from '../../db/schema/clubs';
import { memberships } from '../../db/schema/memberships';

export async function listActiveClubs({ db, schoolId }: SchoolContext): Promise<Club[]> {
  const rows = await db
    .select({ club: clubs, advisorName: users.displayName })
    .from(clubs)
    .leftJoin(memberships, eq(memberships.id, clubs.advisorMembershipId))
    .leftJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(clubs.schoolId, schoolId), clubs.active))
    .orderBy(clubs.name, clubs.id);
  return rows.map(({ club, advisorName }) => ({
    ...club,
    contactName: club.contactName || (advisorName ?? ''),
  }));
}
