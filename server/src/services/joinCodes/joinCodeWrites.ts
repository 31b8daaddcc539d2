import type { JoinCodeInput, JoinCodeUpdate } from '@bellpack/domain/api/joinCodes';
import { addCalendarDays, type CalendarDate } from '@bellpack/domain/time/calendarDate';
import { convertToInstant } from '@bellpack/domain/time/timezone';
import { and, eq, lte } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { assertVersion } from '../../db/queries';
import { joinCodes } from '../../db/schema/memberships';
import { ApiError } from '../../http/apiError';
import { joinCodeMessages } from '../../messages/joinCodes';
import { insertJoinCode } from '../codes/insertJoinCode';
import { recordAuditLog, runAdminTransaction } from '../schools/adminTransaction';
import { assertDateIsNotPast } from '../schools/schoolDate';
import { getJoinCode } from './joinCodeQueries';

/** Returns the school-local midnight that ends `validThrough`. Throws if that date has passed. */
function resolveExpiresAt(context: SchoolContext, validThrough: CalendarDate): Date {
  assertDateIsNotPast(context, validThrough);
  return convertToInstant(addCalendarDays(validThrough, 1), '00:00', context.timezone);
}

export function createJoinCode(
  context: SchoolContext,
  { role, validThrough, maxUses }: JoinCodeInput,
): Promise<{ id: string }> {
  return runAdminTransaction(context, async (transaction) => {
    const expiresAt = resolveExpiresAt(transaction, validThrough);
    const { id, code } = await insertJoinCode(transaction, { role, expiresAt, maxUses });
    await recordAuditLog(transaction, joinCodeMessages.created(code));
    return { id };
  });
}

export function updateJoinCode(
  context: SchoolContext,
  joinCodeId: string,
  { validThrough, maxUses, version }: JoinCodeUpdate,
): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const joinCode = await getJoinCode(transaction, joinCodeId);
    if (joinCode.status === 'revoked') throw new ApiError('invalid_state', joinCodeMessages.alreadyRevoked);
    assertVersion(joinCode, version);
    // A join can increment `uses` at any time, so the UPDATE itself compares it with `maxUses`.
    const { rowCount } = await transaction.db
      .update(joinCodes)
      .set({ expiresAt: resolveExpiresAt(transaction, validThrough), maxUses, version: version + 1 })
      .where(and(eq(joinCodes.id, joinCodeId), lte(joinCodes.uses, maxUses)));
    if (rowCount === 0) {
      const { uses } = await getJoinCode(transaction, joinCodeId);
      throw new ApiError('validation_failed', joinCodeMessages.maxUsesBelowUses(uses), 'maxUses');
    }
    await recordAuditLog(transaction, joinCodeMessages.updated(joinCode.code));
  });
}

export function revokeJoinCode(context: SchoolContext, joinCodeId: string): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const { code, status, version } = await getJoinCode(transaction, joinCodeId);
    if (status === 'revoked') return;
    await transaction.db
      .update(joinCodes)
      .set({ revokedAt: transaction.clock.getNow(), version: version + 1 })
      .where(eq(joinCodes.id, joinCodeId));
    await recordAuditLog(transaction, joinCodeMessages.revoked(code));
  });
}

export function deleteJoinCode(context: SchoolContext, joinCodeId: string): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const { code } = await getJoinCode(transaction, joinCodeId);
    await transaction.db.delete(joinCodes).where(eq(joinCodes.id, joinCodeId));
    await recordAuditLog(transaction, joinCodeMessages.deleted(code));
  });
}
