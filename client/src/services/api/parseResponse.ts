import { type Endpoint, type EndpointResponse, fileSchema } from '@bellpack/domain/api/endpoint';
import { errorBodySchema } from '@bellpack/domain/api/errors';
import type { AxiosResponse } from 'axios';
import { z } from 'zod';

import { createJsonTextSchema } from '../../storage/jsonText';
import { ApiError, NetworkError } from './errors';

const errorTextSchema = createJsonTextSchema(errorBodySchema);

/** The API never serves HTML, so an HTML download comes from a captive portal or a proxy. */
function readFileContent(response: AxiosResponse): unknown {
  const [contentType] = String(response.headers['content-type'] ?? '')
    .toLowerCase()
    .split(';');
  if (!contentType || contentType.includes('html')) return null;
  return { contentType, bytes: new Uint8Array(response.data) };
}

/** Throws ApiError for a schema-valid error body, and NetworkError for any other invalid response. */
export function parseResponse<E extends Endpoint>(endpoint: E, response: AxiosResponse): EndpointResponse<E> {
  const isDownload = endpoint.response === fileSchema;
  if (response.status >= 200 && response.status < 300) {
    const body = isDownload ? readFileContent(response) : response.data;
    const result = z.safeParse<E['response']>(endpoint.response, body);
    if (result.success) return result.data;
  } else {
    const result = isDownload
      ? errorTextSchema.safeParse(new TextDecoder().decode(new Uint8Array(response.data)))
      : errorBodySchema.safeParse(response.data);
    if (result.success) throw new ApiError(result.data);
  }
  throw new NetworkError(
    `${endpoint.method} ${endpoint.path} returned status ${response.status} with a body that does not match its schema`,
  );
}
