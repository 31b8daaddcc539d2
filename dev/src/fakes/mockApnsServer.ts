// A loopback server for the APNs provider API with token-based authentication, over cleartext HTTP/2.
import { generateKeyPairSync } from 'node:crypto';
import { createServer, type IncomingHttpHeaders, type ServerHttp2Stream } from 'node:http2';
import { text } from 'node:stream/consumers';

import type { Clock } from '@bellpack/domain/time/clock';
import type { ApnsConfig } from '@bellpack/server/push/pushConfig';
import { jwtVerify } from 'jose';

import { listenOnLoopback } from './listenOnLoopback';
import type { MockErrorName, MockFault, MockPushServer } from './mockPushServer';

export interface ApnsMessage {
  token: string;
  authToken: string;
  headers: IncomingHttpHeaders;
  payload: unknown;
}

interface ApnsError {
  statusCode: number;
  reason: string;
}

const TEAM_ID = 'TEAM123456';
const KEY_ID = 'KEY1234567';
const BUNDLE_ID = 'org.example.bellpack';
const PROVIDER_TOKEN_LIFETIME_SECONDS = 3600;

const ERRORS: Record<MockErrorName, ApnsError> = {
  unregistered: { statusCode: 410, reason: 'Unregistered' },
  badToken: { statusCode: 400, reason: 'BadDeviceToken' },
  wrongApp: { statusCode: 400, reason: 'DeviceTokenNotForTopic' },
  rateLimited: { statusCode: 429, reason: 'TooManyRequests' },
  serverError: { statusCode: 503, reason: 'ServiceUnavailable' },
};

function findRequestError(headers: IncomingHttpHeaders, body: string): ApnsError | null {
  const pushType = headers['apns-push-type'];
  if (headers[':method'] !== 'POST') return { statusCode: 405, reason: 'MethodNotAllowed' };
  if (!headers[':path']?.startsWith('/3/device/')) return { statusCode: 404, reason: 'BadPath' };
  if (headers['apns-topic'] !== BUNDLE_ID) return { statusCode: 400, reason: 'TopicDisallowed' };
  if (pushType !== 'alert' && pushType !== 'background')
    return { statusCode: 400, reason: 'InvalidPushType' };
  if (pushType === 'background' && headers['apns-priority'] !== '5') {
    return { statusCode: 400, reason: 'BadPriority' };
  }
  if (String(headers['apns-collapse-id']).length > 64) return { statusCode: 400, reason: 'BadCollapseId' };
  if (Buffer.byteLength(body) > 4096) return { statusCode: 413, reason: 'PayloadTooLarge' };
  return null;
}

export async function startMockApnsServer(clock: Clock): Promise<MockPushServer<ApnsConfig, ApnsMessage>> {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const acceptedMessages: ApnsMessage[] = [];
  const faultByToken = new Map<string, MockFault>();
  const errorHeaders: Record<string, string> = {};
  const issuedAtByAuthToken = new Map<string, number>();

  async function findAuthError(authToken: string): Promise<ApnsError | null> {
    let issuedAt = issuedAtByAuthToken.get(authToken);
    if (issuedAt === undefined) {
      const options = { algorithms: ['ES256'], issuer: TEAM_ID };
      const jwt = await jwtVerify(authToken, publicKey, options).catch(() => null);
      issuedAt = jwt?.protectedHeader.kid === KEY_ID ? jwt.payload.iat : undefined;
      if (issuedAt === undefined) return { statusCode: 403, reason: 'InvalidProviderToken' };
      issuedAtByAuthToken.set(authToken, issuedAt);
    }
    const isExpired = clock.getNow().getTime() / 1000 - issuedAt > PROVIDER_TOKEN_LIFETIME_SECONDS;
    return isExpired ? { statusCode: 403, reason: 'ExpiredProviderToken' } : null;
  }

  async function handleStream(stream: ServerHttp2Stream, headers: IncomingHttpHeaders): Promise<void> {
    const body = await text(stream.iterator({ destroyOnReturn: false }));
    const token = headers[':path']?.split('/').at(-1) ?? '';
    const authToken = /^bearer (.+)$/.exec(headers.authorization ?? '')?.[1] ?? '';
    const fault = faultByToken.get(token);
    if (fault === 'timeout') return;
    if (fault === 'closeConnection') return stream.session?.destroy();

    const error =
      (await findAuthError(authToken)) ?? findRequestError(headers, body) ?? (fault && ERRORS[fault]);
    if (error) {
      stream.respond({ ':status': error.statusCode, ...errorHeaders });
      stream.end(JSON.stringify({ reason: error.reason }));
    } else {
      acceptedMessages.push({ token, authToken, headers, payload: JSON.parse(body) });
      stream.respond({ ':status': 200 }, { endStream: true });
    }
  }

  const server = createServer({ settings: { maxConcurrentStreams: 1000 } });
  server.on('stream', (stream, headers) => {
    // The client resets a stream on timeout.
    stream.on('error', () => stream.destroy());
    handleStream(stream, headers).catch((error: Error) => stream.destroy(error));
  });
  const { origin, close } = await listenOnLoopback(server);

  return {
    config: { origin, teamId: TEAM_ID, keyId: KEY_ID, privateKey, bundleId: BUNDLE_ID },
    acceptedMessages,
    faultByToken,
    errorHeaders,
    expireAuthTokens() {
      for (const authToken of issuedAtByAuthToken.keys()) issuedAtByAuthToken.set(authToken, 0);
    },
    close,
  };
}
