import type { JoinInput } from '@bellpack/domain/api/memberships';
import { eq, sql } from 'drizzle-orm';

import { runInTransaction, type ServiceContext, type UserContext } from '../../context';
import { isConstraintViolation } from '../../db/postgresErrors';
import { type JoinCodeRow, joinCodes } from '../../db/schema/memberships';
import { ApiError } from '../../http/apiError';
import { membershipMessages } from '../../messages/memberships';
import { limitFailures, limitRequests } from '../rateLimits/rateLimits';
import { grantRole } from './grantRole';

async function matchJoinCode({ db, clock }: ServiceContext, { code, role }: JoinInput): Promise<JoinCodeRow> {
  const [joinCode] = await db.select().from(joinCodes).where(eq(joinCodes.code, code));
  if (!joinCode) throw new ApiError('invalid_code', membershipMessages.unknownJoinCode, 'code');
  if (joinCode.revokedAt) throw new ApiError('expired_code', membershipMessages.revokedJoinCode, 'code');
  if (joinCode.expiresAt <= clock.getNow()) {
    throw new ApiError('expired_code', membershipMessages.expiredCode, 'code');
  }
  if (joinCode.role !== role) throw new ApiError('invalid_code', membershipMessages.wrongJoinRole, 'role');
  return joinCode;
}

/**
 * Inserts a first membership and counts the use. Returns false if the user already has a row in the school.
 * A whole school contends for the code's row, and a single statement holds its lock for no round trip.
 */
async function joinAsNewMember({ db, clock, userId }: UserContext, joinCode: JoinCodeRow): Promise<boolean> {
  const { rowCount } = await db.execute(sql`
    with new_membership as (
      insert into memberships (user_id, school_id, roles, joined_at)
      values (${userId}, ${joinCode.schoolId}, ${sql.param([joinCode.role])}, ${clock.getNow()})
      on conflict do nothing
      returning id
    )
    update join_codes set uses = uses + 1 from new_membership where join_codes.id = ${joinCode.id}`);
  return rowCount === 1;
}

function joinAsExistingMember(context: UserContext, { id, schoolId, role }: JoinCodeRow): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const isNewRole = await grantRole(transaction, { userId: context.userId, schoolId, role });
    if (!isNewRole) return;
    await transaction.db
      .update(joinCodes)
      .set({ uses: sql`${joinCodes.uses} + 1` })
      .where(eq(joinCodes.id, id));
  });
}

async function redeemJoinCode(context: UserContext, joinCode: JoinCodeRow): Promise<void> {
  try {
    const isNewMember = await joinAsNewMember(context, joinCode);
    if (!isNewMember) await joinAsExistingMember(context, joinCode);
  } catch (error) {
    // A use beyond maxUses violates this constraint, which also rolls the membership back.
    if (!isConstraintViolation(error, 'join_codes_uses_are_in_range')) throw error;
    throw new ApiError('expired_code', membershipMessages.exhaustedJoinCode, 'code');
  }
}

export function joinSchool(context: UserContext, input: JoinInput): Promise<{ schoolId: string }> {
  return limitFailures(context, [{ rule: 'codeFailuresByAccount', key: context.userId }], async () => {
    await limitRequests(context, [{ rule: 'joinsByIpAddress', key: context.ipAddress }]);
    const joinCode = await matchJoinCode(context, input);
    await redeemJoinCode(context, joinCode);
    return { schoolId: joinCode.schoolId };
  });
}
