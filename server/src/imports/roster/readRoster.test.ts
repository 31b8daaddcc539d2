import { expect, it } from 'vitest';

import { buildTextFile, runReader } from '../../testing/importFiles';
import { readRoster } from './readRoster';

it.each([
  '[05]Last_Name,[02]Course_Name,[13]Abbreviation,[01]Student_Number,[01]First_Name,[01]Last_Name',
  '[Teachers]Last_Name,[Courses]Course_Name,[Terms]Name,Student_Number,First_Name,Last_Name',
  'TEACHERS.LastFirst,COURSES.Course_Name,TERMS.Name,STUDENTS.Student_Number,STUDENTS.First_Name,STUDENTS.Last_Name',
])('distinguishes PowerSchool’s tables in %s', async (header) => {
  const file = buildTextFile('export.csv', header, 'Cho,Art,S1,71,Ana,Ruiz');

  const { result } = await runReader((context) =>
    readRoster([file], { period: [], day: [], group: [] }, context),
  );

  expect(result).toMatchObject({
    students: [{ name: 'Ana Ruiz', studentNumber: '71' }],
    courses: [{ title: 'Art', teachers: [{ name: 'Cho' }], terms: [{ name: 'S1' }] }],
  });
});
