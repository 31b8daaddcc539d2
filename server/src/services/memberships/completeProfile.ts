import type { ProfileInput } from '@bellpack/domain/api/memberships';
import { eq } from 'drizzle-orm';

import { type MemberContext, runInTransaction } from '../../context';
import { memberships } from '../../db/schema/memberships';
import { setDisplayName } from '../accounts/setDisplayName';
import { limitFailures, type RateLimitCounter } from '../rateLimits/rateLimits';
import { listClaimCounters, redeemClaimCode } from './claimRosterEntry';
import { redeemLinkCode } from './linkStudent';
import { lockOwnMembership } from './lockOwnMembership';

/** An input without a code has no counter, so a rate-limited member can still finish. */
function listCounters(
  context: MemberContext,
  { studentNumber, claimCode, linkCodes }: ProfileInput,
): RateLimitCounter[] {
  if (claimCode !== null) return listClaimCounters(context, studentNumber);
  const hasLinkCode = linkCodes.some((linkCode) => linkCode !== null);
  return hasLinkCode ? [{ rule: 'codeFailuresByAccount', key: context.userId }] : [];
}

async function saveProfile(context: MemberContext, input: ProfileInput): Promise<void> {
  const { displayName, grade, studentNumber, claimCode, linkCodes } = input;
  await setDisplayName(context, displayName);
  const membership = await lockOwnMembership(context);
  // A request that is repeated after a lost response would otherwise fail on its own used codes.
  if (membership.isProfileComplete) return;

  if (claimCode !== null) await redeemClaimCode(context, { studentNumber, claimCode });
  for (const [index, linkCode] of linkCodes.entries()) {
    if (linkCode !== null) await redeemLinkCode(context, linkCode, `linkCodes.${index}`);
  }
  await context.db
    .update(memberships)
    .set({ isProfileComplete: true, ...(membership.roles.includes('student') && { grade, studentNumber }) })
    .where(eq(memberships.id, membership.id));
}

/** Saves all of `input` or, if one of its codes is refused, none of it. */
export function completeProfile(context: MemberContext, input: ProfileInput): Promise<void> {
  return limitFailures(context, listCounters(context, input), () =>
    runInTransaction(context, (transaction) => saveProfile(transaction, input)),
  );
}
