import type { JoinInput } from '@bellpack/domain/api/memberships';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';

import { runInTransaction, type ServiceContext, type UserContext } from '../../context';
import { joinCodes } from '../../db/schema/memberships';
import { ApiError } from '../../http/apiError';
import { membershipMessages } from '../../messages/memberships';
import { limitFailures } from '../rateLimits/rateLimits';
import { grantRole } from './grantRole';

async function matchJoinCode(
  { db, clock }: ServiceContext,
  { code, role }: JoinInput,
): Promise<typeof joinCodes.$inferSelect> {
  const [joinCode] = await db.select().from(joinCodes).where(eq(joinCodes.code, code));
  if (!joinCode) throw new ApiError('invalid_code', membershipMessages.unknownJoinCode, 'code');
  if (joinCode.revokedAt) throw new ApiError('expired_code', membershipMessages.revokedJoinCode, 'code');
  if (joinCode.expiresAt <= clock.getNow()) {
    throw new ApiError('expired_code', membershipMessages.expiredCode, 'code');
  }
  if (joinCode.role !== role) throw new ApiError('invalid_code', membershipMessages.wrongJoinRole, 'role');
  return joinCode;
}

async function countJoinCodeUse({ db }: ServiceContext, joinCodeId: string): Promise<void> {
  const updatedRows = await db
    .update(joinCodes)
    .set({ uses: sql`${joinCodes.uses} + 1` })
    .where(
      and(eq(joinCodes.id, joinCodeId), lt(joinCodes.uses, joinCodes.maxUses), isNull(joinCodes.revokedAt)),
    )
    .returning({ id: joinCodes.id });
  if (updatedRows.length === 0) {
    throw new ApiError('expired_code', membershipMessages.exhaustedJoinCode, 'code');
  }
}

async function redeemJoinCode(context: UserContext, input: JoinInput): Promise<{ schoolId: string }> {
  const { id: joinCodeId, schoolId, role } = await matchJoinCode(context, input);
  await runInTransaction(context, async (transaction) => {
    const isNewRole = await grantRole(transaction, { userId: context.userId, schoolId, role });
    // A whole school contends for this row, so the last statement before the commit locks it.
    if (isNewRole) await countJoinCodeUse(transaction, joinCodeId);
  });
  return { schoolId };
}

export function joinSchool(context: UserContext, input: JoinInput): Promise<{ schoolId: string }> {
  return limitFailures(
    context,
    [
      { rule: 'codeFailuresByAccount', key: context.userId },
      { rule: 'joinFailuresByAddress', key: context.ipAddress },
    ],
    () => redeemJoinCode(context, input),
  );
}
