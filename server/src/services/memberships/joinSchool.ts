import type { JoinInput } from '@bellpack/domain/api/memberships';
import { eq, sql } from 'drizzle-orm';

import { runInTransaction, type ServiceContext, type UserContext } from '../../context';
import { isConstraintViolation } from '../../db/postgresErrors';
import { definePreparedQuery } from '../../db/preparedQueries';
import { type JoinCodeRow, joinCodes } from '../../db/schema/memberships';
import { ApiError } from '../../http/apiError';
import { membershipMessages } from '../../messages/memberships';
import { limitRequests } from '../rateLimits/rateLimits';
import { grantRole } from './grantRole';

const getJoinCodeQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(joinCodes)
    .where(eq(joinCodes.code, sql.placeholder('code')))
    .prepare('find_join_code'),
);

// A whole school contends for the code's row, and a single statement holds its lock for no round trip.
const getFirstJoinQuery = definePreparedQuery((db) => {
  const newMembership = db.$with('new_membership', {}).as(sql`
    insert into memberships (user_id, school_id, roles, joined_at)
    values (${sql.placeholder('userId')}, ${sql.placeholder('schoolId')}, ${sql.placeholder('roles')}, ${sql.placeholder('now')})
    on conflict do nothing
    returning id`);
  return db
    .with(newMembership)
    .update(joinCodes)
    .set({ uses: sql`${joinCodes.uses} + 1` })
    .from(sql`new_membership`)
    .where(eq(joinCodes.id, sql.placeholder('joinCodeId')))
    .prepare('join_as_new_member');
});

async function matchJoinCode({ db, clock }: ServiceContext, { code, role }: JoinInput): Promise<JoinCodeRow> {
  const [joinCode] = await getJoinCodeQuery(db).execute({ code });
  if (!joinCode) throw new ApiError('invalid_code', membershipMessages.unknownJoinCode, 'code');
  if (joinCode.revokedAt) throw new ApiError('expired_code', membershipMessages.revokedJoinCode, 'code');
  if (joinCode.expiresAt <= clock.getNow()) {
    throw new ApiError('expired_code', membershipMessages.expiredCode, 'code');
  }
  if (joinCode.role !== role) throw new ApiError('invalid_code', membershipMessages.wrongJoinRole, 'role');
  return joinCode;
}

/** Inserts a first membership and counts the use. Returns false if the user already has a row in the school. */
async function joinAsNewMember(
  { db, clock, userId }: UserContext,
  { id, schoolId, role }: JoinCodeRow,
): Promise<boolean> {
  const { rowCount } = await getFirstJoinQuery(db).execute({
    joinCodeId: id,
    userId,
    schoolId,
    roles: [role],
    now: clock.getNow(),
  });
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

export async function joinSchool(context: UserContext, input: JoinInput): Promise<{ schoolId: string }> {
  // A user joins few schools, so a success stays counted, which saves a write.
  await limitRequests(context, [
    { rule: 'joinsByAccount', key: context.userId },
    { rule: 'joinsByIpAddress', key: context.ipAddress },
  ]);
  const joinCode = await matchJoinCode(context, input);
  await redeemJoinCode(context, joinCode);
  return { schoolId: joinCode.schoolId };
}
