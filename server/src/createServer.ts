import helmet from '@fastify/helmet';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';

import type { AppContext } from './context';
import { ApiError } from './http/apiError';
import { handleError } from './http/handleError';
import { registerOpenApi } from './http/openApi';
import { registerRoutes } from './http/registerRoutes';
import { commonMessages } from './messages/common';
import { allRoutes } from './routes/allRoutes';
import { registerHealthRoutes } from './routes/health';

interface ServerOptions {
  /** The addresses or CIDR ranges whose X-Forwarded-For header names the client. */
  trustedProxies?: string[];
}

/** Builds the HTTP server. The caller starts it, and starts the job worker. */
export async function createServer(
  context: AppContext,
  options: ServerOptions = {},
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance,
    // Fastify's own request log holds the URL, and with it the query parameters.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustedProxies,
    frameworkErrors: handleError,
  });
  app.addHook('onResponse', async (request, reply) => {
    const { method, routeOptions } = request;
    const durationMilliseconds = Math.round(reply.elapsedTime);
    request.log.debug(
      { method, route: routeOptions.url, status: reply.statusCode, durationMilliseconds },
      'request completed',
    );
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', commonMessages.notFound);
  });

  // The API serves no page. helmet's default policy is for pages, and the plugin rebuilds it for each request.
  const directives = { defaultSrc: "'none'", frameAncestors: "'none'" };
  await app.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives } });
  await registerOpenApi(app);
  registerHealthRoutes(app, context);
  registerRoutes(app, context, allRoutes);
  return app;
}
