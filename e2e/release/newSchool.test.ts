import { startSmtpSink } from '@bellpack/dev/fakes/smtpSink';
import { authEndpoints } from '@bellpack/domain/api/auth';
import { bellScheduleEndpoints } from '@bellpack/domain/api/bellSchedules';
import { importEndpoints } from '@bellpack/domain/api/imports';
import { joinCodeEndpoints } from '@bellpack/domain/api/joinCodes';
import { membershipEndpoints } from '@bellpack/domain/api/memberships';
import { slipEndpoints } from '@bellpack/domain/api/slips';
import { MAX_CALENDAR_DATE } from '@bellpack/domain/time/calendarDate';
import { IMPORT_SAMPLES } from '@bellpack/server/testing/fuzzing/importSamples';
import { buildImportRequest } from '@bellpack/server/testing/importClient';
import type { ServerProcess } from '@bellpack/server/testing/serverProcess';
import { afterAll, beforeEach, expect, it } from 'vitest';

import {
  createUnmigratedDatabase,
  runInstalledCommand,
  startInstalledServer,
} from './testing/installedServer';

const PASSWORD = 'a new password';
const BELL_SCHEDULE = {
  name: 'Regular',
  periods: [{ label: 'Period 1', start: '08:00', end: '09:00', periodGroup: null }],
};

const smtpSink = await startSmtpSink();
let serverProcess: ServerProcess;
let admin: ReturnType<ServerProcess['createClient']>;

afterAll(() => smtpSink.close());

async function waitForMail(address: string, subject: string) {
  const findMail = () => smtpSink.listMail(address).find((mail) => mail.subject === subject);
  await expect.poll(findMail).toBeDefined();
  return findMail()!;
}

/** Follows the instructions of the invitation, and returns the session token. */
async function acceptInvitation(email: string) {
  const client = serverProcess.createClient();
  await waitForMail(email, 'You are an admin of Hillcrest High on Bellpack');
  await client.callEndpoint(authEndpoints.requestPasswordReset, { body: { email } });
  const { text } = await waitForMail(email, 'Reset your Bellpack password');
  const body = { email, code: /^\w{6}$/m.exec(text)?.[0], newPassword: PASSWORD };
  return (await client.callEndpoint(authEndpoints.resetPassword, { body })).token;
}

async function signUpAndJoin(code: string) {
  const { token } = await serverProcess
    .createClient()
    .callEndpoint(authEndpoints.signUp, { body: { email: 'student@hillcrest.example', password: PASSWORD } });
  const { schoolId } = await serverProcess
    .createClient({ token })
    .callEndpoint(membershipEndpoints.joinSchool, { body: { code, role: 'student' } });
  return serverProcess.createClient({ token, schoolId });
}

function importSample({ kind, files }: (typeof IMPORT_SAMPLES)[number]) {
  return admin.callEndpoint(importEndpoints.applyImport, buildImportRequest(kind, files));
}

beforeEach(async () => {
  const databaseUrl = await createUnmigratedDatabase();
  const adminEmail = `${crypto.randomUUID()}@hillcrest.example`;
  await runInstalledCommand(databaseUrl, 'migrate');
  const output = await runInstalledCommand(
    databaseUrl,
    'create-school',
    '--name=Hillcrest High',
    '--timezone=America/Chicago',
    '--country=US',
    `--admin-email=${adminEmail}`,
  );
  serverProcess = await startInstalledServer({ DATABASE_URL: databaseUrl, SMTP_URL: smtpSink.url });
  admin = serverProcess.createClient({
    token: await acceptInvitation(adminEmail),
    schoolId: JSON.parse(output).schoolId,
  });
});

it("syncs the admin's bell schedule to a student who signs up and joins", async () => {
  await admin.callEndpoint(bellScheduleEndpoints.createBellSchedule, { body: BELL_SCHEDULE });
  const { id: joinCodeId } = await admin.callEndpoint(joinCodeEndpoints.createJoinCode, {
    body: { role: 'student', validThrough: MAX_CALENDAR_DATE, maxUses: 1 },
  });
  const { code } = await admin.callEndpoint(joinCodeEndpoints.getJoinCode, { params: { joinCodeId } });

  const student = await signUpAndJoin(code);

  expect((await student.getAccount()).memberships).toMatchObject([{ schoolName: 'Hillcrest High' }]);
  expect((await student.getSchoolData()).bellSchedules).toMatchObject([BELL_SCHEDULE]);
  expect((await student.getPersonalData()).courses).toEqual([]);
});

it('imports each supported format', async () => {
  for (const sample of IMPORT_SAMPLES) {
    const { errors } = await importSample(sample);

    expect(errors.problems, `${sample.kind} as ${sample.format}`).toEqual([]);
  }
});

it('prints slips with the embedded font', async () => {
  await importSample(IMPORT_SAMPLES.find(({ kind }) => kind === 'roster')!);

  const { bytes } = await admin.callEndpoint(slipEndpoints.createSlips, {
    body: { grade: null, isUnclaimedOnly: false, language: 'en' },
  });

  expect(Buffer.from(bytes).toString('latin1')).toMatch(/^%PDF-.*\+Inter-Bold.*%%EOF\n$/s);
});
