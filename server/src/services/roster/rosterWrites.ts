import type { RosterEntryInput } from '@bellpack/domain/api/roster';
import type { RosterRole } from '@bellpack/domain/models/membership';
import { and, eq } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { assertVersion, requireRow } from '../../db/queries';
import { rosterEntries } from '../../db/schema/roster';
import { ApiError } from '../../http/apiError';
import { rosterMessages } from '../../messages/roster';
import { assertNumberKeepsBarcodeUnique } from '../idCards/barcodeConflicts';
import { recordAuditLog, runAdminTransaction } from '../schools/adminTransaction';
import { getSchoolRow } from '../schools/schoolRows';
import { deactivateRosterEntries } from './deactivateRosterEntries';
import { releaseClaim } from './rosterAccess';
import { getRosterEntry } from './rosterQueries';

async function assertNumberIsUnused(
  { db, schoolId }: SchoolContext,
  role: RosterRole,
  studentNumber: string | null,
): Promise<void> {
  if (studentNumber === null) return;
  const [holder] = await db
    .select()
    .from(rosterEntries)
    .where(
      and(
        eq(rosterEntries.schoolId, schoolId),
        eq(rosterEntries.role, role),
        eq(rosterEntries.studentNumber, studentNumber),
      ),
    );
  if (!holder) return;
  const message = holder.active
    ? rosterMessages.duplicateNumber(holder.name)
    : rosterMessages.duplicateNumberOfInactiveEntry(holder.name);
  throw new ApiError('already_exists', message, 'studentNumber');
}

export function createRosterEntry(
  context: SchoolContext,
  input: RosterEntryInput & { role: RosterRole },
): Promise<{ id: string }> {
  return runAdminTransaction(context, async (transaction) => {
    await assertNumberIsUnused(transaction, input.role, input.studentNumber);
    const entry = requireRow(
      await transaction.db
        .insert(rosterEntries)
        .values({ ...input, schoolId: transaction.schoolId })
        .returning({ id: rosterEntries.id }),
    );
    await recordAuditLog(transaction, rosterMessages.created(input.name));
    return entry;
  });
}

export function updateRosterEntry(
  context: SchoolContext,
  rosterEntryId: string,
  { version, ...input }: RosterEntryInput & { version: number },
): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const entry = await getSchoolRow(transaction, rosterEntries, rosterEntryId);
    assertVersion(entry, version);
    if (input.studentNumber !== entry.studentNumber) {
      await assertNumberIsUnused(transaction, entry.role, input.studentNumber);
      await assertNumberKeepsBarcodeUnique(transaction, rosterEntryId, input.studentNumber);
    }
    await transaction.db
      .update(rosterEntries)
      .set({ ...input, version: version + 1 })
      .where(eq(rosterEntries.id, rosterEntryId));
    await recordAuditLog(transaction, rosterMessages.updated(input.name));
  });
}

export function deactivateRosterEntry(context: SchoolContext, rosterEntryId: string): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const { name, active } = await getSchoolRow(transaction, rosterEntries, rosterEntryId);
    if (!active) return;
    await deactivateRosterEntries(transaction, [rosterEntryId]);
    await recordAuditLog(transaction, rosterMessages.deactivated(name));
  });
}

export function reactivateRosterEntry(context: SchoolContext, rosterEntryId: string): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const { name, active, version } = await getSchoolRow(transaction, rosterEntries, rosterEntryId);
    if (active) return;
    await transaction.db
      .update(rosterEntries)
      .set({ active: true, version: version + 1 })
      .where(eq(rosterEntries.id, rosterEntryId));
    await recordAuditLog(transaction, rosterMessages.reactivated(name));
  });
}

/** Deletes an inactive or unused entry with its enrollments, parent links, ID card and photo. */
export function deleteRosterEntry(context: SchoolContext, rosterEntryId: string): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const entry = await getRosterEntry(transaction, rosterEntryId);
    const isInUse = entry.courses.length > 0 || entry.claimedBy !== null || entry.linkedParents.length > 0;
    if (entry.active && isInUse) throw new ApiError('in_use', rosterMessages.inUse(entry));
    if (entry.claimedBy) await releaseClaim(transaction, { rosterEntryId, membershipId: entry.claimedBy.id });
    await transaction.db.delete(rosterEntries).where(eq(rosterEntries.id, rosterEntryId));
    await recordAuditLog(transaction, rosterMessages.deleted(entry.name));
  });
}
