import type { Command } from 'commander';

import { exportFeedback } from '../services/feedback/exportFeedback';
import { runCommand } from './runCommand';

export function addFeedbackCommands(program: Command): void {
  program
    .command('export-feedback')
    .description('print all bug reports and feature requests, oldest first')
    .option('--screenshot-directory <path>', 'also write each screenshot there as <id>.jpg')
    .action(({ screenshotDirectory }: { screenshotDirectory?: string }) =>
      runCommand((context) => exportFeedback(context, screenshotDirectory)),
    );
}
