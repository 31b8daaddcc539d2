import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { ImportFile } from '@bellpack/domain/imports/importUpload';
import { expect, it, onTestFinished } from 'vitest';

import { createImportSchool } from '../testing/importClient';
import { buildIcsFile, buildOneRosterFiles, buildTextFile, buildZipFile } from '../testing/importFiles';
import { runCli } from '../testing/runCli';
import { setUpTestServer } from '../testing/testServer';

const server = await setUpTestServer();

const districtExport = buildZipFile(buildOneRosterFiles({ orgs: ['s2,,South High,school'] }));

async function writeTemporaryFile({ name, bytes }: ImportFile) {
  const directory = await mkdtemp(join(tmpdir(), 'bellpack-import-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, name), bytes);
  return join(directory, name);
}

function runSchoolCli({ schoolId }: { schoolId: string }, ...commandArguments: string[]) {
  return runCli(server.databaseUrl, [...commandArguments, '--school-id', schoolId]);
}

it('exports the roster that it imported', async () => {
  const school = await server.createSchool('lakeview');

  await runSchoolCli(
    school,
    'import-roster',
    '--source-school-id',
    's1',
    await writeTemporaryFile(districtExport),
  );
  const { stdout } = await runSchoolCli(school, 'export-roster');

  expect(JSON.parse(stdout)).toContainEqual({
    role: 'student',
    name: 'Ana Ruiz',
    studentNumber: '0071',
    grade: 9,
    courses: ['Algebra'],
  });
});

it('exports an imported event in the school’s local time', async () => {
  const school = await server.createSchool('lakeview');
  const path = await writeTemporaryFile(
    buildIcsFile(['SUMMARY:Board', 'DTSTART:20270113T000000Z', 'DTEND:20270113T010000Z']),
  );

  await runSchoolCli(school, 'import-calendar', path);
  const { stdout } = await runSchoolCli(school, 'export-events');

  expect(JSON.parse(stdout)).toContainEqual({
    title: 'Board',
    description: '',
    location: '',
    allDay: false,
    start: '2027-01-12T19:00',
    end: '2027-01-12T20:00',
  });
});

it('prints counts and warnings in a dry run, and writes nothing', async () => {
  const school = await createImportSchool(server);
  const path = await writeTemporaryFile(buildTextFile('roster.csv', 'Badge,Name,Locker', '1,Ana,12'));

  const { stdout } = await runSchoolCli(
    school,
    'import-roster',
    '--dry-run',
    '--map',
    'column:Badge=Student number',
    path,
  );

  expect(JSON.parse(stdout)).toMatchObject({
    created: 1,
    updated: 0,
    removed: 0,
    warnings: [expect.stringContaining('roster.csv, row 1, column "Locker"')],
  });
  expect(await school.findStudent('1')).toBeUndefined();
});

it('exits 1 and names the option that selects a school', async () => {
  const school = await server.createSchool('lakeview');

  const result = await runSchoolCli(school, 'import-roster', await writeTemporaryFile(districtExport));

  expect(result).toEqual({ exitCode: 1, stdout: '', stderr: expect.stringContaining('--source-school-id') });
});

it('imports a term without dates, and names the option that dates it', async () => {
  const school = await createImportSchool(server);
  const file = buildTextFile('roster.csv', 'Student number,Name,Course,Period,Term', '1,Ana,Art,1,Fall');

  const { stdout } = await runSchoolCli(school, 'import-roster', await writeTemporaryFile(file));

  expect(JSON.parse(stdout).hints).toEqual([expect.stringContaining('--term')]);
  expect((await school.findStudent('1'))?.courses).toEqual(['Art']);
});
