import type { TermInput } from '@bellpack/domain/calendar/calendarInputs';
import type {
  ImportMapping,
  ImportOptions,
  MappingKind,
  SheetKind,
} from '@bellpack/domain/imports/importOptions';
import { type Command, Option } from 'commander';

import { DATE_ORDERS } from '../imports/values/dates';
import { exportEvents } from '../services/imports/exportEvents';
import { exportRoster } from '../services/imports/exportRoster';
import { collectMapping, collectTerm, readImportFiles } from './importArguments';
import { buildImportOutput } from './importOutput';
import { runSchoolCommand } from './runCommand';

interface ImportCommandOptions {
  schoolId: string;
  dryRun?: boolean;
  map?: ImportMapping[];
  dateOrder?: string;
  sourceSchoolId?: string;
  studentNumberColumn?: string;
  term?: TermInput[];
  deactivateMissing?: boolean;
}

function listSingleMapping(kind: MappingKind, target: string | undefined): ImportMapping[] {
  return target === undefined ? [] : [{ kind, source: '', target }];
}

function buildImportOptions(options: ImportCommandOptions): ImportOptions {
  return {
    mappings: [
      ...(options.map ?? []),
      ...listSingleMapping('dateOrder', options.dateOrder),
      ...listSingleMapping('sourceSchool', options.sourceSchoolId),
      ...listSingleMapping('studentNumberColumn', options.studentNumberColumn),
    ],
    terms: options.term ?? [],
    shouldDeactivateMissing: options.deactivateMissing ?? false,
  };
}

function addImportCommand(program: Command, kind: SheetKind): Command {
  return program
    .command(`import-${kind}`)
    .argument('<file...>')
    .requiredOption('--school-id <id>')
    .option('--dry-run', 'report the changes without making them')
    .option(
      '--map <kind:source=target>',
      'map a text in the file, such as "column:Pupil=Name"; repeatable',
      collectMapping,
    )
    .action((paths: string[], options: ImportCommandOptions) =>
      runSchoolCommand(options.schoolId, async (context) => {
        // The other commands start faster without the readers.
        const { runImport } = await import('../services/imports/runImport');
        const files = await readImportFiles(paths);
        const request = {
          kind,
          files,
          options: buildImportOptions(options),
          isDryRun: options.dryRun ?? false,
          isInteractive: false,
        };
        return buildImportOutput(await runImport(context, request));
      }),
    );
}

export function addImportCommands(program: Command): void {
  const dateOrderOption = new Option('--date-order <order>', 'how to read 03/04/2027').choices(DATE_ORDERS);

  addImportCommand(program, 'bells').description('import bell schedules from sheets');
  addImportCommand(program, 'calendar')
    .description('import calendar days from sheets, and events from .ics files')
    .addOption(dateOrderOption);
  addImportCommand(program, 'roster')
    .description('import students, teachers, courses and enrollments from OneRoster, Clever or sheets')
    .option('--source-school-id <id>', 'the school to import from a file that has several')
    .option('--student-number-column <header>', 'the OneRoster or Clever column of student numbers')
    .option(
      '--term <name=start..end>',
      'the dates of a term that the file only names; repeatable',
      collectTerm,
    )
    .option('--deactivate-missing', 'deactivate the students that the file does not list')
    .addOption(dateOrderOption);

  program
    .command('export-roster')
    .description('print the active students and teachers with their courses')
    .requiredOption('--school-id <id>')
    .action(({ schoolId }: { schoolId: string }) => runSchoolCommand(schoolId, exportRoster));
  program
    .command('export-events')
    .description("print all events in the school's local time")
    .requiredOption('--school-id <id>')
    .action(({ schoolId }: { schoolId: string }) => runSchoolCommand(schoolId, exportEvents));
}
