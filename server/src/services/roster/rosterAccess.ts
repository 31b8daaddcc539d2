// The admin's control over which accounts can see a roster entry: codes, claims and parent links.
import type { IssuedRosterCode, RosterCodeKind, RosterEntryDetail } from '@bellpack/domain/api/roster';
import { addCalendarDays } from '@bellpack/domain/time/calendarDate';
import { getLocalDate } from '@bellpack/domain/time/timezone';
import { and, eq } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { requireRow } from '../../db/queries';
import { memberships, parentLinks } from '../../db/schema/memberships';
import { rosterEntries } from '../../db/schema/roster';
import { ApiError } from '../../http/apiError';
import { rosterMessages } from '../../messages/roster';
import { issueRosterCodes } from '../codes/issueRosterCodes';
import { findActiveJoinCode } from '../joinCodes/joinCodeQueries';
import { getMember } from '../members/memberQueries';
import { recordAuditLog, runAdminTransaction } from '../schools/adminTransaction';
import { getSchoolRow } from '../schools/schoolRows';
import { getRosterEntry } from './rosterQueries';

interface MemberLink {
  rosterEntryId: string;
  membershipId: string;
}

function assertCodeIsRedeemable(entry: RosterEntryDetail, kind: RosterCodeKind): void {
  if (!entry.active) throw new ApiError('invalid_state', rosterMessages.inactive(entry.name));
  if (kind === 'claim' && entry.claimedBy) {
    throw new ApiError('invalid_state', rosterMessages.alreadyClaimed(entry.name));
  }
  if (kind === 'claim' && entry.role === 'student' && entry.studentNumber === null) {
    throw new ApiError('invalid_state', rosterMessages.claimCodeNeedsNumber);
  }
  if (kind === 'parentLink' && entry.role !== 'student') {
    throw new ApiError('invalid_state', rosterMessages.linkCodeNeedsStudent);
  }
}

export function issueRosterCode(
  context: SchoolContext,
  rosterEntryId: string,
  kind: RosterCodeKind,
): Promise<IssuedRosterCode> {
  return runAdminTransaction(context, async (transaction) => {
    const entry = await getRosterEntry(transaction, rosterEntryId);
    assertCodeIsRedeemable(entry, kind);
    const { code, expiresAt } = requireRow(await issueRosterCodes(transaction, kind, [rosterEntryId]));
    await recordAuditLog(
      transaction,
      kind === 'claim'
        ? rosterMessages.claimCodeIssued(entry.name)
        : rosterMessages.parentLinkCodeIssued(entry.name),
    );
    return {
      code,
      validThrough: addCalendarDays(getLocalDate(expiresAt, transaction.timezone), -1),
      joinCode: await findActiveJoinCode(transaction, kind === 'claim' ? entry.role : 'parent'),
    };
  });
}

/** Throws `not_found` unless the member holds the claim. */
export async function releaseClaim(
  { db }: SchoolContext,
  { rosterEntryId, membershipId }: MemberLink,
): Promise<void> {
  requireRow(
    await db
      .update(memberships)
      .set({ rosterEntryId: null, studentNumber: null })
      .where(and(eq(memberships.id, membershipId), eq(memberships.rosterEntryId, rosterEntryId)))
      .returning({ id: memberships.id }),
  );
}

export function resetClaim(context: SchoolContext, link: MemberLink): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const { name } = await getSchoolRow(transaction, rosterEntries, link.rosterEntryId);
    await releaseClaim(transaction, link);
    await recordAuditLog(transaction, rosterMessages.claimReset(name));
  });
}

export function unlinkParent(
  context: SchoolContext,
  { rosterEntryId, membershipId }: MemberLink,
): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const student = await getSchoolRow(transaction, rosterEntries, rosterEntryId);
    const parent = await getMember(transaction, membershipId);
    requireRow(
      await transaction.db
        .delete(parentLinks)
        .where(and(eq(parentLinks.rosterEntryId, student.id), eq(parentLinks.parentMembershipId, parent.id)))
        .returning(),
    );
    await recordAuditLog(transaction, rosterMessages.parentUnlinked(parent.name, student.name));
  });
}
