import { expect, it } from 'vitest';

import { runCli } from '../testing/runCli';
import { setUpTestServer } from '../testing/testServer';

const server = await setUpTestServer();
const { schoolId } = await server.createSchool();

function runExport(...extraArguments) {
  const defaultArguments = ['--school-id', schoolId, '--from', '2027-01-13', '--to', '2027-01-18'];
  return runCli(server.databaseUrl, ['export-schedule', ...defaultArguments, ...extraArguments]);
}

it("prints a student's classes at the times of the day's bell schedule", async () => {
  const { stdout } = await runExport('--student-number', '0048213');

  expect(JSON.parse(stdout)[0].classes).toEqual([
    { title: 'Algebra II', room: '108', start: '09:45', end: '10:55' },
    { title: 'Biology', room: 'Lab 2', start: '11:05', end: '12:15' },
    { title: 'English', room: '201', start: '12:55', end: '14:05' },
    { title: 'Spanish', room: '115', start: '14:15', end: '15:25' },
  ]);
});

it('prints a holiday as noSchool', async () => {
  const { stdout } = await runExport();

  expect(JSON.parse(stdout).at(-1)).toEqual({
    date: '2027-01-18',
    dayType: null,
    noSchool: true,
    periods: [],
    classes: [],
  });
});

it.each([
  ['--student-number', '48213'],
  ['--school-id', 'riverside'],
  ['--from', '01/13/2027'],
  ['--to', '2026-01-01'],
])('exits 1 and names the value of an invalid %s', async (option, value) => {
  expect(await runExport(option, value)).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining(value),
  });
});
