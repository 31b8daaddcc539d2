import { and, eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { calendarDays } from '../db/schema/schools';
import { runCli } from '../testing/runCli';
import { setUpTestServer } from '../testing/testServer';

const server = await setUpTestServer();

function runCreateSchool(overrides = {}) {
  const options = {
    '--name': 'Hillcrest High',
    '--timezone': 'America/Chicago',
    '--country': 'us',
    '--admin-email': 'principal@hillcrest.example',
    ...overrides,
  };
  return runCli(server.databaseUrl, ['create-school', ...Object.entries(options).flat()]);
}

it('create-school prints the id of a school that its admin can sync', async () => {
  const user = await server.createUser('Pat');

  const { stdout } = await runCreateSchool({ '--admin-email': user.email.toUpperCase() });

  const { school } = await server.createClient({ ...user, ...JSON.parse(stdout) }).getSchoolData();
  expect(school).toMatchObject({
    name: 'Hillcrest High',
    timezone: 'America/Chicago',
    defaultDayType: 'Regular day',
  });
});

it("create-school imports the region's holidays", async () => {
  const { stdout } = await runCreateSchool({ '--region': 'ak' });

  const isRegionalHoliday = and(
    eq(calendarDays.schoolId, JSON.parse(stdout).schoolId),
    eq(calendarDays.note, 'Alaska Day'),
  );
  expect(await server.db.$count(calendarDays, isRegionalHoliday)).toBeGreaterThan(0);
});

it.each([
  ['--timezone', 'Mars/Olympus'],
  ['--country', 'USA'],
  ['--region', 'ZZ'],
  ['--admin-email', 'principal'],
])('create-school exits 1 and names the value of %s %s', async (option, value) => {
  const result = await runCreateSchool({ [option]: value });

  expect(result).toEqual({ exitCode: 1, stdout: '', stderr: expect.stringContaining(value) });
});

it('add-admin queues the invitation', async () => {
  const { schoolId } = await server.createSchool();

  await runCli(server.databaseUrl, ['add-admin', '--school-id', schoolId, '--email', 'deputy@users.example']);
  await server.runJobs();

  expect(server.smtpSink.listMail('deputy@users.example')).toMatchObject([
    { subject: 'You are an admin of Riverside High on Bellpack' },
  ]);
});
