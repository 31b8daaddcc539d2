import { expect, it } from 'vitest';

import { createImportSchool } from '../../testing/importClient';
import { buildOneRosterFiles, buildTextFile } from '../../testing/importFiles';
import { setUpTestServer } from '../../testing/testServer';

const server = await setUpTestServer();

const ANA = 'u1,active,student,Ana,Ruiz,0071';

function buildDelta({ users = [], classes = [], enrollments = [] }: Record<string, string[]>) {
  return [
    buildTextFile('manifest.csv', 'propertyName,value', 'file.users,delta', 'file.enrollments,delta'),
    buildTextFile('users.csv', 'sourcedId,status,role,givenName,familyName,identifier', ...users),
    buildTextFile('classes.csv', 'sourcedId,status,title,schoolSourcedId', ...classes),
    buildTextFile('enrollments.csv', 'sourcedId,status,classSourcedId,userSourcedId,role', ...enrollments),
  ];
}

async function createSchoolWithAlgebra() {
  const school = await createImportSchool(server);
  await school.applyImport('roster', buildOneRosterFiles());
  return school;
}

it('adds an enrollment and keeps the one that the delta omits', async () => {
  const school = await createSchoolWithAlgebra();
  const classes = ['c1,active,Algebra,s1', 'c2,active,Band,s1'];

  await school.applyImport(
    'roster',
    buildDelta({ users: [ANA], classes, enrollments: ['e3,active,c2,u1,student'] }),
  );

  expect((await school.findStudent('0071'))?.courses).toEqual(['Algebra', 'Band']);
});

it.each([
  ['enrollments', 'e1,tobedeleted,c1,u1,student'],
  ['classes', 'c1,tobedeleted,Algebra,s1'],
])('removes an enrollment that %s.csv deletes', async (fileName, line) => {
  const school = await createSchoolWithAlgebra();

  await school.applyImport('roster', buildDelta({ [fileName]: [line] }));

  expect((await school.findStudent('0071'))?.courses).toEqual([]);
});

it('removes nothing, with a warning, if a deleted enrollment has only its sourcedId', async () => {
  const school = await createSchoolWithAlgebra();

  const report = await school.applyImport('roster', buildDelta({ enrollments: ['e1,tobedeleted,,,'] }));

  expect(report).toMatchObject({
    changes: [],
    warnings: { problems: [{ file: 'enrollments.csv', row: 2 }] },
  });
});

it('counts only deleted students as missing', async () => {
  const school = await createSchoolWithAlgebra();

  const report = await school.previewImport(
    'roster',
    buildDelta({ users: ['u1,tobedeleted,student,Ana,Ruiz,0071'] }),
  );

  expect(report.missingStudents).toMatchObject({ count: 1, records: [{ label: 'Ana Ruiz' }] });
});

it.each([
  [
    'adds a co-teacher',
    ['c1,active,Algebra,s1'],
    'e3,active,c1,t2,teacher',
    'Period 1 · Ben Cho, Di Fox · 12',
  ],
  ['removes a teacher', [], 'e2,tobedeleted,c1,t1,teacher', 'Period 1 · 12'],
])('%s', async (_, classes, line, expectedDetail) => {
  const school = await createSchoolWithAlgebra();
  const files = buildDelta({
    users: ['t1,active,teacher,Ben,Cho,', 't2,active,teacher,Di,Fox,'],
    classes,
    enrollments: [line],
  });

  const { changes } = await school.applyImport('roster', files);

  expect(changes.find(({ entity }) => entity === 'courses')?.updated.records).toMatchObject([
    { detail: expectedDetail },
  ]);
});

it('asks for a bulk export if an enrollment is in a class that the delta omits', async () => {
  const school = await createSchoolWithAlgebra();

  const { errors } = await school.applyImport(
    'roster',
    buildDelta({ users: [ANA], enrollments: ['e3,active,c2,u1,student'] }),
  );

  expect(errors.problems).toMatchObject([
    { file: 'enrollments.csv', row: 2, message: expect.stringContaining('bulk') },
  ]);
});
