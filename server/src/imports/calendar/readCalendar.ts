import type { ImportFile } from '@bellpack/domain/imports/importUpload';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';

import { ArchiveExtractor } from '../files/zipArchive';
import type { ImportContext } from '../importContext';
import { readWithTimeout } from '../readWithTimeout';
import { createHeaderScorer } from '../sheets/columns';
import { readSheets } from '../sheets/readSheets';
import { applyTitleMappings } from './applyTitleMappings';
import { calendarSheetFormat } from './calendarSheetFormat';
import { isIcsFile } from './icsComponents';
import { expandDayRanges, type ImportedDay } from './importedDay';
import { type CalendarLabels, readCalendarSheets } from './readCalendarSheets';
import type { ImportedEvents } from './readIcsFiles';

// No count limits this work: one short RRULE can take seconds and produce no occurrence.
const ICS_TIMEOUT_MILLISECONDS = 30_000;

const CALENDAR_PATH_PATTERN = /\.(ics|ical|csv|tsv|xlsx)$/i;

interface CalendarSchool extends CalendarLabels {
  timezone: string;
  today: CalendarDate;
}

export interface ImportedCalendar extends ImportedEvents {
  daysByDate: Map<CalendarDate, ImportedDay>;
}

async function readEvents(
  icsFiles: readonly ImportFile[],
  school: CalendarSchool,
  { problems }: ImportContext,
): Promise<ImportedEvents> {
  if (icsFiles.length === 0) return { events: [], seriesIds: [] };
  // node-ical and html-to-text are slow to load.
  const { readIcsFiles } = await import('./readIcsFiles');
  return readWithTimeout(
    () => readIcsFiles(icsFiles, school.timezone, school.today, problems),
    ICS_TIMEOUT_MILLISECONDS,
  );
}

/** Reads calendar sheets and .ics files, loose or zipped. */
export async function readCalendar(
  files: readonly ImportFile[],
  school: CalendarSchool,
  context: ImportContext,
): Promise<ImportedCalendar> {
  const extractor = new ArchiveExtractor();
  const expandedFiles = extractor.expandArchives(files, CALENDAR_PATH_PATTERN);
  const sheetFiles = expandedFiles.filter((file) => !isIcsFile(file));
  const sheets = await readSheets(sheetFiles, createHeaderScorer(calendarSheetFormat.columns), extractor);
  const sheetRanges = sheets.length > 0 ? readCalendarSheets(sheets, school, context) : [];
  const { events: allEvents, seriesIds } = await readEvents(expandedFiles.filter(isIcsFile), school, context);
  const { events, dayRanges } = applyTitleMappings(allEvents, school, context.mappings);
  return { events, seriesIds, daysByDate: expandDayRanges([...sheetRanges, ...dayRanges], context.problems) };
}
