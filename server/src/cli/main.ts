import { Command } from 'commander';

import { migrateDatabase } from '../db/migrateDatabase';
import { ApiError } from '../http/apiError';
import { addFeedbackCommands } from './feedbackCommands';
import { addImportCommands } from './importCommands';
import { runCommand } from './runCommand';
import { addScheduleCommands } from './scheduleCommands';
import { addSchoolCommands } from './schoolCommands';

/** Returns the innermost cause's message. Drizzle's outer message holds the query's parameters. */
function describeFailure(error: unknown): string {
  if (error instanceof ApiError) return error.field ? `${error.field}: ${error.message}` : error.message;
  if (error instanceof AggregateError) return describeFailure(error.errors[0]);
  if (error instanceof Error) return error.cause ? describeFailure(error.cause) : error.message;
  return String(error);
}

const program = new Command('bellpack').description('Operator commands. Each needs DATABASE_URL.');

program
  .command('migrate')
  .description('apply pending database migrations')
  .action(() => runCommand(({ pool }) => migrateDatabase(pool)));
addSchoolCommands(program);
addImportCommands(program);
addScheduleCommands(program);
addFeedbackCommands(program);

program.parseAsync().catch((error: unknown) => {
  console.error(describeFailure(error));
  process.exitCode = 1;
});
