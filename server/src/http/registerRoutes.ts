import { type Endpoint, fileSchema, successSchema } from '@bellpack/domain/api/endpoint';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import type { AppContext } from '../context';
import { isConcurrencyConflict } from '../db/postgresErrors';
import { createAuthorizer } from './authorizer';
import { buildRouteSchema } from './openApi';
import type { Route } from './route';
import { sendVersionedDocument, VersionedDocument } from './versionedDocument';

const MAX_ATTEMPT_COUNT = 3;

/** A conflict rolls an attempt back. The next one sees the other transaction's result, and succeeds or is refused. */
async function retryOnConflict(runAttempt: () => Promise<unknown>): Promise<unknown> {
  for (let attemptNumber = 1; ; attemptNumber += 1) {
    try {
      return await runAttempt();
    } catch (error) {
      if (attemptNumber === MAX_ATTEMPT_COUNT || !isConcurrencyConflict(error)) throw error;
    }
  }
}

async function sendResult(
  endpoint: Endpoint,
  request: FastifyRequest,
  reply: FastifyReply,
  result: unknown,
): Promise<FastifyReply> {
  // Keeps responses out of proxy caches and the phone's HTTP cache, which sign-out cannot clear.
  reply.header('cache-control', 'no-store');
  if (result instanceof VersionedDocument) return sendVersionedDocument(request, reply, result);
  if (endpoint.response === successSchema) return reply.send({ success: true });
  if (endpoint.response === fileSchema) {
    const { contentType, bytes } = fileSchema.parse(result);
    return reply.type(contentType).send(bytes);
  }
  // Parsing removes every property that the endpoint does not declare.
  return reply.send(endpoint.response.parse(result));
}

export function registerRoutes(app: FastifyInstance, context: AppContext, routes: Route[]): void {
  const authorizer = createAuthorizer(context);

  // Routes validate their own input, in the request's language, and their own output. Fastify only documents the schemas.
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => JSON.stringify);
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  for (const route of routes) {
    const { access, endpoint } = route;
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit: endpoint.maxBodyBytes,
      schema: buildRouteSchema(route),
      // An unauthorized upload is never buffered. The handler authorizes again, because access can end meanwhile.
      onRequest: endpoint.maxBodyBytes ? [authorizer[access]] : [],
      handler: async (request, reply) => {
        const result = await retryOnConflict(() => route.handleRequest(authorizer, request));
        return sendResult(endpoint, request, reply, result);
      },
    });
  }
}
