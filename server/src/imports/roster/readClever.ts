import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from '@bellpack/domain/models/primitives';

import { getOrInsert, listDistinct } from '../collections';
import type { ImportContext } from '../importContext';
import { assertWithinLimit } from '../limits';
import type { TableRow } from '../sheets/tableRow';
import {
  enrollmentsFile,
  schoolsFile,
  sectionsFile,
  studentsFile,
  TEACHER_FIELDS,
  teachersFile,
} from './cleverFiles';
import {
  assignStudentNumbers,
  type ExportFileSet,
  type ExportRow,
  reportUnknownReference,
} from './exportFiles';
import {
  type ImportedCourse,
  type ImportedPerson,
  type ImportedRoster,
  UNBOUNDED_ENROLLMENT,
} from './importedRoster';
import type { MeetingReader } from './meetingReader';
import { readEmail, readGrade, readIdentifier, readRequiredIdentifier, readSplitName } from './personCells';
import { selectSourceSchool } from './sourceSchool';
import { TermReader } from './termReader';

function isAtSchool<Field extends string>(
  row: TableRow<Field | 'School_id'>,
  schoolId: string | null,
): boolean {
  return schoolId === null || !row.hasColumn('School_id') || row.getText('School_id') === schoolId;
}

function listSchoolNames(files: ExportFileSet): Map<string, string> {
  const namesById = new Map<string, string>();
  files.visitRows(studentsFile, (row) => namesById.set(row.getText('School_id'), ''));
  files.visitRows(schoolsFile, (row) => namesById.set(row.getText('School_id'), row.getText('School_name')));
  namesById.delete('');
  return namesById;
}

function readStudents(
  files: ExportFileSet,
  schoolId: string | null,
  context: ImportContext,
): Map<string, ImportedPerson> {
  const studentsById = new Map<string, ImportedPerson>();
  const rowsByStudent = new Map<ImportedPerson, ExportRow<typeof studentsFile>>();
  files.visitRows(studentsFile, (row) => {
    if (!isAtSchool(row, schoolId)) return;
    const externalId = readRequiredIdentifier(row, 'Student_id');
    // A student has one row for each family contact.
    if (studentsById.has(externalId)) return;
    const student = {
      externalId,
      name: readSplitName(row, 'First_name', 'Last_name'),
      studentNumber: null,
      grade: readGrade(row, 'Grade'),
      email: readEmail(row, 'Student_email'),
      location: row.getLocation(),
    };
    studentsById.set(externalId, student);
    rowsByStudent.set(student, row);
  });
  assignStudentNumbers(
    rowsByStudent,
    { preferred: 'Student_number', fallback: 'Student_id', alternatives: ['State_id', 'Username'] },
    context,
  );
  return studentsById;
}

function readTeacher(row: ExportRow<typeof teachersFile>): ImportedPerson {
  return {
    externalId: row.getUncheckedText('Teacher_id'),
    name: readSplitName(row, 'First_name', 'Last_name'),
    studentNumber: null,
    grade: null,
    email: readEmail(row, 'Teacher_email'),
    location: row.getLocation(),
  };
}

interface CleverTeachers {
  teachersById: ReadonlyMap<string, ImportedPerson>;
  /** Also adds a teacher who is listed under another school to `teachersById`. */
  readSectionTeachers(row: ExportRow<typeof sectionsFile>): ImportedPerson[];
}

function readTeachers(files: ExportFileSet, schoolId: string | null): CleverTeachers {
  const teacherRowsById = new Map<string, ExportRow<typeof teachersFile>>();
  const teachersById = new Map<string, ImportedPerson>();
  files.visitRows(teachersFile, (row) => {
    const id = readRequiredIdentifier(row, 'Teacher_id');
    teacherRowsById.set(id, row);
    if (isAtSchool(row, schoolId)) getOrInsert(teachersById, id, () => readTeacher(row));
  });
  return {
    teachersById,
    readSectionTeachers: (row) =>
      TEACHER_FIELDS.flatMap((field) => {
        const id = readIdentifier(row, field);
        const teacherRow = teacherRowsById.get(id);
        if (id !== '' && !teacherRow) reportUnknownReference(row, field, teachersFile);
        return teacherRow ? [getOrInsert(teachersById, id, () => readTeacher(teacherRow))] : [];
      }),
  };
}

function enrollStudents(
  files: ExportFileSet,
  schoolId: string | null,
  coursesById: ReadonlyMap<string, ImportedCourse>,
  studentsById: ReadonlyMap<string, ImportedPerson>,
): void {
  let enrollmentCount = 0;
  files.visitRows(enrollmentsFile, (row) => {
    if (!isAtSchool(row, schoolId)) return;
    const course = coursesById.get(readIdentifier(row, 'Section_id'));
    const student = studentsById.get(readIdentifier(row, 'Student_id'));
    if (!course) reportUnknownReference(row, 'Section_id', sectionsFile);
    else if (!student) reportUnknownReference(row, 'Student_id', studentsFile);
    else course.enrollments.set(student, UNBOUNDED_ENROLLMENT);
    enrollmentCount += 1;
    assertWithinLimit('enrollments', enrollmentCount, row.getLocation());
  });
}

/** Reads Clever's SFTP CSV files. */
export function readClever(
  files: ExportFileSet,
  meetingReader: MeetingReader,
  context: ImportContext,
): ImportedRoster {
  files.assertHasFiles(studentsFile);
  if (files.hasFile(sectionsFile) || files.hasFile(enrollmentsFile)) {
    files.assertHasFiles(sectionsFile, enrollmentsFile);
  }
  const schoolId = selectSourceSchool(listSchoolNames(files), context);
  const studentsById = readStudents(files, schoolId, context);

  const { teachersById, readSectionTeachers } = readTeachers(files, schoolId);

  const termReader = new TermReader({ name: 'Term_name', start: 'Term_start', end: 'Term_end' }, context);
  const coursesById = new Map<string, ImportedCourse>();
  files.visitRows(sectionsFile, (row) => {
    if (!isAtSchool(row, schoolId)) return;
    const externalId = readRequiredIdentifier(row, 'Section_id');
    const titleField = (['Course_name', 'Name', 'Subject'] as const).find(
      (field) => row.getUncheckedText(field) !== '',
    );
    coursesById.set(externalId, {
      externalId,
      title: row.getText(titleField ?? 'Section_id', MAX_NAME_LENGTH),
      section: row.getText('Section_number', MAX_LABEL_LENGTH),
      room: row.getText('Room', MAX_NAME_LENGTH),
      periodGroup: null,
      terms: termReader.readTerms(row),
      meetings: meetingReader.readMeetings(row, 'Period'),
      teachers: listDistinct(readSectionTeachers(row)),
      enrollments: new Map(),
    });
  });
  termReader.resolveDates('month-first');
  enrollStudents(files, schoolId, coursesById, studentsById);

  return {
    students: [...studentsById.values()],
    teachers: [...teachersById.values()],
    courses: [...coursesById.values()],
    hasDaysColumn: false,
    hasEnrollmentDates: false,
    delta: null,
  };
}
