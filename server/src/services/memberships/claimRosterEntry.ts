import type { ClaimInput } from '@bellpack/domain/api/memberships';
import { and, eq } from 'drizzle-orm';

import { type MemberContext, runInTransaction } from '../../context';
import { claimCodes, memberships } from '../../db/schema/memberships';
import { rosterEntries } from '../../db/schema/roster';
import { ApiError } from '../../http/apiError';
import { membershipMessages } from '../../messages/memberships';
import { hashSecret } from '../codes/secrets';
import { limitFailures, type RateLimitCounter } from '../rateLimits/rateLimits';
import { buildClaimTargetKey, getClaimTarget } from './claimTarget';
import { lockOwnMembership } from './lockOwnMembership';

export function listClaimCounters(context: MemberContext, studentNumber: string | null): RateLimitCounter[] {
  return [
    { rule: 'codeFailuresByAccount', key: context.userId },
    {
      rule: 'claimFailuresByTarget',
      key: buildClaimTargetKey(context, getClaimTarget(context, studentNumber)),
    },
  ];
}

/** Returns the id of the roster entry that `claimCode` was issued for, and locks that entry's row. */
async function matchClaimCode(
  context: MemberContext,
  { studentNumber, claimCode }: ClaimInput,
): Promise<string> {
  const target = getClaimTarget(context, studentNumber);
  const [match] = await context.db
    .select({
      rosterEntryId: rosterEntries.id,
      isActive: rosterEntries.active,
      expiresAt: claimCodes.expiresAt,
    })
    .from(claimCodes)
    .innerJoin(rosterEntries, eq(rosterEntries.id, claimCodes.rosterEntryId))
    .where(
      and(
        eq(claimCodes.codeHash, hashSecret(claimCode)),
        eq(rosterEntries.schoolId, context.schoolId),
        eq(rosterEntries.role, target.role),
        target.role === 'student' ? eq(rosterEntries.studentNumber, target.studentNumber) : undefined,
      ),
    )
    .for('no key update', { of: rosterEntries });

  if (!match) {
    const text =
      target.role === 'student' ? membershipMessages.wrongStudentClaim : membershipMessages.unknownRosterCode;
    throw new ApiError('invalid_code', text, 'claimCode');
  }
  if (match.expiresAt <= context.clock.getNow()) {
    throw new ApiError('expired_code', membershipMessages.expiredCode, 'claimCode');
  }
  if (!match.isActive) {
    throw new ApiError('invalid_state', membershipMessages.inactiveRosterEntry, 'claimCode');
  }
  return match.rosterEntryId;
}

/** Connects the member to the code's roster entry and deletes all that entry's codes. Call it in a transaction. */
export async function redeemClaimCode(context: MemberContext, input: ClaimInput): Promise<void> {
  const { db } = context;
  const membership = await lockOwnMembership(context);
  if (membership.rosterEntryId !== null)
    throw new ApiError('invalid_state', membershipMessages.alreadyClaimed);

  const rosterEntryId = await matchClaimCode(context, input);
  if ((await db.$count(memberships, eq(memberships.rosterEntryId, rosterEntryId))) > 0) {
    throw new ApiError('in_use', membershipMessages.rosterEntryTaken, 'claimCode');
  }
  await db
    .update(memberships)
    .set({ rosterEntryId, revision: membership.revision + 1 })
    .where(eq(memberships.id, membership.id));
  await db.delete(claimCodes).where(eq(claimCodes.rosterEntryId, rosterEntryId));
}

export function claimRosterEntry(context: MemberContext, input: ClaimInput): Promise<void> {
  return limitFailures(context, listClaimCounters(context, input.studentNumber), () =>
    runInTransaction(context, (transaction) => redeemClaimCode(transaction, input)),
  );
}
