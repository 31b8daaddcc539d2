import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from '@bellpack/domain/models/primitives';

import type { ImportContext } from '../importContext';
import { truncateText } from '../values/cleanText';
import { resolveDateOrder } from '../values/dateCells';
import { type ExportFileSet, type ExportRow, reportUnknownReference } from './exportFiles';
import type { ImportedCourse, ImportedRoster, ImportedTerm } from './importedRoster';
import type { MeetingReader } from './meetingReader';
import { readOneRosterDelta } from './oneRosterDelta';
import { enrollBatch, readEnrollmentBatches } from './oneRosterEnrollments';
import {
  classesFile,
  enrollmentsFile,
  isMarkedDeleted,
  orgsFile,
  readIdList,
  rolesFile,
  sessionsFile,
  usersFile,
} from './oneRosterFiles';
import { OneRosterPeople, readRosterRole } from './oneRosterPeople';
import { readRequiredIdentifier } from './personCells';
import { selectSourceSchool } from './sourceSchool';
import { TermReader } from './termReader';

function listStudentOrgIds(files: ExportFileSet): string[] {
  const ids: string[] = [];
  files.visitRows(usersFile, (row) => {
    if (readRosterRole(row) === 'student') ids.push(...readIdList(row, 'orgSourcedIds'));
  });
  files.visitRows(rolesFile, (row) => {
    if (readRosterRole(row) === 'student') ids.push(row.getText('orgSourcedId'));
  });
  return ids;
}

function listSchoolNames(files: ExportFileSet): Map<string, string> {
  const namesById = new Map<string, string>();
  files.visitRows(classesFile, (row) => {
    if (!isMarkedDeleted(row)) namesById.set(row.getText('schoolSourcedId'), '');
  });
  let hasOrgs = false;
  files.visitRows(orgsFile, (row) => {
    hasOrgs = true;
    const id = row.getText('sourcedId');
    const isSchool = row.getText('type').toLowerCase() === 'school' && !isMarkedDeleted(row);
    if (isSchool || namesById.has(id)) namesById.set(id, row.getText('name'));
  });
  if (!hasOrgs) for (const id of listStudentOrgIds(files)) namesById.set(id, '');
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
  const delta = readOneRosterDelta(files);
  if (!delta) {
    const hasCourses = files.hasFile(classesFile) || files.hasFile(enrollmentsFile);
    files.assertHasFiles(usersFile, ...(hasCourses ? [classesFile, enrollmentsFile] : []));
  }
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
    if (!coursesById.get(id)) {
      coursesById.set(id, isAtSchool && !isMarkedDeleted(row) ? readCourse(row, id) : null);
    }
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
    delta,
  };
}
