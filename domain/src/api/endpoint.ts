// An endpoint is declared once. The server validates and documents its route from the declaration,
// and the app types and validates its call from it.
import { z } from 'zod';

import { idSchema } from '../models/primitives';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Parameters are written `:name` and declared in `params`. */
  path: `/v1/${string}`;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
  /** Overrides the server's default body limit. */
  maxBodyBytes?: number;
  /** Overrides the app's default request timeout. */
  timeoutMilliseconds?: number;
}

export type EndpointGroup = Record<string, Endpoint>;

type RequestPart<E extends Endpoint> = keyof E & ('params' | 'query' | 'body');

/** The request as the caller writes it. */
export type EndpointRequest<E extends Endpoint> = { [Part in RequestPart<E>]: z.input<E[Part]> };

/** The request after validation, as the server's handler receives it. */
export type ParsedRequest<E extends Endpoint> = { [Part in RequestPart<E>]: z.output<E[Part]> };

export type EndpointResponse<E extends Endpoint> = z.output<E['response']>;

/** As `body`, declares a raw `application/octet-stream` upload. */
export const bytesSchema = z.custom<Uint8Array>((value) => ArrayBuffer.isView(value));

/** As `response`, declares a raw download. */
export const fileSchema = z.object({ contentType: z.string(), bytes: bytesSchema });
export type FileContent = z.infer<typeof fileSchema>;

/** The response of a write that returns no data. A body distinguishes it from a captive portal's 200 or 204. */
export const successSchema = z.object({ success: z.literal(true) });

/** The response of a write that creates a record. */
export const createdSchema = z.object({ id: idSchema });

export const schoolParamsSchema = z.object({ schoolId: idSchema });

export function buildEndpointPath(endpoint: Endpoint, params: Record<string, unknown> = {}): string {
  return endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}
