import { type Endpoint, type EndpointResponse, type ParsedRequest } from '@bellpack/domain/api/endpoint';
import type { FastifyRequest } from 'fastify';

import type { Access, Authorizer, ContextByAccess } from './authorizer';
import { parseInput } from './parseInput';
import type { VersionedDocument } from './versionedDocument';

/** The result of a handler whose endpoint responds with `successSchema` is ignored. */
type HandlerResult<E extends Endpoint> =
  EndpointResponse<E> extends { success: true } ? unknown : EndpointResponse<E> | VersionedDocument;

export interface Route {
  access: Access;
  endpoint: Endpoint;
  /** Authorizes and validates `request`, and returns its handler's result. */
  handleRequest(authorizer: Authorizer, request: FastifyRequest): Promise<unknown>;
}

function parseRequest<E extends Endpoint>(endpoint: E, request: FastifyRequest): ParsedRequest<E> {
  return {
    params: endpoint.params && parseInput(endpoint.params, request.params),
    query: endpoint.query && parseInput(endpoint.query, request.query),
    body: endpoint.body && parseInput(endpoint.body, request.body),
  } as ParsedRequest<E>;
}

export function defineRoute<Level extends Access, E extends Endpoint>(
  access: Level,
  endpoint: E,
  handler: (
    context: ContextByAccess[Level],
    request: ParsedRequest<E>,
  ) => HandlerResult<E> | Promise<HandlerResult<E>>,
): Route {
  return {
    access,
    endpoint,
    async handleRequest(authorizer, request) {
      const context = await authorizer[access](request);
      return handler(context, parseRequest(endpoint, request));
    },
  };
}
