import type { ImportContext } from '../importContext';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from '../sheets/tableRow';
import { truncateText } from '../values/cleanText';
import { resolveDateOrder } from '../values/dateCells';
import { type ExportFileSet, type ExportRow, reportUnknownReference } from './exportFiles';
import type { ImportedCourse, ImportedRoster, ImportedTerm } from './importedRoster';
import type { MeetingReader } from './meetingReader';
import { enrollBatch, readEnrollmentBatches } from './oneRosterEnrollments';
import {
  classesFile,
  enrollmentsFile,
  isMarkedDeleted,
  manifestFile,
  orgsFile,
  readIdList,
  sessionsFile,
  usersFile,
} from './oneRosterFiles';
import { OneRosterPeople } from './oneRosterPeople';
import { readRequiredIdentifier } from './personCells';
import { selectSourceSchool } from './sourceSchool';
import { TermReader } from './termReader';

function warnOfDeltaExport(files: ExportFileSet): void {
  files.visitRows(manifestFile, (row) => {
    if (row.getText('propertyName') !== 'file.enrollments' || row.getText('value') !== 'delta') return;
    row.addWarning('value', {
      en: 'This is a delta export, but it is read as complete: a listed student loses the classes that it leaves out. Use a bulk export if you can.',
      es: 'Esta exportación es parcial (delta), pero se lee como completa: cada estudiante incluido pierde las clases que no aparezcan. Si puedes, usa una exportación completa (bulk).',
    });
  });
}

function listSchoolNames(files: ExportFileSet): Map<string, string> {
  const namesById = new Map<string, string>();
  files.visitRows(classesFile, (row) => {
    if (!isMarkedDeleted(row)) namesById.set(row.getText('schoolSourcedId'), '');
  });
  files.visitRows(orgsFile, (row) => {
    const id = row.getText('sourcedId');
    const isSchool = row.getText('type').toLowerCase() === 'school' && !isMarkedDeleted(row);
    if (isSchool || namesById.has(id)) namesById.set(id, row.getText('name'));
  });
  namesById.delete('');
  return namesById;
}

/** Returns "Math 3" for "Math 3 - Room 12", because the app shows the room beside the title. */
function removeRoomSuffix(title: string, room: string): string {
  const suffix = ` - ${room}`;
  return title.endsWith(suffix) ? title.slice(0, -suffix.length) : title;
}

/** Reads a OneRoster 1.1 or 1.2 CSV export. */
export function readOneRoster(
  files: ExportFileSet,
  meetingReader: MeetingReader,
  context: ImportContext,
): ImportedRoster {
  files.assertHasFiles(usersFile);
  if (files.hasFile(classesFile) || files.hasFile(enrollmentsFile))
    files.assertHasFiles(classesFile, enrollmentsFile);
  warnOfDeltaExport(files);
  const schoolId = selectSourceSchool(listSchoolNames(files), context);
  const people = new OneRosterPeople(files, schoolId);

  const termReader = new TermReader({ name: 'title', start: 'startDate', end: 'endDate' }, context);
  const sessionRowsById = new Map<string, ExportRow<typeof sessionsFile>>();
  files.visitRows(sessionsFile, (row) => {
    if (!isMarkedDeleted(row)) sessionRowsById.set(row.getText('sourcedId'), row);
  });

  function readClassTerms(row: ExportRow<typeof classesFile>): ImportedTerm[] {
    const sessionRows = readIdList(row, 'termSourcedIds').map((id) => sessionRowsById.get(id));
    if (sessionRows.includes(undefined)) reportUnknownReference(row, 'termSourcedIds', sessionsFile);
    return sessionRows.flatMap((sessionRow) => (sessionRow ? termReader.readTerms(sessionRow) : []));
  }

  function readCourse(row: ExportRow<typeof classesFile>, externalId: string): ImportedCourse {
    const room = row.getText('location', MAX_NAME_LENGTH);
    return {
      externalId,
      title: removeRoomSuffix(row.getRequiredText('title', MAX_NAME_LENGTH), room),
      section: truncateText(row.getText('classCode'), MAX_LABEL_LENGTH),
      room,
      periodGroup: null,
      terms: readClassTerms(row),
      meetings: meetingReader.readMeetings(row, 'periods'),
      teachers: [],
      enrollments: new Map(),
    };
  }

  const coursesById = new Map<string, ImportedCourse | null>();
  files.visitRows(classesFile, (row) => {
    const id = readRequiredIdentifier(row, 'sourcedId');
    const isAtSchool = schoolId === null || row.getText('schoolSourcedId') === schoolId;
    if (!coursesById.get(id))
      coursesById.set(id, isAtSchool && !isMarkedDeleted(row) ? readCourse(row, id) : null);
  });

  const batches = readEnrollmentBatches(files, coursesById, people);
  const enrollmentDateCells = batches.flatMap(({ startCell, endCell }) => [startCell, endCell]);
  const dateOrder = resolveDateOrder([...termReader.listDateCells(), ...enrollmentDateCells], context);
  termReader.resolveDates(dateOrder);
  for (const batch of batches) enrollBatch(batch, dateOrder, context);

  return {
    students: people.listNumberedStudents(context),
    teachers: people.listTeachers(),
    courses: [...coursesById.values()].filter((course) => course !== null),
    hasDaysColumn: false,
    hasEnrollmentDates: true,
  };
}
