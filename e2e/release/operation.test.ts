import { SAMPLE_PASSWORD, type SampleSchool } from '@bellpack/dev/seed/sampleSchool';
import { authEndpoints } from '@bellpack/domain/api/auth';
import { courseEndpoints } from '@bellpack/domain/api/courses';
import { blockWrites } from '@bellpack/server/testing/databaseFaults';
import { buildCourseInput } from '@bellpack/server/testing/rosterFixture';
import type { ServerProcess } from '@bellpack/server/testing/serverProcess';
import { setUpTestServer } from '@bellpack/server/testing/testServer';
import { buildUnreachableDatabaseUrl } from '@bellpack/server/testing/unreachableDatabaseUrl';
import { beforeEach, describe, expect, it } from 'vitest';

import { createUnmigratedDatabase, runProgram, startInstalledServer } from './testing/installedServer';

// `server` only arranges data for the installed server.
const server = await setUpTestServer();
const environment = { DATABASE_URL: server.databaseUrl, SMTP_URL: server.smtpSink.url };
let school: SampleSchool;

beforeEach(async () => {
  server.clock.setNow(new Date());
  school = await server.createSchool();
});

describe('start-up', () => {
  it.each([
    ['DATABASE_URL', ''],
    ['SMTP_URL', 'http://127.0.0.1'],
    ['PORT', '70000'],
    ['TRUSTED_PROXIES', 'all'],
  ])('exits with 1 and names %s if it is "%s"', async (name, value) => {
    await expect(startInstalledServer({ ...environment, [name]: value })).rejects.toMatchObject({
      exitCode: 1,
      output: expect.stringContaining(name),
    });
  });

  it('exits with 1 if the database is unreachable', async () => {
    const DATABASE_URL = await buildUnreachableDatabaseUrl();

    await expect(startInstalledServer({ ...environment, DATABASE_URL })).rejects.toMatchObject({
      exitCode: 1,
      output: expect.stringContaining('ECONNREFUSED'),
    });
  });

  it("exits with 1 and prints PostgreSQL's reason if a migration fails", async () => {
    const DATABASE_URL = await createUnmigratedDatabase();
    await runProgram('psql', ['--command=create table users ()', DATABASE_URL]);

    await expect(startInstalledServer({ ...environment, DATABASE_URL })).rejects.toMatchObject({
      exitCode: 1,
      output: 'relation "users" already exists\n',
    });
  });
});

describe('SIGTERM', () => {
  /** Sends the signal while the request, or its job, waits to write to `tableName`. */
  async function stopDuringWrite(tableName: string, endpoint, body: object) {
    const serverProcess = await startInstalledServer(environment);
    const blocker = await blockWrites(server.databaseUrl, tableName);
    const responsePromise = serverProcess.createClient(school.admin).sendRequest(endpoint, { body });
    await blocker.waitForBlockedQuery();
    const exitCodePromise = serverProcess.stopProcess('SIGTERM');
    await expect.poll(serverProcess.getOutput).toContain('shutting down');
    await blocker.commitTransaction();
    return { status: (await responsePromise).statusCode, exitCode: await exitCodePromise };
  }

  it('finishes a running request and exits with 0', async () => {
    const outcome = await stopDuringWrite('audit_logs', courseEndpoints.createCourse, buildCourseInput());

    expect(outcome).toEqual({ status: 200, exitCode: 0 });
  });

  it('finishes a running job and records its completion', async () => {
    const { email } = school.admin;

    await stopDuringWrite('email_codes', authEndpoints.requestPasswordReset, { email });

    const lockedJobs = await server.context.pool.query(
      'select from graphile_worker.jobs where locked_at is not null',
    );
    expect(server.smtpSink.listMail(email)).toHaveLength(1);
    expect(lockedJobs.rowCount).toBe(0);
  });
});

describe('TRUSTED_PROXIES', () => {
  async function getSignInStatus(serverProcess: ServerProcess, password: string, forwardedFor: string) {
    const request = {
      body: { email: school.student.email, password },
      headers: { 'x-forwarded-for': forwardedFor },
    };
    return (await serverProcess.createClient().sendRequest(authEndpoints.signIn, request)).statusCode;
  }

  it.each([
    ['separates the clients of a trusted proxy', '127.0.0.0/8', '192.0.2.2', 200],
    ["ignores an address that a trusted proxy's client claims", '127.0.0.1', '192.0.2.2, 192.0.2.1', 429],
    ['ignores the header of an untrusted peer', '198.51.100.1', '192.0.2.2', 429],
    ['ignores the header if it is unset', '', '192.0.2.2', 429],
  ])('%s', async (_behavior, TRUSTED_PROXIES, forwardedFor, expectedStatus) => {
    const serverProcess = await startInstalledServer({ ...environment, TRUSTED_PROXIES });
    await expect.poll(() => getSignInStatus(serverProcess, 'wrong', '192.0.2.1')).toBe(429);

    const status = await getSignInStatus(serverProcess, SAMPLE_PASSWORD, forwardedFor);

    expect(status).toBe(expectedStatus);
  });
});
