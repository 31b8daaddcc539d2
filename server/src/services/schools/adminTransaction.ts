import type { LocalizedText } from '@bellpack/domain/localization/localizedText';

import { runInTransaction, type SchoolContext } from '../../context';
import { auditLogs } from '../../db/schema/auditLogs';
import { incrementSchoolRevision } from './revisions';

/**
 * Runs a write to school-owned data. Incrementing the revision first locks the school's row, so a
 * school's writes run one at a time and `action` can read, check and write without a race.
 */
export function runAdminTransaction<Context extends SchoolContext, Result>(
  context: Context,
  action: (transactionContext: Context) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async (transaction) => {
    await incrementSchoolRevision(transaction, context.schoolId);
    return action(transaction);
  });
}

/** `description` is a past-tense sentence for admins, such as `Deleted the event “Prom”`. */
export async function recordAuditLog(context: SchoolContext, description: LocalizedText): Promise<void> {
  await context.db.insert(auditLogs).values({
    schoolId: context.schoolId,
    actorMembershipId: context.membershipId,
    isOperatorAction: context.membershipId === null,
    description,
    createdAt: context.clock.getNow(),
  });
}
