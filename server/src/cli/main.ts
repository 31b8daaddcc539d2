import { Command } from 'commander';

import { migrateDatabase } from '../db/migrateDatabase';
import { describeFailure } from '../describeFailure';
import { addFeedbackCommands } from './feedbackCommands';
import { addImportCommands } from './importCommands';
import { runCommand } from './runCommand';
import { addScheduleCommands } from './scheduleCommands';
import { addSchoolCommands } from './schoolCommands';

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
