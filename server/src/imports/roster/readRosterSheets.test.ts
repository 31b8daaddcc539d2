import type { ImportMapping } from '@bellpack/domain/imports/importOptions';
import { describe, expect, it } from 'vitest';

import { buildTextFile, runReader } from '../../testing/importFiles';
import { readRoster } from './readRoster';

function readLines(lines: string[], mappings?: ImportMapping[]) {
  const labels = { period: ['1', '2'], day: [], group: [] };
  return runReader(
    (context) => readRoster([buildTextFile('students.csv', ...lines)], labels, context),
    mappings,
  );
}

describe('students', () => {
  it.each([
    ['Student number,Name', '007,Ana Ruiz'],
    ['Student #,Last Name,First Name', '007,Ruiz,Ana'],
    ['Student No.,Name,Surname', '007,Ana,Ruiz'],
    ['ID,[1]Student_Number,[1]LastFirst', '5,007,"Ruiz, Ana"'],
    ['Matrícula,Nombre', '007,Ana Ruiz'],
    ['Número de estudiante,Nombre,Apellidos', '007,Ana,Ruiz'],
    ['Student ID,Name (Last),Name (First)', '007,Ruiz,Ana'],
    ['Student ID,"Name (Last, First)"', '007,"Ruiz, Ana"'],
  ])('reads the header %s', async (header, row) => {
    const { result } = await readLines([header, row]);

    expect(result.students).toMatchObject([{ studentNumber: '007', name: 'Ana Ruiz' }]);
  });

  it('ignores a parent’s e-mail column', async () => {
    const { result } = await readLines(['Student number,Name,Email (parent)', '1,Ana,parent@example.org']);

    expect(result.students[0]?.email).toBeNull();
  });

  it('distinguishes numbers that differ in leading zeros', async () => {
    const { result } = await readLines(['Student number,Name', '0012345,Ana', '12345,Ben']);

    expect(result.students).toHaveLength(2);
  });

  it.each([
    ['1.23457E+11,Ben', /scientific notation/],
    ['1,Ben', /same student number/],
    [',Ben', /empty/],
  ])('reports the number in the row %s', async (row, expectedMessage) => {
    const { errors } = await readLines(['Student number,Name', '1,Ana', row]);

    expect(errors).toMatchObject([
      { row: 3, column: 'Student number', message: expect.stringMatching(expectedMessage) },
    ]);
  });

  it('omits an invalid grade, with a warning', async () => {
    expect(await readLines(['Student number,Name,Grade', '1,Ana,A-'])).toMatchObject({
      result: { students: [{ grade: null }] },
      warnings: [{ column: 'Grade' }],
    });
  });

  it('names a missing column', async () => {
    expect((await readLines(['Badge,Name', '1,Ana'])).errors).toMatchObject([
      { message: 'The column “Student number” is missing.' },
    ]);
  });

  it('applies a column mapping', async () => {
    const { result } = await readLines(
      ['Badge,Name', '1,Ana'],
      [{ kind: 'column', source: 'Badge', target: 'Student number' }],
    );

    expect(result.students).toMatchObject([{ studentNumber: '1' }]);
  });

  it('reads only the selected school', async () => {
    const { result } = await readLines(
      ['School,Student number,Name', 'North,1,Ana', 'South,2,Ben'],
      [{ kind: 'sourceSchool', source: '', target: 'South' }],
    );

    expect(result.students).toMatchObject([{ name: 'Ben' }]);
  });
});

describe('courses', () => {
  async function readCourses(...rows: string[]) {
    const { result } = await readLines(['Student number,Name,Course,Section,Period,Room', ...rows]);
    return result.courses.map((course) => ({
      periods: course.meetings.map(({ periodLabel }) => periodLabel),
      students: [...course.enrollments.keys()].map(({ name }) => name),
    }));
  }

  it('separates students who take one title in different periods', async () => {
    expect(await readCourses('1,Ana,Art,,1,', '2,Ben,Art,,2,')).toEqual([
      { periods: ['1'], students: ['Ana'] },
      { periods: ['2'], students: ['Ben'] },
    ]);
  });

  it('joins one student’s rows into the meetings of one course', async () => {
    expect(await readCourses('1,Ana,Art,,1,', '1,Ana,Art,,2,')).toEqual([
      { periods: ['1', '2'], students: ['Ana'] },
    ]);
  });

  it('puts a row with empty cells in its section’s course', async () => {
    expect(await readCourses('1,Ana,Art,01,1,12', '2,Ben,ART,1,,')).toEqual([
      { periods: ['1'], students: ['Ana', 'Ben'] },
    ]);
  });
});
