import { and, eq, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { claimCodes, parentLinkCodes } from '../../db/schema/memberships';
import { idCards, rosterEntries } from '../../db/schema/roster';

/**
 * Deactivates the school's active entries among `rosterEntryIds`, revokes their ID cards and deletes
 * their unused codes. Enrollments, claims and parent links are kept. Call it in an admin transaction.
 */
export async function deactivateRosterEntries(
  { db, schoolId }: SchoolContext,
  rosterEntryIds: string[],
): Promise<void> {
  const deactivatedEntries = await db
    .update(rosterEntries)
    .set({ active: false, version: sql`${rosterEntries.version} + 1` })
    .where(
      and(
        eq(rosterEntries.schoolId, schoolId),
        isAnyOf(rosterEntries.id, rosterEntryIds),
        rosterEntries.active,
      ),
    )
    .returning({ id: rosterEntries.id });
  const deactivatedIds = deactivatedEntries.map(({ id }) => id);

  await db
    .update(idCards)
    .set({ status: 'revoked', version: sql`${idCards.version} + 1` })
    .where(isAnyOf(idCards.rosterEntryId, deactivatedIds));
  await db.delete(claimCodes).where(isAnyOf(claimCodes.rosterEntryId, deactivatedIds));
  await db.delete(parentLinkCodes).where(isAnyOf(parentLinkCodes.rosterEntryId, deactivatedIds));
}
