import { createServer } from 'node:net';

import { listenOnLoopback } from '@bellpack/dev/fakes/listenOnLoopback';

/** Returns a PostgreSQL URL whose loopback port was just opened and closed again, so nothing listens on it. */
export async function buildUnreachableDatabaseUrl() {
  const { port, close } = await listenOnLoopback(createServer());
  await close();
  return `postgres://127.0.0.1:${port}/bellpack`;
}
