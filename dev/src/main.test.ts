import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { buildUnreachableDatabaseUrl } from '@bellpack/server/testing/unreachableDatabaseUrl';
import { expect, it } from 'vitest';

it('prints one line and exits with 1 if DATABASE_URL is unreachable', async () => {
  const DATABASE_URL = await buildUnreachableDatabaseUrl();

  const command = promisify(execFile)('npm', ['run', '--silent', 'dev'], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, DATABASE_URL },
  });

  await expect(command).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: 'Cannot reach PostgreSQL. Start the local server, or set DATABASE_URL to a running one.\n',
  });
});
