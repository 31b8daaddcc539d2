import { type CalendarDate, calendarDateSchema } from '@bellpack/domain/time/calendarDate';
import { type Command, InvalidArgumentError } from 'commander';

import { exportSchedule } from '../services/calendar/exportSchedule';
import { runSchoolCommand } from './runCommand';

interface ExportScheduleOptions {
  schoolId: string;
  from: CalendarDate;
  to: CalendarDate;
  studentNumber?: string;
}

function parseDateOption(value: string): CalendarDate {
  if (!calendarDateSchema.safeParse(value).success)
    throw new InvalidArgumentError('Expected a date as YYYY-MM-DD.');
  return value;
}

export function addScheduleCommands(program: Command): void {
  program
    .command('export-schedule')
    .description("print each date's day type, periods and, for one student, classes")
    .requiredOption('--school-id <id>')
    .requiredOption('--from <date>', 'first date', parseDateOption)
    .requiredOption('--to <date>', 'last date', parseDateOption)
    .option('--student-number <number>')
    .action(({ schoolId, from, to, studentNumber }: ExportScheduleOptions) => {
      if (to < from) throw new RangeError(`--to ${to} precedes --from ${from}`);
      return runSchoolCommand(schoolId, (context) =>
        exportSchedule(context, { startsOn: from, endsOn: to }, studentNumber),
      );
    });
}
