import type { Command } from 'commander';

export function addFeedbackCommands(program: Command): void {
  void program;
}
