import { sql } from 'drizzle-orm';

import type { ServiceContext } from '../context';
import type { JobName, JobPayloads } from './jobPayloads';

interface JobOptions {
  delaySeconds?: number;
  /** A pending job with the same key is replaced. */
  jobKey?: string;
}

/** Call it in the transaction that causes the job, so that both commit or neither does. */
export async function enqueueJob<Name extends JobName>(
  { db }: ServiceContext,
  name: Name,
  payload: JobPayloads[Name],
  { delaySeconds = 0, jobKey }: JobOptions = {},
): Promise<void> {
  await db.execute(sql`
    select graphile_worker.add_job(
      ${name},
      ${JSON.stringify(payload)}::json,
      run_at => now() + make_interval(secs => ${delaySeconds}),
      job_key => ${jobKey ?? null}
    )`);
}
