import { NO_TARGET } from '@bellpack/domain/imports/importOptions';
import type { ImportFile } from '@bellpack/domain/imports/importUpload';
import { type CalendarDate, countDaysBetween } from '@bellpack/domain/time/calendarDate';

import { groupByKey } from '../collections';
import { ArchiveExtractor } from '../files/zipArchive';
import type { ImportContext } from '../importContext';
import { buildMappingOptions, type MappingOption } from '../mappingRegistry';
import { readWithTimeout } from '../readWithTimeout';
import { createHeaderScorer } from '../sheets/columns';
import { readSheets } from '../sheets/readSheets';
import { MAX_LABEL_LENGTH } from '../sheets/tableRow';
import { truncateText } from '../values/cleanText';
import { createLabelMatcher, createLabelNormalizer } from '../values/labels';
import { buildTextKey } from '../values/matchKeys';
import { calendarSheetFormat } from './calendarSheetFormat';
import { NO_SCHOOL_OPTION, parseClosure } from './closureText';
import { isIcsFile } from './icsComponents';
import { expandDayRanges, type ImportedDay, type ImportedDayRange, MAX_NOTE_LENGTH } from './importedDay';
import { type CalendarLabels, readCalendarSheets } from './readCalendarSheets';
import type { ImportedEvent, ImportedEvents } from './readIcsFiles';

// No count limits this work: one short RRULE can take seconds and produce no occurrence.
const ICS_TIMEOUT_MILLISECONDS = 30_000;

const CALENDAR_PATH_PATTERN = /\.(ics|ical|csv|tsv|xlsx)$/i;
/** A closure wins over a rotation entry that repeats on the same date. */
const CLOSURE_PRECEDENCE = -1;

export interface CalendarSchool extends CalendarLabels {
  timezone: string;
  today: CalendarDate;
}

export interface ImportedCalendar extends ImportedEvents {
  daysByDate: Map<CalendarDate, ImportedDay>;
}

function listTitleOptions(dayType: string, dayTypes: readonly string[]): MappingOption[] {
  const canBeNewDayType = dayType.length <= MAX_LABEL_LENGTH && !dayTypes.includes(dayType);
  return [
    { target: NO_TARGET, label: { en: 'Event', es: 'Evento' } },
    NO_SCHOOL_OPTION,
    ...buildMappingOptions(dayTypes),
    ...(canBeNewDayType ? [{ target: dayType, label: { en: 'New day type', es: 'Nuevo tipo de día' } }] : []),
  ];
}

/** Turns the all-day entries whose title the admin mapped into calendar days. All other entries stay events. */
function applyTitleMappings(
  allEvents: readonly ImportedEvent[],
  { dayTypes, bellSchedules }: CalendarLabels,
  { mappings }: ImportContext,
): { events: ImportedEvent[]; dayRanges: ImportedDayRange[] } {
  const normalizeDayType = createLabelNormalizer('day', dayTypes);
  const matchScheduleName = createLabelMatcher(
    'bellSchedule',
    bellSchedules.map(({ name }) => name),
  );
  const titleGroups = groupByKey(
    allEvents.filter(({ bounds }) => bounds.allDay).map(({ title }) => title),
    buildTextKey,
  );
  for (const [title = ''] of [...titleGroups.values()].sort(
    (first, second) => second.length - first.length,
  )) {
    const target = mappings.getTarget('allDayTitle', title) ?? NO_TARGET;
    mappings.addPrompt({
      kind: 'allDayTitle',
      source: title,
      target,
      options: listTitleOptions(normalizeDayType(title), dayTypes),
    });
  }

  const events: ImportedEvent[] = [];
  const dayRanges: ImportedDayRange[] = [];
  for (const event of allEvents) {
    const { bounds, title, sourceLocation: location } = event;
    const target = bounds.allDay && mappings.getTarget('allDayTitle', title);
    if (!bounds.allDay || !target) {
      events.push(event);
    } else if (parseClosure(target)) {
      const day = {
        noSchool: true,
        dayType: null,
        bellScheduleId: null,
        note: truncateText(title, MAX_NOTE_LENGTH),
      };
      dayRanges.push({ ...bounds, day, location, precedence: CLOSURE_PRECEDENCE });
    } else {
      const dayType = normalizeDayType(truncateText(target, MAX_LABEL_LENGTH));
      const scheduleName = matchScheduleName(dayType);
      const bellScheduleId = bellSchedules.find(({ name }) => name === scheduleName)?.id;
      const day = { noSchool: false, dayType, bellScheduleId };
      dayRanges.push({
        ...bounds,
        day,
        location,
        precedence: countDaysBetween(bounds.startsOn, bounds.endsOn),
      });
    }
  }
  return { events, dayRanges };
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
  const { events, dayRanges } = applyTitleMappings(allEvents, school, context);
  return { events, seriesIds, daysByDate: expandDayRanges([...sheetRanges, ...dayRanges], context.problems) };
}
