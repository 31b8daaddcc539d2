import { DEFAULT_LANGUAGE } from '@bellpack/domain/localization/localizedText';
import { and, eq } from 'drizzle-orm';

import type { AppContext, SchoolContext, ServiceContext } from '../../context';
import { requireRow } from '../../db/queries';
import { users } from '../../db/schema/accounts';
import { memberships } from '../../db/schema/memberships';
import { schools } from '../../db/schema/schools';
import { enqueueJob } from '../../jobs/enqueueJob';
import type { JobPayloads } from '../../jobs/jobPayloads';
import { accountMailMessages } from '../../messages/accountMail';
import { memberMessages } from '../../messages/members';
import type { UserRow } from '../accounts/credentials';
import { replaceCredentials } from '../accounts/passwordReset';
import { grantRole } from '../memberships/grantRole';
import { recordAuditLog, runAdminTransaction } from './adminTransaction';

/**
 * Returns the account of `email`, creating it if needed. Anyone can sign up with an address that they
 * do not own, so an unverified account loses its password and sessions.
 */
async function prepareAdminAccount(context: ServiceContext, email: string): Promise<UserRow> {
  const { db } = context;
  await db.insert(users).values({ email }).onConflictDoNothing();
  const user = requireRow(await db.select().from(users).where(eq(users.email, email)).for('no key update'));
  if (user.emailVerifiedAt === null) await replaceCredentials(context, user.id, null);
  return user;
}

/** Makes the owner of the mailbox `email` an admin, even if they were removed, and queues their invitation. */
export function addAdmin(context: SchoolContext, email: string): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const { db, schoolId } = transaction;
    const user = await prepareAdminAccount(transaction, email);
    const isAdminMembership = and(eq(memberships.userId, user.id), eq(memberships.schoolId, schoolId));

    await db.update(memberships).set({ removedAt: null }).where(isAdminMembership);
    await grantRole(transaction, { userId: user.id, schoolId, role: 'admin' });
    const membership = requireRow(
      await db
        .update(memberships)
        .set({ isProfileComplete: user.displayName !== '' })
        .where(isAdminMembership)
        .returning(),
    );

    await recordAuditLog(transaction, memberMessages.promoted(email));
    await enqueueJob(transaction, 'sendAdminInvitation', { membershipId: membership.id });
  });
}

export async function sendAdminInvitation(
  { db, mailer }: AppContext,
  { membershipId }: JobPayloads['sendAdminInvitation'],
): Promise<void> {
  const [member] = await db
    .select({ user: users, roles: memberships.roles, schoolName: schools.name })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(schools, eq(schools.id, memberships.schoolId))
    .where(eq(memberships.id, membershipId));
  if (!member?.roles.includes('admin')) return;

  const { user, schoolName } = member;
  const language = user.language === 'system' ? DEFAULT_LANGUAGE : user.language;
  const buildText =
    user.passwordHash === null
      ? accountMailMessages.adminSetPasswordText
      : accountMailMessages.adminSignInText;
  await mailer.sendMail({
    to: user.email,
    subject: accountMailMessages.adminInvitationSubject(schoolName)[language],
    text: buildText(schoolName, user.email)[language],
  });
}
