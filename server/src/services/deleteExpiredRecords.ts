import { subYears } from 'date-fns/subYears';
import { lt } from 'drizzle-orm';

import type { ServiceContext } from '../context';
import { appliedMutations, emailCodes, rateLimits, sessions } from '../db/schema/accounts';
import { importProgress } from '../db/schema/imports';
import { claimCodes, joinCodes, parentLinkCodes } from '../db/schema/memberships';
import { deleteFailedJobs } from '../jobs/jobMaintenance';
import { archiveDeliveries } from './announcements/archiveDeliveries';

export async function deleteExpiredRecords(context: ServiceContext): Promise<void> {
  const { db, clock } = context;
  const now = clock.getNow();
  for (const table of [sessions, emailCodes, claimCodes, parentLinkCodes, importProgress]) {
    await db.delete(table).where(lt(table.expiresAt, now));
  }
  await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
  await deleteFailedJobs(context);
  await archiveDeliveries(context);

  // For a year, an expired join code still reports that it has expired, and a resent mutation is still recognized.
  const oneYearAgo = subYears(now, 1);
  await db.delete(joinCodes).where(lt(joinCodes.expiresAt, oneYearAgo));
  await db.delete(appliedMutations).where(lt(appliedMutations.appliedAt, oneYearAgo));
}
