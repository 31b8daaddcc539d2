import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { createTemporaryDatabase } from '@bellpack/dev/testServer/temporaryDatabase';
import { buildServerEnvironment, startServerProcess } from '@bellpack/server/testing/serverProcess';
import { inject, onTestFinished } from 'vitest';

export const runProgram = promisify(execFile);

/** Returns the URL of a database without tables, which is dropped when the current test ends. */
export async function createUnmigratedDatabase() {
  const database = await createTemporaryDatabase({ isMigrated: false });
  onTestFinished(() => database.dropDatabase());
  return database.url;
}

export function startInstalledServer(environment: Record<string, string>) {
  return startServerProcess({
    environment,
    nodeArguments: ['dist/main.js'],
    workingDirectory: inject('serverDirectory'),
  });
}

/** Runs an operator command and returns its stdout. Rejects if it fails. */
export async function runInstalledCommand(databaseUrl: string, ...commandArguments: string[]) {
  const { stdout } = await runProgram(process.execPath, ['dist/cli.js', ...commandArguments], {
    cwd: inject('serverDirectory'),
    env: buildServerEnvironment({ DATABASE_URL: databaseUrl }),
  });
  return stdout;
}
