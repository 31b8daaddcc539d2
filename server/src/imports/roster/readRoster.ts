import type { ImportFile } from '@bellpack/domain/imports/importUpload';

import type { ImportContext } from '../importContext';
import { assertWithinLimit } from '../limits';
import { createHeaderScorer, defineStandardColumns } from '../sheets/columns';
import { readSheets } from '../sheets/readSheets';
import type { Sheet } from '../sheets/sheet';
import { locateTable } from '../sheets/table';
import { CLEVER_FILES } from './cleverFiles';
import { ExportFileSet } from './exportFiles';
import { type ImportedRoster, listDistinctMeetings } from './importedRoster';
import { MeetingReader, type SchoolLabels } from './meetingReader';
import { readClever } from './readClever';
import { readOneRoster } from './readOneRoster';
import { readRosterSheets } from './readRosterSheets';
import { rosterSheetFormat } from './rosterSheetFormat';

function hasHeaders(sheet: Sheet, headers: readonly string[]): boolean {
  return locateTable(sheet, defineStandardColumns(headers)).columnIndexes.size === headers.length;
}

function isClassListSheet(sheet: Sheet): boolean {
  const { columnIndexes } = locateTable(sheet, rosterSheetFormat.columns);
  return columnIndexes.has('studentNumber') && columnIndexes.has('course');
}

function readDetectedFormat(
  sheets: readonly Sheet[],
  meetingReader: MeetingReader,
  context: ImportContext,
): ImportedRoster {
  const files = new ExportFileSet(sheets, context.problems);
  if (sheets.some((sheet) => hasHeaders(sheet, ['sourcedId']))) {
    return readOneRoster(files, meetingReader, context);
  }
  const hasCleverFile = CLEVER_FILES.some((file) =>
    files
      .listSheets(file)
      .some((sheet) => hasHeaders(sheet, file.requiredFields) && !isClassListSheet(sheet)),
  );
  return hasCleverFile
    ? readClever(files, meetingReader, context)
    : readRosterSheets(sheets, meetingReader, context);
}

/** Reads OneRoster files, Clever files, or sheets with a row for each student and class. */
export async function readRoster(
  files: readonly ImportFile[],
  schoolLabels: SchoolLabels,
  context: ImportContext,
): Promise<ImportedRoster> {
  const sheets = await readSheets(
    files,
    createHeaderScorer([...rosterSheetFormat.columns, ...defineStandardColumns(['sourcedId', 'School_id'])]),
  );
  const meetingReader = new MeetingReader(schoolLabels, context);
  const roster = readDetectedFormat(sheets, meetingReader, context);
  meetingReader.resolveDayTypes();
  for (const course of roster.courses) course.meetings = listDistinctMeetings(course.meetings);
  assertWithinLimit('courses', roster.courses.length, {});
  if (roster.students.length === 0 && !roster.delta && context.problems.errorCount === 0) {
    context.problems.addError(
      {},
      { en: 'The file lists no students.', es: 'El archivo no incluye ningún estudiante.' },
    );
  }
  return roster;
}
