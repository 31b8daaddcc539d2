import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const POLL_INTERVAL_MILLISECONDS = 250;

interface ExpoProcess {
  /** Resolves when the process has exited, for any reason. */
  exitPromise: Promise<unknown>;
  stopProcess(): Promise<unknown>;
}

function isMetroRunning(port: number): Promise<boolean> {
  return fetch(`http://localhost:${port}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts Expo's dev server for `projectDirectory`, and resolves once it answers on `port` or has exited. */
export async function startExpo(projectDirectory: URL, port: number, apiUrl: string): Promise<ExpoProcess> {
  const child = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', String(port)], {
    cwd: projectDirectory,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: apiUrl },
  });
  const exitPromise = once(child, 'exit');
  process.once('exit', () => child.kill());

  while (child.exitCode === null && child.signalCode === null && !(await isMetroRunning(port))) {
    await setTimeout(POLL_INTERVAL_MILLISECONDS);
  }
  return {
    exitPromise,
    stopProcess() {
      child.kill();
      return exitPromise;
    },
  };
}
