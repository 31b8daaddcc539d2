import type { Clock } from '@bellpack/domain/time/clock';
import type { AppContext } from '@bellpack/server/context';
import { createServer } from '@bellpack/server/createServer';
import { createDatabase, createPool } from '@bellpack/server/db/database';
import { createLogger } from '@bellpack/server/logging';
import { createSmtpMailer } from '@bellpack/server/mail/mailer';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

import { createFakePushGateway, type FakePushGateway } from './fakes/fakePushGateway';
import { type ReceivedMail, type SmtpSink, startSmtpSink } from './fakes/smtpSink';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

interface DevServerOptions {
  databaseUrl: string;
  clock: Clock;
  logger?: AppContext['logger'];
  onMail?: (mail: ReceivedMail) => void;
}

export interface DevServer {
  app: FastifyInstance;
  context: AppContext;
  smtpSink: SmtpSink;
  pushGateway: FakePushGateway;
  close(): Promise<void>;
}

/** Builds the real server with an SMTP sink, the fake push gateway and CORS for the browser preview. */
export async function createDevServer({
  databaseUrl,
  clock,
  logger = createLogger('warn'),
  onMail,
}: DevServerOptions): Promise<DevServer> {
  const pool = createPool(databaseUrl);
  const smtpSink = await startSmtpSink(onMail);
  const pushGateway = createFakePushGateway();
  const context: AppContext = {
    pool,
    db: createDatabase(pool),
    clock,
    logger,
    mailer: createSmtpMailer(smtpSink.url, 'Bellpack <no-reply@bellpack.example>'),
    pushGateway,
    operatorEmail: 'operator@bellpack.example',
  };
  const app = await createServer(context);
  await app.register(cors, {
    origin: LOOPBACK_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['etag'],
  });

  return {
    app,
    context,
    smtpSink,
    pushGateway,
    async close() {
      await app.close();
      await Promise.all([smtpSink.close(), pool.end()]);
    },
  };
}
