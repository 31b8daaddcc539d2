import { type RosterRole, rosterRoleSchema } from '@bellpack/domain/models/membership';

import { getOrInsert } from '../collections';
import type { ImportContext } from '../importContext';
import type { TableRow } from '../sheets/tableRow';
import {
  assignStudentNumbers,
  type ExportFileSet,
  type ExportRow,
  reportUnknownReference,
} from './exportFiles';
import type { ImportedPerson } from './importedRoster';
import { isMarkedDeleted, readIdList, rolesFile, usersFile } from './oneRosterFiles';
import { readEmail, readGrade, readIdentifier, readRequiredIdentifier, readSplitName } from './personCells';

type UserRow = ExportRow<typeof usersFile>;

export function readRosterRole<Field extends string>(row: TableRow<Field | 'role'>): RosterRole | undefined {
  const text = row.getText('role').toLowerCase();
  return rosterRoleSchema.options.find((role) => role === text);
}

/** The students and teachers of one school: the users with that role there, and those enrolled in its classes. */
export class OneRosterPeople {
  private readonly userRowsById = new Map<string, UserRow>();
  private readonly peopleByRole = {
    student: new Map<UserRow, ImportedPerson>(),
    teacher: new Map<UserRow, ImportedPerson>(),
  };

  /** A null `schoolId` selects every user. */
  constructor(files: ExportFileSet, schoolId: string | null) {
    files.visitRows(usersFile, (row) => {
      if (this.userRowsById.size === 0 && !row.hasColumn('role')) files.assertHasFiles(rolesFile);
      const id = readRequiredIdentifier(row, 'sourcedId');
      const earlierRow = this.userRowsById.get(id);
      const userRow = earlierRow && !isMarkedDeleted(earlierRow) ? earlierRow : row;
      this.userRowsById.set(id, userRow);
      const role = readRosterRole(row);
      const isAtSchool = schoolId === null || readIdList(row, 'orgSourcedIds').includes(schoolId);
      if (role && isAtSchool && !isMarkedDeleted(row)) this.addPerson(userRow, role);
    });
    files.visitRows(rolesFile, (row) => {
      const role = readRosterRole(row);
      const isAtSchool = schoolId === null || row.getText('orgSourcedId') === schoolId;
      if (!role || !isAtSchool || isMarkedDeleted(row)) return;
      const person = this.addReferencedPerson(row, role);
      if (person && role === 'student') person.grade ??= readGrade(row, 'grade');
    });
  }

  /** Returns undefined if the user is unknown or marked as deleted. */
  addReferencedPerson<Field extends string>(
    row: TableRow<Field | 'userSourcedId'>,
    role: RosterRole,
  ): ImportedPerson | undefined {
    const userRow = this.userRowsById.get(readIdentifier(row, 'userSourcedId'));
    if (!userRow) reportUnknownReference(row, 'userSourcedId', usersFile);
    return userRow && !isMarkedDeleted(userRow) ? this.addPerson(userRow, role) : undefined;
  }

  listNumberedStudents(context: ImportContext): ImportedPerson[] {
    const rowsByStudent = new Map([...this.peopleByRole.student].map(([row, student]) => [student, row]));
    assignStudentNumbers(
      rowsByStudent,
      { preferred: 'identifier', fallback: 'sourcedId', alternatives: ['username', 'userMasterIdentifier'] },
      context,
    );
    return [...rowsByStudent.keys()];
  }

  listTeachers(): ImportedPerson[] {
    return [...this.peopleByRole.teacher.values()];
  }

  private addPerson(row: UserRow, role: RosterRole): ImportedPerson {
    return getOrInsert(this.peopleByRole[role], row, () => ({
      externalId: row.getUncheckedText('sourcedId'),
      name: readSplitName(row, 'givenName', 'familyName'),
      studentNumber: null,
      grade: role === 'student' ? readGrade(row, 'grades') : null,
      email: readEmail(row, 'email'),
      location: row.getLocation(),
    }));
  }
}
