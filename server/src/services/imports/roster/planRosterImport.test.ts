import { calendarEndpoints } from '@bellpack/domain/api/calendar';
import { NO_TARGET } from '@bellpack/domain/imports/importOptions';
import { describe, expect, it } from 'vitest';

import { createImportSchool } from '../../../testing/importClient';
import { buildOneRosterFiles, buildTextFile } from '../../../testing/importFiles';
import { setUpTestServer } from '../../../testing/testServer';

const server = await setUpTestServer();

const NOAH = '710244,Noah Brooks';
const ALL_YEAR_OPTIONS = {
  mappings: ['Fall', 'Spring', 'Summer'].map((source) => ({
    kind: 'term' as const,
    source,
    target: NO_TARGET,
  })),
};

function buildSheet(...rows: string[]) {
  return buildTextFile('roster.csv', 'Student number,Name,Course,Period,Term', ...rows);
}

describe('importing the same files again', () => {
  it.each([
    ['a sheet', [buildSheet('1,Ana,Art,1,S1', '2,Ben,Art,2(A-B),S1', '2,Ben,Band,HR,')]],
    ['OneRoster', buildOneRosterFiles()],
  ])('changes nothing for %s', async (_, files) => {
    const school = await createImportSchool(server);
    await school.applyImport('roster', files);

    expect(await school.applyImport('roster', files)).toMatchObject({ changes: [], errors: { count: 0 } });
  });
});

describe('enrollments', () => {
  it('replaces those of the listed student only', async () => {
    const school = await createImportSchool(server);
    await school.applyImport('roster', buildSheet('1,Ana,Biology,1,', '2,Ben,Biology,1,'));

    await school.applyImport('roster', buildSheet('1,Ana,Chemistry,1,'));

    expect([await school.findStudent('1'), await school.findStudent('2')]).toMatchObject([
      { courses: ['Chemistry'] },
      { courses: ['Biology'] },
    ]);
  });

  it.each([
    ['Semester 1', 'Semester 2'],
    ['Fall', 'Spring'],
  ])('keeps those of %s when the file lists %s', async (firstTerm, secondTerm) => {
    const school = await createImportSchool(server);
    await school.applyImport('roster', buildSheet(`1,Ana,Art,1,${firstTerm}`), ALL_YEAR_OPTIONS);

    await school.applyImport('roster', buildSheet(`1,Ana,Health,1,${secondTerm}`), ALL_YEAR_OPTIONS);

    expect((await school.findStudent('1'))?.courses).toEqual(['Art', 'Health']);
  });

  it('keeps all when the file has no course column', async () => {
    const school = await createImportSchool(server);

    await school.applyImport('roster', buildTextFile('roster.csv', 'Student number,Name,Grade', `${NOAH},8`));

    expect(await school.findStudent('710244')).toMatchObject({ grade: 8, courses: { length: 7 } });
  });

  it('moves one student to another period without moving the classmates', async () => {
    const school = await createImportSchool(server);

    await school.applyImport('roster', buildSheet(`${NOAH},Math 7,5,`));

    const { courses } = await server.createClient(school.classmate).getPersonalData();
    expect(courses.find(({ title }) => title === 'Math 7')?.meetings).toMatchObject([
      { periodLabel: 'Period 3' },
    ]);
  });
});

describe('student and parent data', () => {
  it('keeps a meeting’s id when its course moves to another period', async () => {
    const school = await createImportSchool(server);
    const student = server.createClient(school.student);
    await school.applyImport('roster', buildSheet(`${NOAH},Art,1,`));
    const meetingId = (await student.getPersonalData()).courses[0]?.meetings[0]?.id;

    await school.applyImport('roster', buildSheet(`${NOAH},Art,2,`));

    expect((await student.getPersonalData()).courses).toMatchObject([
      { meetings: [{ id: meetingId, periodLabel: 'Period 2' }] },
    ]);
  });

  it('keeps the card, parent link and customization through next term’s file', async () => {
    const school = await createImportSchool(server);
    const student = server.createClient(school.student);
    const meetingId = (await student.getPersonalData()).courses[0]?.meetings[0]?.id;
    await student.sendMutation({
      type: 'updateEntries',
      updates: [{ entryId: meetingId, isGenerated: true, patch: { room: 'Annex' } }],
    });
    const { idCard, linkedParents, entries } = await student.getPersonalData();

    await school.applyImport('roster', buildSheet(`${NOAH},Health,1,Semester 2`));

    expect(await student.getPersonalData()).toMatchObject({
      idCard,
      linkedParents,
      entries,
      courses: { length: 8 },
    });
  });

  it('does not give a student’s entry to another person with the same sourcedId', async () => {
    const school = await createImportSchool(server);
    await school.applyImport('roster', buildOneRosterFiles());

    await school.applyImport(
      'roster',
      buildTextFile('users.csv', 'sourcedId,role,givenName,familyName,identifier', 'u1,student,Cy,Dunn,9'),
    );

    expect([await school.findStudent('0071'), await school.findStudent('9')]).toMatchObject([
      { name: 'Ana Ruiz' },
      { name: 'Cy Dunn' },
    ]);
  });

  it('recognizes a student whose leading zeros a spreadsheet dropped', async () => {
    const school = await createImportSchool(server);
    await school.applyImport('roster', buildSheet('0071,Ana Ruiz'));

    expect(await school.applyImport('roster', buildSheet('71,Ana Ruiz'))).toMatchObject({
      changes: [],
      warnings: { count: 1 },
    });
  });
});

describe('students missing from the file', () => {
  it('are listed and stay active', async () => {
    const school = await createImportSchool(server);

    const report = await school.applyImport('roster', buildSheet('1,Ana'));

    expect(report.missingStudents.count).toBe(3);
    expect(await school.findStudent('710244')).toBeDefined();
  });

  it('lose their card if the admin confirms', async () => {
    const school = await createImportSchool(server);

    await school.applyImport('roster', buildSheet('1,Ana'), { shouldDeactivateMissing: true });

    expect((await server.createClient(school.student).getPersonalData()).idCard?.status).toBe('revoked');
  });
});

describe('terms', () => {
  it('asks the admin for the dates of an unknown term before importing', async () => {
    const school = await createImportSchool(server);

    const report = await school.applyImport('roster', buildSheet('1,Ana,Art,1,Summer'));

    expect(report.errors.problems).toMatchObject([{ row: 2, column: 'Term' }]);
    expect(report.prompts).toContainEqual(expect.objectContaining({ kind: 'term', source: 'Summer' }));
  });

  it('limits an undated course to the term of its name that the admin adds', async () => {
    const school = await createImportSchool(server);
    await school.applyImport('roster', buildSheet(`${NOAH},Sailing,1,Summer`), ALL_YEAR_OPTIONS);

    const { id } = await school.client.callEndpoint(calendarEndpoints.createTerm, {
      body: { name: 'Summer 2027', startsOn: '2027-07-01', endsOn: '2027-07-30' },
    });

    const { courses } = await server.createClient(school.student).getPersonalData();
    expect(courses.find(({ title }) => title === 'Sailing')?.termIds).toEqual([id]);
  });

  it('limits a course to the dates given for its term in a later import', async () => {
    const school = await createImportSchool(server);
    const file = buildSheet('1,Ana,Art,1,Summer');
    await school.applyImport('roster', file, ALL_YEAR_OPTIONS);

    const { changes } = await school.applyImport('roster', file, {
      terms: [{ name: 'Summer', startsOn: '2027-07-01', endsOn: '2027-07-30' }],
    });

    expect(changes).toMatchObject([
      { entity: 'terms', created: { count: 1 } },
      { entity: 'courses', created: { count: 0 }, updated: { count: 1 } },
    ]);
  });

  it('adds next year’s term beside this year’s of the same name', async () => {
    const school = await createImportSchool(server);
    const terms = [{ name: 'Semester 1', startsOn: '2027-08-16', endsOn: '2027-12-17' }];

    const { changes } = await school.applyImport('roster', buildSheet('1,Ana,Art,1,Semester 1'), { terms });

    expect(changes.find(({ entity }) => entity === 'terms')).toMatchObject({
      created: { count: 1 },
      updated: { count: 0 },
    });
  });
});
