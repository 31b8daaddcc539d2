import { type Endpoint, fileSchema, successSchema } from '@bellpack/domain/api/endpoint';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import type { AppContext } from '../context';
import { createAuthorizer } from './authorizer';
import { buildRouteSchema } from './openApi';
import type { Route } from './route';
import { sendVersionedDocument, VersionedDocument } from './versionedDocument';

declare module 'fastify' {
  interface FastifyRequest {
    runHandler: () => unknown;
  }
}

async function sendResult(
  endpoint: Endpoint,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const result = await request.runHandler();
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
  app.decorateRequest('runHandler');

  for (const route of routes) {
    const { endpoint } = route;
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit: endpoint.maxBodyBytes,
      schema: buildRouteSchema(route),
      // Authorization precedes body parsing, so an unauthorized upload is never buffered.
      onRequest: async (request) => {
        request.runHandler = await route.authorizeRequest(authorizer, request);
      },
      handler: (request, reply) => sendResult(endpoint, request, reply),
    });
  }
}
