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

/** Only the job looks the account up, so a request does the same work whether or not it exists. */
export function enqueueEmailCode(
  context: RequestContext,
  email: string,
  purpose: EmailCodePurpose,
): Promise<void> {
  return enqueueJob(
    context,
    'sendEmailCode',
    { email, purpose, language: context.language },
    { jobKey: `sendEmailCode:${purpose}:${email}` },
  );
}

export async function sendEmailCode(
  context: AppContext,
  { email, purpose, language }: JobPayloads['sendEmailCode'],
): Promise<void> {
  const [user] = await context.db.select({ id: users.id }).from(users).where(eq(users.email, email));
  if (!user) return;

  const code = await issueEmailCode(context, user.id, purpose);
  const { subject, buildText } = MAIL_BY_PURPOSE[purpose];
  await context.mailer.sendMail({ to: email, subject: subject[language], text: buildText(code)[language] });
}
