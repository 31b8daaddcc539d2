// The API for tests that run in another process. It has a temporary database with both sample schools and a
// clock that starts at TEST_NOW. It prints its URL as the first line of stdout, and stops on SIGINT or SIGTERM.
import { startWorker } from '@bellpack/server/jobs/worker';
import { createLogger } from '@bellpack/server/logging';
import { waitForShutdownSignal } from '@bellpack/server/shutdownSignal';

import { createDevServer } from '../createDevServer';
import { createAdjustableClock } from '../fakes/adjustableClock';
import { TEST_NOW } from '../seed/sampleSchool';
import { SCHOOL_DEFINITIONS, seedSchool } from '../seed/seedSchool';
import { registerControlRoutes } from './controlRoutes';
import { registerPushControlRoutes } from './pushControlRoutes';
import { createTemporaryDatabase } from './temporaryDatabase';

const database = await createTemporaryDatabase();
try {
  const server = await createDevServer({
    databaseUrl: database.url,
    clock: createAdjustableClock(TEST_NOW),
    logger: createLogger('error', process.stderr),
  });
  registerControlRoutes(server);
  registerPushControlRoutes(server);
  for (const definition of Object.values(SCHOOL_DEFINITIONS)) await seedSchool(server.context, definition);
  const worker = startWorker(server.context);
  console.log(await server.app.listen({ host: '127.0.0.1', port: Number(process.env.PORT ?? 0) }));

  await waitForShutdownSignal();
  await worker.stop();
  await server.close();
} finally {
  await database.dropDatabase();
}
