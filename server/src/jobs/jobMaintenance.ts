import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'drizzle-orm';

import type { ServiceContext } from '../context';

const JOB_LOCK_TIMEOUT_MINUTES = 2;

/**
 * Unlocks the jobs of each worker whose locks are all older than JOB_LOCK_TIMEOUT_MINUTES, which
 * graphile-worker does only after four hours. A slow job of a running worker can thus run twice.
 */
export async function unlockAbandonedJobs({ db, clock }: ServiceContext): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      group by locked_by
      having max(locked_at) <= ${subMinutes(clock.getNow(), JOB_LOCK_TIMEOUT_MINUTES)}
    ))`);
}

/** Deletes the jobs that failed their last attempt, which graphile-worker keeps forever. */
export async function deleteFailedJobs({ db }: ServiceContext): Promise<void> {
  await db.execute(sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts
    ))`);
}
