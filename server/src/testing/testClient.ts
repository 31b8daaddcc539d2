import { deviceEndpoints } from '@bellpack/domain/api/devices';
import {
  buildEndpointPath,
  bytesSchema,
  type Endpoint,
  type EndpointResponse,
  fileSchema,
} from '@bellpack/domain/api/endpoint';
import { syncEndpoints } from '@bellpack/domain/api/sync';
import type { FastifyInstance } from 'fastify';

export interface Actor {
  token?: string;
  /** The default `schoolId` path parameter. */
  schoolId?: string;
}

export interface TestRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: object;
  headers?: Record<string, string>;
  remoteAddress?: string;
}

export type RequestTarget = Pick<FastifyInstance, 'inject'>;

export function createTestClient(target: RequestTarget, { token, schoolId }: Actor = {}) {
  /** Returns the raw response, whatever its status. */
  function sendRequest(
    endpoint: Endpoint,
    { params, query = {}, body, headers, remoteAddress }: TestRequest = {},
  ) {
    return target.inject({
      method: endpoint.method,
      url: buildEndpointPath(endpoint, { schoolId, ...params }),
      query: Object.fromEntries(Object.entries(query).map(([name, value]) => [name, String(value)])),
      payload: body instanceof Uint8Array ? Buffer.from(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(endpoint.body === bytesSchema && { 'content-type': 'application/octet-stream' }),
        ...headers,
      },
      remoteAddress,
    });
  }

  /** Returns the response body. Rejects with an error that has `status`, `code`, `message` and `field` otherwise. */
  async function callEndpoint<E extends Endpoint>(
    endpoint: E,
    request?: TestRequest,
  ): Promise<EndpointResponse<E>> {
    const response = await sendRequest(endpoint, request);
    if (response.statusCode !== 200)
      throw Object.assign(new Error(), { status: response.statusCode }, response.json());
    if (endpoint.response !== fileSchema) return response.json();
    return {
      contentType: response.headers['content-type'],
      bytes: response.rawPayload,
    } as EndpointResponse<E>;
  }

  return {
    sendRequest,
    callEndpoint,
    getAccount: () => callEndpoint(syncEndpoints.getAccount),
    getSchoolData: () => callEndpoint(syncEndpoints.getSchoolData),
    getPersonalData: () => callEndpoint(syncEndpoints.getPersonalData),
    sendMutation: (mutation: object, mutationId: string = crypto.randomUUID()) =>
      callEndpoint(syncEndpoints.applySchoolMutation, { body: { mutationId, mutation } }),
    /** Returns the push token. */
    async registerDevice(overrides: object = {}) {
      const body = { pushToken: crypto.randomUUID(), platform: 'ios', language: 'en', ...overrides };
      await callEndpoint(deviceEndpoints.registerDevice, { body });
      return body.pushToken;
    },
  };
}
