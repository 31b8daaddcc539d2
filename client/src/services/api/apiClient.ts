import {
  buildEndpointPath,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
  fileSchema,
} from '@bellpack/domain/api/endpoint';
import type { Language } from '@bellpack/domain/localization/localizedText';
import axios, { type AxiosResponse } from 'axios';

import type { HttpAdapter } from '../../adapters/http';
import { ApiError, NetworkError } from './errors';
import { parseResponse } from './parseResponse';

const DEFAULT_TIMEOUT_MILLISECONDS = 10_000;

export interface CallOptions {
  signal?: AbortSignal;
  /** Replaces the current session's token. */
  token?: string;
  /** Receives the uploaded fraction of the body, from 0 to 1. */
  onUploadProgress?(fraction: number): void;
}

interface ConditionalCallOptions extends CallOptions {
  etag?: string | null;
}

/** Both calls reject with ApiError or NetworkError. */
export interface ApiClient {
  callEndpoint<E extends Endpoint>(
    endpoint: E,
    request: EndpointRequest<E>,
    options?: CallOptions,
  ): Promise<EndpointResponse<E>>;
  /** Sends a conditional GET. Resolves to `cached` if the server answers 304 to its ETag. */
  revalidateDocument<E extends Endpoint>(
    endpoint: E,
    request: EndpointRequest<E>,
    cached: TaggedDocument<EndpointResponse<E>> | undefined,
    options?: CallOptions,
  ): Promise<TaggedDocument<EndpointResponse<E>>>;
}

interface TaggedDocument<Data> {
  data: Data;
  etag: string | null;
}

interface ApiClientDependencies {
  http: HttpAdapter;
  getToken(): string | null;
  getLanguage(): Language;
  /** Receives the token that the API rejected, which may belong to an earlier session. */
  onUnauthenticated?(token: string): void;
}

export interface RequestParts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

function encodeBody(body: unknown): { data: unknown; contentType: string | false } {
  // `false` stops axios from adding a form content type to a request without a body.
  if (body === undefined) return { data: undefined, contentType: false };
  if (!ArrayBuffer.isView(body)) return { data: body, contentType: 'application/json' };
  // axios sends a view's entire buffer, including bytes outside the view.
  const { buffer, byteOffset, byteLength } = body;
  const data = byteLength === buffer.byteLength ? buffer : buffer.slice(byteOffset, byteOffset + byteLength);
  return { data, contentType: 'application/octet-stream' };
}

export function createApiClient({
  http,
  getToken,
  getLanguage,
  onUnauthenticated,
}: ApiClientDependencies): ApiClient {
  const axiosInstance = axios.create({
    baseURL: http.apiUrl,
    adapter: http.axiosAdapter,
    paramsSerializer: { indexes: null },
    validateStatus: () => true,
  });

  async function sendRequest<Result>(
    endpoint: Endpoint,
    request: object,
    { signal, etag, onUploadProgress, ...options }: ConditionalCallOptions,
    readResponse: (response: AxiosResponse) => Result,
  ): Promise<Result> {
    const { params, query, body }: RequestParts = request;
    const { data, contentType } = encodeBody(body);
    const token = options.token ?? getToken();
    try {
      const response = await axiosInstance.request({
        method: endpoint.method,
        url: buildEndpointPath(endpoint, params),
        params: query,
        data,
        headers: {
          'Accept-Language': getLanguage(),
          'Content-Type': contentType,
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(etag && { 'If-None-Match': etag }),
        },
        responseType: endpoint.response === fileSchema ? 'arraybuffer' : undefined,
        timeout: endpoint.timeoutMilliseconds ?? DEFAULT_TIMEOUT_MILLISECONDS,
        signal,
        onUploadProgress: onUploadProgress && ((event) => onUploadProgress(event.progress ?? 0)),
      });
      return readResponse(response);
    } catch (error) {
      if (error instanceof ApiError && error.code === 'unauthenticated' && token) onUnauthenticated?.(token);
      if (!axios.isAxiosError(error)) throw error;
      // The AxiosError is not the `cause`, because it holds the token and the request body.
      throw new NetworkError(`${endpoint.method} ${endpoint.path} failed: ${error.message}`);
    }
  }

  return {
    callEndpoint: (endpoint, request, options = {}) =>
      sendRequest(endpoint, request, options, (response) => parseResponse(endpoint, response)),
    revalidateDocument: (endpoint, request, cached, options) =>
      sendRequest(endpoint, request, { ...options, etag: cached?.etag }, (response) => {
        if (response.status === 304 && cached?.etag) return cached;
        const { etag } = response.headers;
        return { data: parseResponse(endpoint, response), etag: typeof etag === 'string' ? etag : null };
      }),
  };
}
