import { formatLongCode } from '@bellpack/domain/models/codes';
import { and, eq, isNull } from 'drizzle-orm';

import type { AppContext, MemberContext } from '../../context';
import { requireRow } from '../../db/queries';
import { memberships } from '../../db/schema/memberships';
import { rosterEntries } from '../../db/schema/roster';
import { schools } from '../../db/schema/schools';
import { enqueueJob } from '../../jobs/enqueueJob';
import type { JobPayloads } from '../../jobs/jobPayloads';
import { accountMailMessages } from '../../messages/accountMail';
import { getOwnEmail } from '../accounts/emailVerification';
import { issueRosterCodes } from '../codes/issueRosterCodes';
import { limitRequests } from '../rateLimits/rateLimits';
import { buildClaimTargetKey, type ClaimTarget, getClaimTarget } from './claimTarget';

/** A student's entry is found by its number, and a teacher's by their account's address. */
async function findRosterEntryId(context: MemberContext, target: ClaimTarget): Promise<string | null> {
  const isTarget =
    target.role === 'student'
      ? eq(rosterEntries.studentNumber, target.studentNumber)
      : eq(rosterEntries.email, await getOwnEmail(context));
  const [entry] = await context.db
    .select({ id: rosterEntries.id })
    .from(rosterEntries)
    .where(
      and(
        eq(rosterEntries.schoolId, context.schoolId),
        eq(rosterEntries.role, target.role),
        rosterEntries.active,
        isTarget,
      ),
    );
  return entry?.id ?? null;
}

/** An unknown target also gets a job, so a request does the same work whether or not the entry exists. */
export async function requestClaimCode(context: MemberContext, studentNumber: string | null): Promise<void> {
  const { userId, language } = context;
  const target = getClaimTarget(context, studentNumber);
  await limitRequests(context, [
    { rule: 'claimMailByAccount', key: userId },
    { rule: 'claimMailByTarget', key: buildClaimTargetKey(context, target) },
  ]);

  const rosterEntryId = await findRosterEntryId(context, target);
  await enqueueJob(
    context,
    'sendClaimCode',
    { rosterEntryId, language },
    { jobKey: `sendClaimCode:${rosterEntryId}` },
  );
}

/** Sends nothing unless the entry is active, is unclaimed and has an address. */
export async function sendClaimCode(
  context: AppContext,
  { rosterEntryId, language }: JobPayloads['sendClaimCode'],
): Promise<void> {
  if (rosterEntryId === null) return;
  const [recipient] = await context.db
    .select({
      id: rosterEntries.id,
      name: rosterEntries.name,
      email: rosterEntries.email,
      schoolName: schools.name,
    })
    .from(rosterEntries)
    .innerJoin(schools, eq(schools.id, rosterEntries.schoolId))
    .leftJoin(memberships, eq(memberships.rosterEntryId, rosterEntries.id))
    .where(and(eq(rosterEntries.id, rosterEntryId), rosterEntries.active, isNull(memberships.id)));
  if (!recipient?.email) return;

  const { code } = requireRow(await issueRosterCodes(context, 'claim', [recipient.id]));
  await context.mailer.sendMail({
    to: recipient.email,
    subject: accountMailMessages.claimCodeSubject(recipient.schoolName)[language],
    text: accountMailMessages.claimCodeText(recipient.name, formatLongCode(code))[language],
  });
}
