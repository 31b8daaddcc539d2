import { systemClock } from '@bellpack/domain/time/clock';

import type { ServerConfig } from './config';
import type { AppContext } from './context';
import { createServer } from './createServer';
import { createDatabase, createPool } from './db/database';
import { migrateDatabase } from './db/migrateDatabase';
import { startWorker } from './jobs/worker';
import { createLogger } from './logging';
import { createSmtpMailer } from './mail/mailer';
import { createPushGateway } from './push/createPushGateway';
import type { PushConfig } from './push/pushConfig';

interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

/** Applies pending migrations, then starts the job worker and the HTTP server. */
export async function startServer(config: ServerConfig, pushConfig: PushConfig): Promise<RunningServer> {
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  const context: AppContext = {
    pool,
    db: createDatabase(pool),
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    pushGateway: createPushGateway(pushConfig, systemClock),
    operatorEmail: config.OPERATOR_EMAIL,
  };

  await migrateDatabase(pool);
  const app = await createServer(context, { trustedProxies: config.TRUSTED_PROXIES });
  const worker = startWorker(context);
  return {
    url: await app.listen({ host: config.HOST, port: config.PORT }),
    async stop() {
      context.logger.info('shutting down');
      // Otherwise a running request's connection stays open after its response, and delays `close` by 72 s.
      app.server.keepAliveTimeout = 1;
      await Promise.all([app.close(), worker.stop()]);
      await Promise.all([context.pushGateway.close(), pool.end()]);
    },
  };
}
