import { systemClock } from '@bellpack/domain/time/clock';

import { readConfig, serverConfigSchema } from './config';
import type { AppContext } from './context';
import { createServer } from './createServer';
import { createDatabase, createPool } from './db/database';
import { migrateDatabase } from './db/migrateDatabase';
import { startWorker } from './jobs/worker';
import { createLogger } from './logging';
import { createSmtpMailer } from './mail/mailer';
import { createPushGateway } from './push/createPushGateway';
import { readPushConfig } from './push/pushConfig';
import { waitForShutdownSignal } from './shutdownSignal';

async function main(): Promise<void> {
  const config = readConfig(serverConfigSchema, process.env);
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  const context: AppContext = {
    pool,
    db: createDatabase(pool),
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    pushGateway: createPushGateway(readPushConfig(process.env), systemClock),
    operatorEmail: config.OPERATOR_EMAIL,
  };

  await migrateDatabase(pool);
  const app = await createServer(context, { trustedProxies: config.TRUSTED_PROXIES });
  const worker = await startWorker(context);
  await app.listen({ host: config.HOST, port: config.PORT });

  await waitForShutdownSignal();
  context.logger.info('shutting down');
  await Promise.all([app.close(), worker.stop()]);
  await Promise.all([context.pushGateway.close(), pool.end()]);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exit(1);
});
