import http, { type IncomingMessage, type OutgoingHttpHeaders } from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';

import type { PushResponse } from './responses';

/** Rejects on a timeout or a connection error. At one request for each device, fetch needs much more CPU and memory. */
export async function sendPostRequest(
  url: string,
  { headers, body }: { headers: OutgoingHttpHeaders; body: string },
  timeoutMilliseconds: number,
): Promise<PushResponse> {
  const request = (url.startsWith('https:') ? https : http).request(url, { method: 'POST', headers });
  const timer = setTimeout(
    () => request.destroy(new Error(`Request timed out after ${timeoutMilliseconds} ms`)),
    timeoutMilliseconds,
  );
  try {
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      request.on('response', resolve).on('error', reject).end(body);
    });
    return {
      statusCode: Number(response.statusCode),
      retryAfterHeader: response.headers['retry-after'] ?? null,
      bodyText: await text(response),
    };
  } finally {
    clearTimeout(timer);
  }
}
