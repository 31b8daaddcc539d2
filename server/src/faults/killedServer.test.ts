import { authEndpoints } from '@bellpack/domain/api/auth';
import { courseEndpoints } from '@bellpack/domain/api/courses';
import { importEndpoints } from '@bellpack/domain/api/imports';
import { rosterEndpoints } from '@bellpack/domain/api/roster';
import { addMinutes } from 'date-fns/addMinutes';
import { beforeEach, describe, expect, it } from 'vitest';

import { unlockAbandonedJobs } from '../jobs/jobMaintenance';
import { blockWrites } from '../testing/databaseFaults';
import { buildImportRequest } from '../testing/importClient';
import { buildOneRosterFiles } from '../testing/importFiles';
import { buildCourseInput } from '../testing/rosterFixture';
import { type ServerProcess, startServerProcess } from '../testing/serverProcess';
import { setUpTestServer } from '../testing/testServer';

// `server` is a second instance on the same database, which outlives `serverProcess`.
const server = await setUpTestServer();
let school, admin, serverProcess: ServerProcess;

beforeEach(async () => {
  // The child process reads the system clock.
  server.clock.setNow(new Date());
  school = await server.createSchool();
  admin = server.createClient(school.admin);
  serverProcess = await startServerProcess({
    environment: { DATABASE_URL: server.databaseUrl, SMTP_URL: server.smtpSink.url },
  });
});

/** Kills the process when the request has written everything except its audit log row. */
async function killDuringRequest(endpoint, request) {
  const blocker = await blockWrites(server.databaseUrl, 'audit_logs');
  const response = serverProcess.createClient(school.admin).sendRequest(endpoint, request);
  await blocker.waitForBlockedQuery();
  await Promise.all([expect(response).rejects.toThrow('fetch failed'), serverProcess.stopProcess('SIGKILL')]);
  await blocker.commitTransaction();
}

describe('during a write', () => {
  const buildCourseRequest = (title: string) => ({ body: buildCourseInput({ title, room: 'Annex' }) });

  async function listCourseTitles() {
    const { items } = await admin.callEndpoint(courseEndpoints.listCourses, { query: { search: 'Annex' } });
    return items.map(({ title }) => title);
  }

  it('keeps the confirmed write and none of the interrupted one', async () => {
    await serverProcess
      .createClient(school.admin)
      .callEndpoint(courseEndpoints.createCourse, buildCourseRequest('Confirmed'));

    await killDuringRequest(courseEndpoints.createCourse, buildCourseRequest('Interrupted'));

    expect(await listCourseTitles()).toEqual(['Confirmed']);
  });

  it('applies a retry once', async () => {
    await killDuringRequest(courseEndpoints.createCourse, buildCourseRequest('Retried'));

    await admin.callEndpoint(courseEndpoints.createCourse, buildCourseRequest('Retried'));

    expect(await listCourseTitles()).toEqual(['Retried']);
  });
});

describe('during an import', () => {
  const request = buildImportRequest('roster', buildOneRosterFiles());
  const getOverview = () => admin.callEndpoint(rosterEndpoints.getRosterOverview);

  it('keeps no imported row', async () => {
    const initialOverview = await getOverview();

    await killDuringRequest(importEndpoints.applyImport, request);

    expect(await getOverview()).toEqual(initialOverview);
  });

  it('applies a retry with the same importId', async () => {
    const { studentCount, courseCount } = await getOverview();
    await killDuringRequest(importEndpoints.applyImport, request);

    await admin.callEndpoint(importEndpoints.applyImport, request);

    expect(await getOverview()).toMatchObject({
      studentCount: studentCount + 1,
      courseCount: courseCount + 1,
    });
  });

  it('stops reporting progress after a minute', async () => {
    await killDuringRequest(importEndpoints.applyImport, request);

    server.clock.setNow(addMinutes(new Date(), 1));

    const progress = await admin.callEndpoint(importEndpoints.getImportProgress, { params: request.params });
    expect(progress).toEqual({ fraction: null });
  });
});

describe('during a mail job', () => {
  beforeEach(async () => {
    const blocker = await blockWrites(server.databaseUrl, 'email_codes');
    await admin.callEndpoint(authEndpoints.requestPasswordReset, { body: { email: school.admin.email } });
    await blocker.waitForBlockedQuery();
    await serverProcess.stopProcess('SIGKILL');
    await blocker.commitTransaction();
  });

  async function countMailAfter(minuteCount: number) {
    server.clock.setNow(addMinutes(new Date(), minuteCount));
    await unlockAbandonedJobs(server.context);
    await server.runJobs();
    return server.smtpSink.listMail(school.admin.email).length;
  }

  it('leaves a job that was locked recently', async () => {
    expect(await countMailAfter(0)).toBe(0);
  });

  it('sends the mail from another instance after two minutes', async () => {
    expect(await countMailAfter(2)).toBe(1);
  });
});
