import { MAX_NAME_LENGTH } from '@bellpack/domain/models/primitives';

import { getOrInsert } from '../collections';
import { assertWithinLimit } from '../limits';
import { quoteValue } from '../problemLog';
import { describeExcessLength, type TableRow } from '../sheets/tableRow';
import { buildCompactKey } from '../values/matchKeys';
import { formatPersonName, splitTeacherNames } from '../values/personNames';
import type { ImportedPerson } from './importedRoster';
import { describeSharedNumber, readEmail, readGrade, readSplitName, readStudentNumber } from './personCells';
import type { RosterField } from './rosterSheetFormat';

type RosterRow = TableRow<RosterField>;

const STUDENT_FIELDS = ['studentNumber', 'name', 'firstName', 'lastName', 'grade', 'email'] as const;

function readStudentName(row: RosterRow): string {
  if (!row.hasColumn('name') && !row.hasColumn('lastName')) {
    return formatPersonName(row.getRequiredText('firstName', MAX_NAME_LENGTH));
  }
  const lastName = row.getUncheckedText('lastName');
  if (!row.hasColumn('name') || (lastName && row.getUncheckedText('firstName'))) {
    return readSplitName(row, 'firstName', 'lastName');
  }
  // Beside "Surname", "Name" can hold the first name alone.
  if (!row.getUncheckedText('name').includes(lastName)) return readSplitName(row, 'name', 'lastName');
  return formatPersonName(row.getRequiredText('name', MAX_NAME_LENGTH));
}

/** Collects the distinct students and teachers of a sheet that repeats them on many rows. */
export class SheetPeople {
  private readonly studentsByText = new Map<string, ImportedPerson>();
  private readonly studentsByNumber = new Map<string, ImportedPerson>();
  private readonly teachersByText = new Map<string, ImportedPerson[]>();
  private readonly teachersByName = new Map<string, ImportedPerson>();

  readStudent(row: RosterRow): ImportedPerson {
    const text = STUDENT_FIELDS.map((field) => row.getUncheckedText(field)).join('\n');
    const student = this.studentsByText.get(text) ?? this.mergeStudent(row);
    if (!row.hasError) this.studentsByText.set(text, student);
    return student;
  }

  readTeachers(row: RosterRow): ImportedPerson[] {
    const text = row.getText('teacher');
    return getOrInsert(this.teachersByText, text, () =>
      splitTeacherNames(text).map((name) => {
        if (name.length > MAX_NAME_LENGTH) {
          row.addError('teacher', describeExcessLength(name, MAX_NAME_LENGTH));
        }
        const teacher = {
          externalId: null,
          name,
          studentNumber: null,
          grade: null,
          email: null,
          location: row.getLocation('teacher'),
        };
        return getOrInsert(this.teachersByName, buildCompactKey(name), () => teacher);
      }),
    );
  }

  listStudents(): ImportedPerson[] {
    return [...this.studentsByNumber.values()];
  }

  listTeachers(): ImportedPerson[] {
    return [...this.teachersByName.values()];
  }

  private mergeStudent(row: RosterRow): ImportedPerson {
    const rowStudent = {
      externalId: null,
      studentNumber: readStudentNumber(row, 'studentNumber'),
      name: readStudentName(row),
      grade: readGrade(row, 'grade'),
      email: readEmail(row, 'email'),
      location: row.getLocation('studentNumber'),
    };
    if (row.hasError) return rowStudent;

    const student = getOrInsert(this.studentsByNumber, rowStudent.studentNumber, () => rowStudent);
    assertWithinLimit('students', this.studentsByNumber.size, rowStudent.location);
    if (
      student.name !== rowStudent.name &&
      buildCompactKey(student.name) !== buildCompactKey(rowStudent.name)
    ) {
      row.addError('studentNumber', describeSharedNumber(rowStudent, student));
    }
    student.grade ??= rowStudent.grade;
    student.email ??= rowStudent.email;
    for (const field of ['grade', 'email'] as const) {
      if (row.hasError || rowStudent[field] === null || rowStudent[field] === student[field]) continue;
      row.addWarning(field, {
        en: `An earlier row gives ${quoteValue(String(student[field]))} for this student, and that is used.`,
        es: `Una fila anterior indica ${quoteValue(String(student[field]))} para este estudiante, y se usa ese valor.`,
      });
    }
    return student;
  }
}
