import { defineExportFile } from './exportFiles';

export const TEACHER_FIELDS = [
  'Teacher_id' as const,
  ...([2, 3, 4, 5, 6, 7, 8, 9, 10] as const).map((number) => `Teacher_${number}_id` as const),
];

export const schoolsFile = defineExportFile('schools', ['School_id'], ['School_name']);
export const studentsFile = defineExportFile(
  'students',
  ['School_id', 'Student_id', 'First_name', 'Last_name'],
  ['Student_number', 'State_id', 'Username', 'Grade', 'Student_email'],
);
export const teachersFile = defineExportFile(
  'teachers',
  ['School_id', 'Teacher_id', 'First_name', 'Last_name'],
  ['Teacher_email'],
);
export const sectionsFile = defineExportFile(
  'sections',
  ['School_id', 'Section_id'],
  [
    ...TEACHER_FIELDS,
    'Name',
    'Course_name',
    'Subject',
    'Section_number',
    'Room',
    'Period',
    'Term_name',
    'Term_start',
    'Term_end',
  ],
);
export const enrollmentsFile = defineExportFile('enrollments', ['Section_id', 'Student_id'], ['School_id']);

export const CLEVER_FILES = [schoolsFile, studentsFile, teachersFile, sectionsFile, enrollmentsFile];
