import type { PersonalData } from '@bellpack/domain/models/syncData';
import { eq } from 'drizzle-orm';

import type { ServiceContext } from '../../context';
import { users } from '../../db/schema/accounts';
import { memberships, parentLinks } from '../../db/schema/memberships';

export function listLinkedParents(
  { db }: ServiceContext,
  rosterEntryId: string,
): Promise<PersonalData['linkedParents']> {
  return db
    .select({ membershipId: memberships.id, displayName: users.displayName })
    .from(parentLinks)
    .innerJoin(memberships, eq(memberships.id, parentLinks.parentMembershipId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(parentLinks.rosterEntryId, rosterEntryId))
    .orderBy(users.displayName, memberships.id);
}
