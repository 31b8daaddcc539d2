import path from 'node:path';

import type { SampleSchool } from '@bellpack/dev/seed/sampleSchool';
import { authEndpoints } from '@bellpack/domain/api/auth';
import { courseEndpoints } from '@bellpack/domain/api/courses';
import { idCardEndpoints } from '@bellpack/domain/api/idCards';
import { syncEndpoints } from '@bellpack/domain/api/sync';
import { buildCourseInput } from '@bellpack/server/testing/rosterFixture';
import { PNG_BYTES } from '@bellpack/server/testing/routeTable/routeFixture';
import { setUpTestServer, type TestServer } from '@bellpack/server/testing/testServer';
import { beforeEach, expect, inject, it } from 'vitest';

import { createUnmigratedDatabase, runProgram, startInstalledServer } from './testing/installedServer';

const originalServer = await setUpTestServer();
let school: SampleSchool;

beforeEach(async () => {
  originalServer.clock.setNow(new Date());
  school = await originalServer.createSchool();
});

/** Dumps the original database, restores it into an empty one and starts the installed server on that. */
async function startRestoredServer() {
  const dumpPath = path.join(inject('serverDirectory'), 'bellpack.dump');
  const databaseUrl = await createUnmigratedDatabase();
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, originalServer.databaseUrl]);
  await runProgram('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${databaseUrl}`, dumpPath]);
  return startInstalledServer({ DATABASE_URL: databaseUrl, SMTP_URL: originalServer.smtpSink.url });
}

async function getStudentPhoto({ createClient }: Pick<TestServer, 'createClient'>) {
  const student = createClient(school.student);
  const imageId = (await student.getPersonalData()).idCard?.photoUrl?.split('/').at(-1);
  return student.callEndpoint(syncEndpoints.getImage, { params: { imageId } });
}

it("keeps a student's session and data", async () => {
  const expectedData = await originalServer.createClient(school.student).getPersonalData();

  const restoredServer = await startRestoredServer();

  expect(await restoredServer.createClient(school.student).getPersonalData()).toEqual(expectedData);
});

it('keeps an ID photo', async () => {
  await originalServer
    .createClient(school.admin)
    .callEndpoint(idCardEndpoints.setIdPhoto, { params: school.student, body: PNG_BYTES });

  const restoredServer = await startRestoredServer();

  expect(await getStudentPhoto(restoredServer)).toEqual(await getStudentPhoto(originalServer));
});

it('runs a job that was pending', async () => {
  const { email } = school.parent;
  await originalServer.createClient().callEndpoint(authEndpoints.requestPasswordReset, { body: { email } });

  await startRestoredServer();

  await expect.poll(() => originalServer.smtpSink.listMail(email)).toHaveLength(1);
});

it("continues the audit log's id sequence", async () => {
  const request = { body: buildCourseInput() };
  await originalServer.createClient(school.admin).callEndpoint(courseEndpoints.createCourse, request);

  const admin = (await startRestoredServer()).createClient(school.admin);

  await expect(admin.callEndpoint(courseEndpoints.createCourse, request)).resolves.toHaveProperty('id');
});
