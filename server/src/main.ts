import { readConfig, serverConfigSchema } from './config';
import { describeFailure } from './describeFailure';
import { readPushConfig } from './push/pushConfig';
import { waitForShutdownSignal } from './shutdownSignal';
import { startServer } from './startServer';

async function main(): Promise<void> {
  const server = await startServer(readConfig(serverConfigSchema, process.env), readPushConfig(process.env));
  await waitForShutdownSignal();
  await server.stop();
}

main().catch((error: unknown) => {
  console.error(describeFailure(error));
  process.exit(1);
});
