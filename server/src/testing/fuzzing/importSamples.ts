import type { ImportKind, SheetKind } from '@bellpack/domain/imports/importOptions';
import type { ImportFile } from '@bellpack/domain/imports/importUpload';
import { buildSheetTemplate } from '@bellpack/domain/imports/sheetTemplates';
import writeWorkbook, { type SheetData } from 'write-excel-file/node';

import { buildOneRosterFiles, buildTextFile, buildZipFile } from '../importFiles';
import { PNG_BYTES } from '../routeTable/routeFixture';

const CLEVER_FILES = [
  buildTextFile('schools.csv', 'School_id,School_name', 'n,North'),
  buildTextFile(
    'students.csv',
    'School_id,Student_id,Student_number,Last_name,First_name,Grade',
    'n,a1,0071,Ruiz,Ana,K',
    'n,a2,72,Dunn,Cy,3',
  ),
  buildTextFile('teachers.csv', 'School_id,Teacher_id,Last_name,First_name', 'n,t1,Cho,Ben', 'n,t2,Fox,Gil'),
  buildTextFile(
    'sections.csv',
    'School_id,Section_id,Teacher_id,Teacher_2_id,Course_name,Period,Term_name,Term_start,Term_end',
    'n,c1,t1,t2,Art,1,Spring,01/04/2027,06/03/2027',
    'n,c2,t2,,Music,2-3(A),Spring,01/04/2027,06/03/2027',
  ),
  buildTextFile('enrollments.csv', 'School_id,Student_id,Section_id', 'n,a1,c1', 'n,a2,c2'),
];

const ICS_TEXT = `BEGIN:VCALENDAR
BEGIN:VTIMEZONE
TZID:Custom
BEGIN:STANDARD
DTSTART:19701101T020000
TZOFFSETFROM:-0500
TZOFFSETTO:-0600
RRULE:FREQ=YEARLY;BYMONTH=11;BYDAY=1SU
END:STANDARD
END:VTIMEZONE
BEGIN:VEVENT
UID:rehearsal
SUMMARY:Rehearsal
LOCATION:Gym
DESCRIPTION:<p>Bring a <a href="https://school.example">script</a></p>
DTSTART;TZID=America/Chicago:20270114T153000
DTEND;TZID=America/Chicago:20270114T170000
RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=TH;UNTIL=20270401T000000Z
EXDATE;TZID=America/Chicago:20270128T153000
RDATE:20270501T200000Z
END:VEVENT
BEGIN:VEVENT
UID:rehearsal
SEQUENCE:1
RECURRENCE-ID;TZID=America/Chicago:20270211T153000
SUMMARY:Dress rehearsal
DTSTART;TZID=Custom:20270212T153000
DURATION:PT2H
END:VEVENT
BEGIN:VEVENT
UID:workday
SUMMARY:No school
DTSTART;VALUE=DATE:20270215
DTEND;VALUE=DATE:20270216
RRULE:FREQ=MONTHLY;BYMONTHDAY=15;COUNT=3
END:VEVENT
END:VCALENDAR`;

function buildTemplateFile(kind: SheetKind): ImportFile {
  return { name: `${kind}.csv`, bytes: buildSheetTemplate(kind, 'en') };
}

async function buildWorkbookFile(...rows: SheetData): Promise<ImportFile> {
  return { name: 'list.xlsx', bytes: await writeWorkbook(rows).toBuffer() };
}

const rosterWorkbook = await buildWorkbookFile(
  ['Student number', 'Name', 'Grade', 'Course', 'Period'],
  [{ value: 71, format: '000000' }, 'Ana Ruiz', 9, { value: 'Art', rowSpan: 2 }, 1],
  [72, 'Cy Dunn', 10, null, 1],
);
const bellWorkbook = await buildWorkbookFile(
  ['Schedule', 'Period', 'Start', 'End'],
  ['Exams', 1, { value: 0.375, format: 'h:mm' }, { value: 0.5, format: 'h:mm' }],
);
const calendarWorkbook = await buildWorkbookFile(
  ['Date', 'Day type'],
  [{ value: new Date('2027-03-18'), format: 'mm/dd/yyyy' }, 'A day'],
);

/** A valid import in each supported format. */
export const IMPORT_SAMPLES: { kind: ImportKind; format: string; files: ImportFile[] }[] = [
  { kind: 'roster', format: 'CSV', files: [buildTemplateFile('roster')] },
  { kind: 'roster', format: 'XLSX', files: [rosterWorkbook] },
  { kind: 'roster', format: 'OneRoster zip', files: [buildZipFile(buildOneRosterFiles())] },
  { kind: 'roster', format: 'Clever', files: CLEVER_FILES },
  { kind: 'bells', format: 'CSV', files: [buildTemplateFile('bells')] },
  { kind: 'bells', format: 'XLSX', files: [bellWorkbook] },
  { kind: 'calendar', format: 'CSV', files: [buildTemplateFile('calendar')] },
  { kind: 'calendar', format: 'XLSX', files: [calendarWorkbook] },
  { kind: 'calendar', format: 'ICS', files: [buildTextFile('calendar.ics', ICS_TEXT)] },
  { kind: 'photos', format: 'zip', files: [buildZipFile([{ name: '0048213.png', bytes: PNG_BYTES }])] },
];
