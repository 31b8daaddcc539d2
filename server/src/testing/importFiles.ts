import { DEFAULT_IMPORT_OPTIONS, type ImportMapping } from '@bellpack/domain/imports/importOptions';
import type { ImportFile } from '@bellpack/domain/imports/importUpload';
import { zipSync } from 'fflate';

import { createImportContext, type ImportContext } from '../imports/importContext';

export function buildTextFile(name: string, ...lines: string[]): ImportFile {
  return { name, bytes: Buffer.from(lines.join('\n')) };
}

export function buildZipFile(files: ImportFile[]): ImportFile {
  return {
    name: 'export.zip',
    bytes: zipSync(Object.fromEntries(files.map(({ name, bytes }) => [name, bytes]))),
  };
}

/** Each of `entries` holds the content lines of one VEVENT. */
export function buildIcsFile(...entries: string[][]): ImportFile {
  const lines = entries.flatMap((entryLines) => ['BEGIN:VEVENT', ...entryLines, 'END:VEVENT']);
  return buildTextFile('calendar.ics', 'BEGIN:VCALENDAR', ...lines, 'END:VCALENDAR');
}

const ONE_ROSTER_LINES = {
  orgs: ['sourcedId,status,name,type', 'd1,,Valley District,district', 's1,,North High,school'],
  academicSessions: ['sourcedId,status,title,startDate,endDate', 'fall,,Fall,2026-08-17,2027-01-22'],
  users: [
    'sourcedId,status,orgSourcedIds,role,givenName,familyName,identifier,grades,password',
    'u1,,s1,student,Ana,Ruiz,0071,09,secret-password',
    't1,,s1,teacher,Ben,Cho,,,',
  ],
  classes: [
    'sourcedId,status,title,location,schoolSourcedId,termSourcedIds,periods',
    'c1,,Algebra,12,s1,fall,1',
  ],
  enrollments: [
    'sourcedId,status,classSourcedId,userSourcedId,role,beginDate,endDate',
    'e1,,c1,u1,student,2026-08-17,2026-10-30',
    'e2,,c1,t1,teacher,,',
  ],
};

/** Returns a OneRoster 1.1 export of one student, teacher and class, with `addedLines` appended to its files. */
export function buildOneRosterFiles(addedLines: Record<string, string[]> = {}): ImportFile[] {
  return Object.entries(ONE_ROSTER_LINES).map(([name, lines]) =>
    buildTextFile(`${name}.csv`, ...lines, ...(addedLines[name] ?? [])),
  );
}

/** Runs a reader. `result` is undefined after a fatal error. */
export async function runReader<Result>(
  readFiles: (context: ImportContext) => Promise<Result>,
  mappings: ImportMapping[] = [],
) {
  const context = createImportContext({ ...DEFAULT_IMPORT_OPTIONS, mappings }, true);
  const result = await readFiles(context).catch((error) => context.problems.addFatalError(error));
  const [errors, warnings] = [context.problems.errors, context.problems.warnings].map((problems) =>
    problems.map((problem) => ({ ...problem, message: problem.message.en })),
  );
  return {
    result: result as Result,
    errors: errors!,
    warnings: warnings!,
    prompts: context.mappings.listPrompts(),
  };
}
