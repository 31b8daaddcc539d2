import { type ChildProcess, spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

declare global {
  var testServerProcess: ChildProcess | undefined;
}

/** Starts one API process, with a database of its own, for the whole Jest run. */
export default async function startTestServer(): Promise<void> {
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/src/testServer/main.ts'], {
    cwd: path.resolve(__dirname, '../../..'),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.testServerProcess = serverProcess;
  process.env.TEST_SERVER_URL = await new Promise<string>((resolve, reject) => {
    createInterface(serverProcess.stdout).once('line', resolve);
    serverProcess.once('exit', (exitCode) =>
      reject(new Error(`The test server exited with code ${exitCode}`)),
    );
  });
}
