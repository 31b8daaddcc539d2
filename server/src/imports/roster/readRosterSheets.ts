import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from '@bellpack/domain/models/primitives';

import { getOrInsert } from '../collections';
import type { ImportContext } from '../importContext';
import { assertWithinLimit } from '../limits';
import { ProblemLog } from '../problemLog';
import type { Sheet } from '../sheets/sheet';
import { locateFormatTables, visitFormatRows } from '../sheets/sheetFormat';
import { type Table, visitTableRows } from '../sheets/table';
import type { TableRow } from '../sheets/tableRow';
import { removeZeroFraction } from '../values/cleanText';
import { resolveDateOrder } from '../values/dateCells';
import type { ImportedPerson, ImportedRoster } from './importedRoster';
import type { MeetingReader } from './meetingReader';
import { type RosterField, rosterSheetFormat } from './rosterSheetFormat';
import { buildSheetCourses, type CourseDetails } from './sheetCourses';
import { SheetPeople } from './sheetPeople';
import { selectSourceSchool } from './sourceSchool';
import { TermReader } from './termReader';

const COURSE_FIELDS = [
  'course',
  'section',
  'teacher',
  'room',
  'period',
  'days',
  'term',
  'termStart',
  'termEnd',
  'group',
] as const;

function listSchoolNames(tables: readonly Table<RosterField>[]): Map<string, string> {
  const namesById = new Map<string, string>();
  for (const table of tables.filter(({ columnIndexes }) => columnIndexes.has('school'))) {
    // The second pass reports the problems of these rows.
    visitTableRows(table, new ProblemLog(), (row) => {
      const name = row.getText('school');
      if (name !== '') namesById.set(name, name);
    });
  }
  return namesById;
}

/** Reads sheets that have a row for each student and class. */
export function readRosterSheets(
  sheets: readonly Sheet[],
  meetingReader: MeetingReader,
  context: ImportContext,
): ImportedRoster {
  const tables = locateFormatTables(sheets, rosterSheetFormat, context);
  const sourceSchool = selectSourceSchool(listSchoolNames(tables), context);
  const people = new SheetPeople();
  const termReader = new TermReader({ name: 'term', start: 'termStart', end: 'termEnd' }, context);
  const detailsByText = new Map<string, CourseDetails>();
  const detailsByStudent = new Map<ImportedPerson, CourseDetails[]>();
  let enrollmentCount = 0;

  function readCourseDetails(row: TableRow<RosterField>): CourseDetails {
    return {
      title: row.getRequiredText('course', MAX_NAME_LENGTH),
      section: removeZeroFraction(row.getText('section', MAX_LABEL_LENGTH)),
      room: removeZeroFraction(row.getText('room', MAX_NAME_LENGTH)),
      periodGroup: meetingReader.readGroup(row, 'group'),
      terms: termReader.readTerms(row),
      meetings: meetingReader.readMeetings(row, 'period', 'days'),
      teachers: people.readTeachers(row),
    };
  }

  visitFormatRows(tables, context.problems, (row) => {
    if (sourceSchool !== null && row.getRequiredText('school') !== sourceSchool) return;
    const student = people.readStudent(row);
    if (!row.hasColumn('course') || (!row.getUncheckedText('course') && !row.getUncheckedText('period'))) {
      return;
    }

    const text = COURSE_FIELDS.map((field) => row.getUncheckedText(field)).join('\n');
    const details = detailsByText.get(text) ?? readCourseDetails(row);
    if (row.hasError) return;
    detailsByText.set(text, details);
    getOrInsert(detailsByStudent, student, () => []).push(details);
    enrollmentCount += 1;
    assertWithinLimit('enrollments', enrollmentCount, row.getLocation());
  });
  termReader.resolveDates(resolveDateOrder(termReader.listDateCells(), context));

  return {
    students: people.listStudents(),
    teachers: people.listTeachers(),
    courses: buildSheetCourses(detailsByStudent),
    hasDaysColumn: tables.some(({ columnIndexes }) => columnIndexes.has('days')),
    hasEnrollmentDates: false,
    delta: null,
  };
}
