import type { AccountDeletionInput } from '@bellpack/domain/api/auth';
import { eq } from 'drizzle-orm';

import { runInTransaction, type ServiceContext, type UserContext } from '../../context';
import { users } from '../../db/schema/accounts';
import { memberships } from '../../db/schema/memberships';
import { schools } from '../../db/schema/schools';
import { ApiError } from '../../http/apiError';
import { accountMessages } from '../../messages/accounts';
import { isLastAdmin } from '../memberships/assertAnotherAdminRemains';
import { incrementSchoolRevision } from '../schools/revisions';
import { assertPasswordUnchanged, confirmCurrentPassword } from './credentials';

interface OwnMembership {
  id: string;
  schoolId: string;
  schoolName: string;
}

/** Sorted by schoolId, which is the order in which a transaction locks several schools. */
function listOwnMemberships({ db, userId }: UserContext): Promise<OwnMembership[]> {
  return db
    .select({ id: memberships.id, schoolId: schools.id, schoolName: schools.name })
    .from(memberships)
    .innerJoin(schools, eq(schools.id, memberships.schoolId))
    .where(eq(memberships.userId, userId))
    .orderBy(schools.id);
}

async function assertNoSchoolLosesLastAdmin(
  context: ServiceContext,
  ownMemberships: OwnMembership[],
): Promise<void> {
  const schoolNames: string[] = [];
  for (const { id, schoolId, schoolName } of ownMemberships) {
    if (await isLastAdmin(context, schoolId, id)) schoolNames.push(schoolName);
  }
  if (schoolNames.length > 0) {
    throw new ApiError('invalid_state', accountMessages.lastAdminWarning(schoolNames));
  }
}

/** Foreign keys cascade the deletion to everything that the user owns. Roster entries remain, unclaimed. */
export async function deleteAccount(
  context: UserContext,
  { currentPassword, isLastAdminConfirmed }: AccountDeletionInput,
): Promise<void> {
  const user = await confirmCurrentPassword(context, currentPassword);

  await runInTransaction(context, async (transaction) => {
    const ownMemberships = await listOwnMemberships(transaction);
    // Other members' data can refer to this user as an advisor, a linked parent or a message's author.
    for (const { schoolId } of ownMemberships) await incrementSchoolRevision(transaction, schoolId);
    if (!isLastAdminConfirmed) await assertNoSchoolLosesLastAdmin(transaction, ownMemberships);

    await assertPasswordUnchanged(transaction, user);
    await transaction.db.delete(users).where(eq(users.id, user.id));
  });
}
