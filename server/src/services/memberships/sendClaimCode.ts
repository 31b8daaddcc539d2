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
import { buildClaimTargetKey, getClaimTarget } from './claimTarget';

/**
 * A student's entry is found by `studentNumber`, and a teacher's by their account's address. Only the job
 * looks it up, so a request does the same work whether or not it exists.
 */
export async function requestClaimCode(context: MemberContext, studentNumber: string | null): Promise<void> {
  const { userId, schoolId, language } = context;
  const target = getClaimTarget(context, studentNumber);
  const targetKey = buildClaimTargetKey(context, target);
  await limitRequests(context, [
    { rule: 'claimMailByAccount', key: userId },
    { rule: 'claimMailByTarget', key: targetKey },
  ]);

  const entry = target.role === 'student' ? target : { ...target, email: await getOwnEmail(context) };
  await enqueueJob(
    context,
    'sendClaimCode',
    { schoolId, entry, language },
    { jobKey: `sendClaimCode:${targetKey}` },
  );
}

/** Sends nothing unless the entry is active, is unclaimed and has an address. */
export async function sendClaimCode(
  context: AppContext,
  { schoolId, entry, language }: JobPayloads['sendClaimCode'],
): Promise<void> {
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
    .where(
      and(
        eq(rosterEntries.schoolId, schoolId),
        eq(rosterEntries.role, entry.role),
        entry.role === 'student'
          ? eq(rosterEntries.studentNumber, entry.studentNumber)
          : eq(rosterEntries.email, entry.email),
        rosterEntries.active,
        isNull(memberships.id),
      ),
    );
  if (!recipient?.email) return;

  const { code } = requireRow(await issueRosterCodes(context, 'claim', [recipient.id]));
  await context.mailer.sendMail({
    to: recipient.email,
    subject: accountMailMessages.claimCodeSubject(recipient.schoolName)[language],
    text: accountMailMessages.claimCodeText(recipient.name, formatLongCode(code))[language],
  });
}
