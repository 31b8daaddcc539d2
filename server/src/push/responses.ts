import type { z } from 'zod';

const MAX_RETRY_AFTER_MILLISECONDS = 60 * 60_000;

export interface PushResponse {
  statusCode: number;
  retryAfterHeader: string | null;
  bodyText: string;
}

/** Returns null if the body is not JSON that matches `schema`, such as a proxy's HTML error page. */
export function parseResponseBody<Body>(response: PushResponse, schema: z.ZodType<Body>): Body | null {
  try {
    return schema.parse(JSON.parse(response.bodyText));
  } catch {
    return null;
  }
}

/** Reads `Retry-After` as seconds or as an HTTP date. Returns 0 if it is absent or malformed. */
export function getRetryAfterMilliseconds({ retryAfterHeader }: PushResponse, now: Date): number {
  if (!retryAfterHeader) return 0;
  const milliseconds = /^\d+$/.test(retryAfterHeader)
    ? Number(retryAfterHeader) * 1000
    : Date.parse(retryAfterHeader) - now.getTime();
  return milliseconds > 0 ? Math.min(milliseconds, MAX_RETRY_AFTER_MILLISECONDS) : 0;
}
