import {
  type ClientHttp2Session,
  type ClientHttp2Stream,
  connect,
  type OutgoingHttpHeaders,
} from 'node:http2';

import type { PushResponse } from './responses';

// NAT gateways drop an idle connection without notice, some after 4 minutes.
const IDLE_TIMEOUT_MILLISECONDS = 3 * 60_000;

interface Http2Connection {
  /** Rejects on a timeout or a connection error. */
  sendRequest(headers: OutgoingHttpHeaders, body: string): Promise<PushResponse>;
  close(): void;
}

function readResponse(stream: ClientHttp2Stream, timeoutMilliseconds: number): Promise<PushResponse> {
  return new Promise((resolve, reject) => {
    let response: PushResponse | null = null;
    const timer = setTimeout(
      () => stream.destroy(new Error(`Request timed out after ${timeoutMilliseconds} ms`)),
      timeoutMilliseconds,
    );

    stream.setEncoding('utf8');
    stream.on('response', (headers) => {
      const retryAfterHeader = headers['retry-after'] ?? null;
      response = { statusCode: Number(headers[':status']), retryAfterHeader, bodyText: '' };
    });
    stream.on('data', (chunk: string) => {
      if (response) response.bodyText += chunk;
    });
    stream.on('error', reject);
    stream.on('close', () => {
      clearTimeout(timer);
      if (response) resolve(response);
      else reject(new Error(`Stream closed without a response, HTTP/2 error code ${stream.rstCode}`));
    });
  });
}

/** Multiplexes requests on one session to `origin`, opened on demand and replaced after an error or GOAWAY. */
export function createHttp2Connection(origin: string, timeoutMilliseconds: number): Http2Connection {
  const openSessions = new Set<ClientHttp2Session>();
  let currentSession: ClientHttp2Session | null = null;

  function getSession(): ClientHttp2Session {
    if (currentSession && !currentSession.closed && !currentSession.destroyed) return currentSession;

    // APNs allows one stream until a request has been authenticated, then raises the limit with SETTINGS.
    const session = connect(origin, { peerMaxConcurrentStreams: 1 });
    // A session error also ends each of its streams, which is where it is reported.
    session.on('error', () => session.destroy());
    session.on('close', () => openSessions.delete(session));
    session.setTimeout(IDLE_TIMEOUT_MILLISECONDS, () => session.destroy());
    openSessions.add(session);
    currentSession = session;
    return session;
  }

  return {
    async sendRequest(headers, body) {
      const session = getSession();
      try {
        return await readResponse(session.request(headers).end(body), timeoutMilliseconds);
      } catch (error) {
        // The connection may be dead. Its other streams can still finish, and new requests reconnect.
        session.close();
        throw error;
      }
    },

    close() {
      for (const session of openSessions) session.destroy();
    },
  };
}
