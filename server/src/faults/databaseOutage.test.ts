import { authEndpoints } from '@bellpack/domain/api/auth';
import { courseEndpoints } from '@bellpack/domain/api/courses';
import { addMinutes } from 'date-fns/addMinutes';
import { beforeEach, describe, expect, it } from 'vitest';

import { unlockAbandonedJobs } from '../jobs/jobMaintenance';
import { blockWrites, dropConnections, startOutage } from '../testing/databaseFaults';
import { buildCourseInput } from '../testing/rosterFixture';
import { type ServerProcess, startServerProcess } from '../testing/serverProcess';
import { setUpTestServer } from '../testing/testServer';

const UNAVAILABLE_ERROR = {
  status: 503,
  code: 'unavailable',
  message: 'Bellpack is unavailable right now. Try again in a moment.',
};

// An unhandled error event or rejection ends a process, so the instance under test has one of its own.
const server = await setUpTestServer();
const { databaseUrl, smtpSink } = server;
let school, admin, serverProcess: ServerProcess;

beforeEach(async () => {
  server.clock.setNow(new Date());
  school = await server.createSchool();
  serverProcess = await startServerProcess({
    environment: { DATABASE_URL: databaseUrl, SMTP_URL: smtpSink.url },
  });
  admin = serverProcess.createClient(school.admin);
});

const createCourse = () => admin.callEndpoint(courseEndpoints.createCourse, { body: buildCourseInput() });

function requestPasswordReset(email: string) {
  return admin.callEndpoint(authEndpoints.requestPasswordReset, { body: { email } });
}

describe('dropped connections', () => {
  it('replaces the idle connections', async () => {
    await admin.getAccount();

    await dropConnections(databaseUrl);

    await expect(createCourse()).resolves.toHaveProperty('id');
  });

  it('reports an interrupted transaction as unavailable', async () => {
    const blocker = await blockWrites(databaseUrl, 'audit_logs');
    const errorPromise = createCourse().catch((error) => error);
    await blocker.waitForBlockedQuery();

    await dropConnections(databaseUrl);

    expect(await errorPromise).toMatchObject(UNAVAILABLE_ERROR);
  });

  it('runs a job that is enqueued afterwards', async () => {
    await dropConnections(databaseUrl);

    await requestPasswordReset(school.admin.email);

    await expect.poll(() => smtpSink.listMail(school.admin.email)).toHaveLength(1);
  });
});

describe('an outage', () => {
  it('reports signed-in and signed-out requests as unavailable', async () => {
    await startOutage(databaseUrl);

    await expect(admin.getAccount()).rejects.toMatchObject(UNAVAILABLE_ERROR);
    await expect(requestPasswordReset(school.admin.email)).rejects.toMatchObject(UNAVAILABLE_ERROR);
  });

  it('fails only the readiness check, until it ends', async () => {
    const getStatuses = () => Promise.all(['/healthz', '/readyz'].map(serverProcess.getStatus));

    const { endOutage } = await startOutage(databaseUrl);
    const statusesDuringOutage = await getStatuses();
    await endOutage();

    expect(statusesDuringOutage).toEqual([200, 503]);
    expect(await getStatuses()).toEqual([200, 200]);
  });
});

describe('an outage that interrupts a job', () => {
  let outage;

  beforeEach(async () => {
    const blocker = await blockWrites(databaseUrl, 'email_codes');
    await requestPasswordReset(school.admin.email);
    await blocker.waitForBlockedQuery();
    outage = await startOutage(databaseUrl);
    await blocker.commitTransaction();
    await expect.poll(serverProcess.getOutput).toContain('job worker stopped');
  });

  it('runs the job again afterwards', async () => {
    await outage.endOutage();

    server.clock.setNow(addMinutes(new Date(), 2));
    await unlockAbandonedJobs(server.context);

    await expect.poll(() => smtpSink.listMail(school.admin.email)).toHaveLength(1);
  });

  it('does not prevent a graceful shutdown', async () => {
    expect(await serverProcess.stopProcess('SIGTERM')).toBe(0);
  });
});
