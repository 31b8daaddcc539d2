import type { Command } from 'commander';

export function addSchoolCommands(program: Command): void {
  void program;
}
