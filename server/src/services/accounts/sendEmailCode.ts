import { eq } from 'drizzle-orm';

import type { AppContext, RequestContext } from '../../context';
import { users } from '../../db/schema/accounts';
import { enqueueJob } from '../../jobs/enqueueJob';
import type { JobPayloads } from '../../jobs/jobPayloads';
import { accountMailMessages } from '../../messages/accountMail';
import { type EmailCodePurpose, issueEmailCode } from './emailCodes';

const MAIL_BY_PURPOSE = {
  password_reset: {
    subject: accountMailMessages.passwordResetSubject,
    buildText: accountMailMessages.passwordResetText,
  },
  email_verification: {
    subject: accountMailMessages.emailVerificationSubject,
    buildText: accountMailMessages.emailVerificationText,
  },
};

/** An unknown address also gets a job, so a request does the same work whether or not the account exists. */
export async function enqueueEmailCode(
  context: RequestContext,
  email: string,
  purpose: EmailCodePurpose,
): Promise<void> {
  const [user] = await context.db.select({ id: users.id }).from(users).where(eq(users.email, email));
  const userId = user?.id ?? null;
  await enqueueJob(
    context,
    'sendEmailCode',
    { userId, purpose, language: context.language },
    { jobKey: `sendEmailCode:${purpose}:${userId}` },
  );
}

export async function sendEmailCode(
  context: AppContext,
  { userId, purpose, language }: JobPayloads['sendEmailCode'],
): Promise<void> {
  if (userId === null) return;
  const [user] = await context.db.select({ email: users.email }).from(users).where(eq(users.id, userId));
  if (!user) return;

  const code = await issueEmailCode(context, userId, purpose);
  const { subject, buildText } = MAIL_BY_PURPOSE[purpose];
  await context.mailer.sendMail({
    to: user.email,
    subject: subject[language],
    text: buildText(code)[language],
  });
}
