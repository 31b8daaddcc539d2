import type { RosterRole } from '@bellpack/domain/models/membership';
import { and, eq, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { assertAllFound } from '../../db/assertAllFound';
import { isAnyOf, requireRow } from '../../db/queries';
import { rosterEntries } from '../../db/schema/roster';

export type RosterEntryRow = typeof rosterEntries.$inferSelect;

export const ROSTER_ORDER = [sql`lower(${rosterEntries.name})`, rosterEntries.id];

export async function getRosterEntryRow(
  { db, schoolId }: SchoolContext,
  rosterEntryId: string,
): Promise<RosterEntryRow> {
  return requireRow(
    await db
      .select()
      .from(rosterEntries)
      .where(and(eq(rosterEntries.schoolId, schoolId), eq(rosterEntries.id, rosterEntryId))),
  );
}

/** Throws `not_found` unless each of `rosterEntryIds` is an entry of the school with `role`. */
export async function assertRosterEntriesExist(
  { db, schoolId }: SchoolContext,
  role: RosterRole,
  rosterEntryIds: string[],
): Promise<void> {
  const rows = await db
    .select({ id: rosterEntries.id })
    .from(rosterEntries)
    .where(
      and(
        eq(rosterEntries.schoolId, schoolId),
        eq(rosterEntries.role, role),
        isAnyOf(rosterEntries.id, rosterEntryIds),
      ),
    );
  assertAllFound(rows, rosterEntryIds);
}
