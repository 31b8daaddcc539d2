import { bytesSchema, fileSchema } from '@bellpack/domain/api/endpoint';
import { errorBodySchema } from '@bellpack/domain/api/errors';
import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { version } from '../../package.json';
import type { Route } from './route';

const binarySchema = z.string().meta({ format: 'binary' });

export function buildRouteSchema({ access, endpoint }: Route): FastifySchema {
  return {
    summary: endpoint.summary,
    tags: [access],
    security: access === 'public' ? [] : [{ sessionToken: [] }],
    ...(endpoint.params && { params: endpoint.params }),
    ...(endpoint.query && { querystring: endpoint.query }),
    ...(endpoint.body && { body: endpoint.body }),
    ...(endpoint.body === bytesSchema && { body: binarySchema, consumes: ['application/octet-stream'] }),
    response: {
      200:
        endpoint.response === fileSchema
          ? { content: { '*/*': { schema: binarySchema } } }
          : endpoint.response,
      default: errorBodySchema,
    },
  };
}

/** Serves the document at /openapi.json. Call it before registering the routes that it describes. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Bellpack API', version },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
