import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { onTestFailed, onTestFinished } from 'vitest';

import { type Actor, createTestClient, type RequestTarget } from './testClient';

const SOURCE_ARGUMENTS = ['--import', 'tsx', fileURLToPath(new URL('../main.ts', import.meta.url))];

interface ServerProcessOptions {
  /** Holds at least DATABASE_URL and SMTP_URL. */
  environment: Record<string, string>;
  /** The default runs `main.ts` from source. */
  nodeArguments?: string[];
  workingDirectory?: string;
}

/** Only PostgreSQL's variables are inherited, so that a developer's push keys never reach the process. */
export function buildServerEnvironment(overrides: Record<string, string>) {
  return {
    ...Object.fromEntries(Object.entries(process.env).filter(([name]) => name.startsWith('PG'))),
    HOST: '127.0.0.1',
    PORT: '0',
    MAIL_FROM: 'no-reply@bellpack.example',
    OPERATOR_EMAIL: 'operator@bellpack.example',
    ...overrides,
  };
}

function createHttpTarget(origin: string): RequestTarget {
  return {
    async inject({ method, url, query, payload, headers }) {
      const isJson = payload !== undefined && !Buffer.isBuffer(payload);
      const response = await fetch(`${origin}${url}?${new URLSearchParams(query)}`, {
        method,
        headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
        body: isJson ? JSON.stringify(payload) : payload,
      });
      const rawPayload = Buffer.from(await response.arrayBuffer());
      return {
        statusCode: response.status,
        headers: Object.fromEntries(response.headers),
        rawPayload,
        json: () => JSON.parse(rawPayload.toString()),
      };
    },
  };
}

/**
 * Runs the production entry point in a child process until the current test ends. If the process exits
 * before it listens, rejects with an error that has `exitCode` and `output`.
 */
export async function startServerProcess({
  environment,
  nodeArguments = SOURCE_ARGUMENTS,
  workingDirectory,
}: ServerProcessOptions) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: workingDirectory,
    env: buildServerEnvironment(environment),
  });
  const exitCodePromise = once(child, 'close').then(([exitCode]) => exitCode);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  /** Resolves with the exit code. */
  function stopProcess(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCodePromise;
  }
  onTestFailed(() => console.error(output));
  onTestFinished(() => stopProcess('SIGKILL'));

  const origin = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /listening at (http:[^"]+)"/.exec(output)?.[1];
      if (address) resolve(address);
    });
    void exitCodePromise.then((exitCode) =>
      reject(Object.assign(new Error(`The server exited with code ${exitCode}`), { exitCode, output })),
    );
  });

  return {
    stopProcess,
    getOutput: () => output,
    getStatus: async (path: string) => (await fetch(origin + path)).status,
    createClient: (actor?: Actor) => createTestClient(createHttpTarget(origin), actor),
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
