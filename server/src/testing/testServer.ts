import { createDevServer } from '@bellpack/dev/createDevServer';
import { createAdjustableClock } from '@bellpack/dev/fakes/adjustableClock';
import { type SampleName, TEST_NOW } from '@bellpack/dev/seed/sampleSchool';
import { seedSchoolCopy } from '@bellpack/dev/seed/seedSchool';
import { type MembershipValues, seedMember, seedUser } from '@bellpack/dev/seed/seedUsers';
import { createTemporaryDatabase } from '@bellpack/dev/testServer/temporaryDatabase';
import { afterAll, beforeEach, onTestFailed } from 'vitest';

import { runDueJobs } from '../jobs/worker';
import { createLogger } from '../logging';
import { type Actor, createTestClient } from './testClient';

/**
 * Starts the real server on a database of its own. Call it once, at the top level of a test file.
 * The clock is reset to TEST_NOW before each test, and jobs run only when a test calls `runJobs`.
 */
export async function setUpTestServer() {
  const database = await createTemporaryDatabase();
  const clock = createAdjustableClock(TEST_NOW);
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const server = await createDevServer({ databaseUrl: database.url, clock, logger });
  const { app, context } = server;

  beforeEach(() => {
    clock.setNow(TEST_NOW);
    logLines.length = 0;
    onTestFailed(() => console.error(logLines.filter((line) => line.includes('"err"')).join('')));
  });
  afterAll(async () => {
    await server.close();
    await database.dropDatabase();
  });

  return {
    ...server,
    db: context.db,
    databaseUrl: database.url,
    clock,
    logLines,
    /** Returns a client that calls the API as `actor`, or signed out if it is omitted. */
    createClient: (actor?: Actor) => createTestClient(app, actor),
    createSchool: (sampleName: SampleName = 'riverside') => seedSchoolCopy(context, sampleName),
    createUser: (displayName?: string) => seedUser(context, displayName),
    createMember: (membership: MembershipValues) => seedMember(context, membership),
    runJobs: () => runDueJobs(context),
    /** Also runs the jobs that are delayed or waiting for a retry. */
    async runDelayedJobs() {
      await context.pool.query(
        'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
      );
      await runDueJobs(context);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof setUpTestServer>>;
