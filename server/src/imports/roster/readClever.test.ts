import { expect, it } from 'vitest';

import { buildTextFile, runReader } from '../../testing/importFiles';
import { readRoster } from './readRoster';

const files = [
  buildTextFile('schools.csv', 'School_id,School_name', 'n,North', 's,South'),
  buildTextFile(
    'students.csv',
    'School_id,Student_id,Student_number,Last_name,First_name,Grade,Contact_name',
    'n,a1,0071,Ruiz,Ana,Kindergarten,Eva',
    'n,a1,0071,Ruiz,Ana,Kindergarten,Luis',
    's,a2,0072,Dunn,Cy,3,',
  ),
  buildTextFile('teachers.csv', 'School_id,Teacher_id,Last_name,First_name', 'n,t1,Cho,Ben', 's,t2,Fox,Gil'),
  buildTextFile(
    'sections.csv',
    'School_id,Section_id,Teacher_id,Teacher_2_id,Name,Course_name,Period,Term_name,Term_start,Term_end',
    'n,c1,t1,t2,Art - Cho - 1,Art,1,Spring,01/04/2027,06/03/2027',
  ),
  buildTextFile('enrollments.csv', 'School_id,Student_id,Section_id', 'n,a1,c1'),
];

async function readNorthSchool() {
  const labels = { period: ['1'], day: [], group: [] };
  const { result } = await runReader(
    (context) => readRoster(files, labels, context),
    [{ kind: 'sourceSchool', source: '', target: 'n' }],
  );
  return result;
}

it('reads a student who has a row for each contact once', async () => {
  expect((await readNorthSchool()).students).toMatchObject([
    { name: 'Ana Ruiz', studentNumber: '0071', grade: 0 },
  ]);
});

it('enrolls a student in a section', async () => {
  const { courses, students } = await readNorthSchool();

  expect([...courses[0]!.enrollments.keys()]).toEqual(students);
});

it('includes a co-teacher from another school', async () => {
  expect((await readNorthSchool()).courses[0]?.teachers).toMatchObject([
    { name: 'Ben Cho' },
    { name: 'Gil Fox' },
  ]);
});

it('reads dates month first', async () => {
  expect((await readNorthSchool()).courses[0]?.terms[0]?.dateRange).toEqual({
    startsOn: '2027-01-04',
    endsOn: '2027-06-03',
  });
});
