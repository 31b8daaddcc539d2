import { and, eq } from 'drizzle-orm';

import { type MemberContext, runInTransaction } from '../../context';
import { memberships, parentLinkCodes, parentLinks } from '../../db/schema/memberships';
import { rosterEntries } from '../../db/schema/roster';
import { ApiError } from '../../http/apiError';
import { membershipMessages } from '../../messages/memberships';
import { hashSecret } from '../codes/secrets';
import { limitFailures } from '../rateLimits/rateLimits';
import { incrementMembershipRevisions } from '../schools/revisions';
import { listMembershipIds } from './listMembershipIds';
import { lockOwnMembership } from './lockOwnMembership';

interface LinkResult {
  studentName: string;
}

/** Invalidates the personal data of the parent and, if they have an account, of the student. */
async function invalidateLinkViews(context: MemberContext, rosterEntryId: string): Promise<void> {
  const studentIds = await listMembershipIds(context, eq(memberships.rosterEntryId, rosterEntryId));
  await incrementMembershipRevisions(context, [context.membershipId, ...studentIds]);
}

/** Links the parent to the code's student and deletes the code. A refusal names `field`. Call it in a transaction. */
export async function redeemLinkCode(
  context: MemberContext,
  linkCode: string,
  field: string,
): Promise<LinkResult> {
  const { db, clock, schoolId, membershipId } = context;
  const { roles } = await lockOwnMembership(context);
  if (!roles.includes('parent')) throw new ApiError('forbidden', membershipMessages.parentOnly);

  const hasCodeHash = eq(parentLinkCodes.codeHash, hashSecret(linkCode));
  const [match] = await db
    .select({ student: rosterEntries, expiresAt: parentLinkCodes.expiresAt })
    .from(parentLinkCodes)
    .innerJoin(rosterEntries, eq(rosterEntries.id, parentLinkCodes.rosterEntryId))
    .where(and(hasCodeHash, eq(rosterEntries.schoolId, schoolId), eq(rosterEntries.role, 'student')))
    .for('update', { of: parentLinkCodes });
  if (!match) throw new ApiError('invalid_code', membershipMessages.unknownRosterCode, field);
  const { student, expiresAt } = match;
  if (expiresAt <= clock.getNow()) throw new ApiError('expired_code', membershipMessages.expiredCode, field);
  if (!student.active) throw new ApiError('invalid_state', membershipMessages.inactiveRosterEntry, field);

  const insertedLinks = await db
    .insert(parentLinks)
    .values({ parentMembershipId: membershipId, rosterEntryId: student.id })
    .onConflictDoNothing()
    .returning();
  if (insertedLinks.length === 0) {
    throw new ApiError('already_exists', membershipMessages.alreadyLinked(student.name), field);
  }
  await db.delete(parentLinkCodes).where(hasCodeHash);
  await invalidateLinkViews(context, student.id);
  return { studentName: student.name };
}

export function linkStudent(context: MemberContext, linkCode: string): Promise<LinkResult> {
  return limitFailures(context, [{ rule: 'codeFailuresByAccount', key: context.userId }], () =>
    runInTransaction(context, (transaction) => redeemLinkCode(transaction, linkCode, 'linkCode')),
  );
}
