import type { ImportMapping } from '@bellpack/domain/imports/importOptions';
import type { ImportFile } from '@bellpack/domain/imports/importUpload';
import { expect, it } from 'vitest';

import { buildOneRosterFiles, buildTextFile, buildZipFile, runReader } from '../../testing/importFiles';
import { readRoster } from './readRoster';

const secondSchoolLines = {
  orgs: ['s2,,South High,school'],
  users: ['u2,,s2,student,Cy,Dunn,0072,10,'],
  classes: ['c2,,Band,,s2,fall,1'],
  enrollments: ['e3,,c2,u2,student,,'],
};

function readFiles(files: ImportFile[], mappings?: ImportMapping[]) {
  return runReader(
    (context) => readRoster(files, { period: ['Period 1'], day: [], group: [] }, context),
    mappings,
  );
}

it('reads a zipped export', async () => {
  const { result } = await readFiles([buildZipFile(buildOneRosterFiles())]);

  expect(result).toMatchObject({
    students: [{ externalId: 'u1', name: 'Ana Ruiz', studentNumber: '0071', grade: 9 }],
    courses: [
      {
        externalId: 'c1',
        title: 'Algebra',
        room: '12',
        meetings: [{ periodLabel: 'Period 1', dayType: null }],
        teachers: [{ name: 'Ben Cho' }],
        terms: [{ name: 'Fall', dateRange: { startsOn: '2026-08-17', endsOn: '2027-01-22' } }],
      },
    ],
  });
});

it('takes roles from roles.csv in version 1.2', async () => {
  const { result } = await readFiles([
    buildTextFile('users (1).csv', 'sourcedId,givenName,familyName', 'u1,Ana,Ruiz', 'u2,Eva,Ruiz'),
    buildTextFile(
      'roles.csv',
      'sourcedId,userSourcedId,role,orgSourcedId',
      'r1,u1,student,s1',
      'r2,u2,parent,s1',
    ),
  ]);

  expect(result).toMatchObject({ students: [{ name: 'Ana Ruiz', studentNumber: 'u1' }], teachers: [] });
});

it('takes student numbers from the selected column', async () => {
  const { result } = await readFiles(buildOneRosterFiles(), [
    { kind: 'studentNumberColumn', source: '', target: 'sourcedId' },
  ]);

  expect(result.students[0]?.studentNumber).toBe('u1');
});

it('skips rows marked tobedeleted, and the enrollments that refer to them', async () => {
  const files = buildOneRosterFiles({
    users: ['u2,tobedeleted,s1,student,Cy,Dunn,0072,10,'],
    classes: ['c2,tobedeleted,Band,,s1,fall,1'],
    enrollments: ['e3,,c1,u2,student,,', 'e4,,c2,u1,student,,'],
  });

  expect(await readFiles(files)).toMatchObject({
    result: { students: [{ externalId: 'u1' }], courses: [{ externalId: 'c1' }] },
    warnings: [],
  });
});

it('spans the dates of two rows for one student and class', async () => {
  const { result } = await readFiles(
    buildOneRosterFiles({ enrollments: ['e3,,c1,u1,student,2026-11-02,2027-01-22'] }),
  );

  expect([...result.courses[0]!.enrollments.values()]).toEqual([
    { startsOn: '2026-08-17', endsOn: '2027-01-22' },
  ]);
});

it('asks which of several schools to import', async () => {
  const { prompts } = await readFiles(buildOneRosterFiles(secondSchoolLines));

  expect(prompts).toMatchObject([
    { kind: 'sourceSchool', target: null, options: [{ label: 'North High' }, { label: 'South High' }] },
  ]);
});

it('reads only the selected school', async () => {
  const { result } = await readFiles(buildOneRosterFiles(secondSchoolLines), [
    { kind: 'sourceSchool', source: '', target: 's2' },
  ]);

  expect(result).toMatchObject({
    students: [{ name: 'Cy Dunn' }],
    teachers: [],
    courses: [{ title: 'Band' }],
  });
});

it('warns of an enrollment in an unknown class', async () => {
  const { warnings } = await readFiles(buildOneRosterFiles({ enrollments: ['e3,,c9,u1,student,,'] }));

  expect(warnings).toMatchObject([{ file: 'enrollments.csv', row: 4, column: 'classSourcedId' }]);
});

it('reports two students with one identifier', async () => {
  const { errors } = await readFiles(buildOneRosterFiles({ users: ['u2,,s1,student,Cy,Dunn,0071,10,'] }));

  expect(errors).toMatchObject([{ file: 'users.csv', row: 4, column: 'identifier' }]);
});

it('names a missing file', async () => {
  const { errors } = await readFiles(buildOneRosterFiles().filter(({ name }) => name !== 'classes.csv'));

  expect(errors[0]?.message).toContain('classes.csv is missing');
});

it('asks which school to import when only users.csv names several', async () => {
  const { prompts } = await readFiles(
    buildOneRosterFiles(secondSchoolLines).filter(({ name }) => name === 'users.csv'),
  );

  expect(prompts).toMatchObject([{ kind: 'sourceSchool', options: [{ target: 's1' }, { target: 's2' }] }]);
});

it('reads the headers that other systems write', async () => {
  const { result } = await readFiles([
    buildTextFile('users.csv', 'sourcedId,orgs,role,givenName,familyName,grade', 'u1,s1,student,Ana,Ruiz,6'),
    buildTextFile(
      'academicSessions.csv',
      'sourcedId,title,startDate,endDate',
      't1,Fall,2026-08-17,2027-01-22',
    ),
    buildTextFile('classes.csv', 'sourcedId,orgSourcedId,title,termSourcedId', 'c1,s1,Art,t1'),
    buildTextFile('enrollments.csv', 'class,user,role', 'c1,u1,student'),
  ]);

  expect(result).toMatchObject({
    students: [{ grade: 6 }],
    courses: [{ terms: [{ name: 'Fall' }], enrollments: { size: 1 } }],
  });
});
