// A loopback server for FCM HTTP v1 and the OAuth 2.0 service account token exchange.
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { json, text } from 'node:stream/consumers';

import type { Clock } from '@bellpack/domain/time/clock';
import type { FcmConfig } from '@bellpack/server/push/pushConfig';
import { jwtVerify } from 'jose';
import { z } from 'zod';

import { listenOnLoopback } from './listenOnLoopback';
import type { MockErrorName, MockFault, MockPushServer } from './mockPushServer';

const messageSchema = z.strictObject({
  token: z.string(),
  data: z.record(z.string(), z.string()).refine((data) => Buffer.byteLength(JSON.stringify(data)) <= 4096),
  android: z.strictObject({
    priority: z.enum(['NORMAL', 'HIGH']),
    ttl: z.string().regex(/^\d+s$/),
    collapse_key: z.string().optional(),
  }),
});
const sendBodySchema = z.strictObject({ message: messageSchema });

export type FcmMessage = z.infer<typeof messageSchema> & { authToken: string };

interface FcmError {
  code: number;
  status: string;
  errorCode?: string;
}

const PROJECT_ID = 'bellpack-test';
const CLIENT_EMAIL = 'push@bellpack-test.example';
const ACCESS_TOKEN_LIFETIME_SECONDS = 3599;

const ERRORS: Record<MockErrorName, FcmError> = {
  unregistered: { code: 404, status: 'NOT_FOUND', errorCode: 'UNREGISTERED' },
  badToken: { code: 400, status: 'INVALID_ARGUMENT', errorCode: 'INVALID_ARGUMENT' },
  wrongApp: { code: 403, status: 'PERMISSION_DENIED', errorCode: 'SENDER_ID_MISMATCH' },
  rateLimited: { code: 429, status: 'RESOURCE_EXHAUSTED', errorCode: 'QUOTA_EXCEEDED' },
  serverError: { code: 503, status: 'UNAVAILABLE', errorCode: 'UNAVAILABLE' },
};

function sendJson(response: ServerResponse, statusCode: number, body: object, headers = {}): void {
  response
    .writeHead(statusCode, { 'content-type': 'application/json', ...headers })
    .end(JSON.stringify(body));
}

export async function startMockFcmServer(clock: Clock): Promise<MockPushServer<FcmConfig, FcmMessage>> {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const acceptedMessages: FcmMessage[] = [];
  const faultByToken = new Map<string, MockFault>();
  const errorHeaders: Record<string, string> = {};
  const expiresAtByAuthToken = new Map<string, number>();

  function sendError(response: ServerResponse, { code, status, errorCode }: FcmError): void {
    const details = errorCode && [
      { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
    ];
    sendJson(response, code, { error: { code, message: status, status, details } }, errorHeaders);
  }

  async function handleTokenRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const form = new URLSearchParams(await text(request));
    const assertion = await jwtVerify(form.get('assertion') ?? '', publicKey, {
      algorithms: ['RS256'],
      issuer: CLIENT_EMAIL,
      audience: `http://${request.headers.host}/token`,
      requiredClaims: ['iat', 'exp'],
      currentDate: clock.getNow(),
    }).catch(() => null);
    const isValid =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      assertion?.payload.scope === 'https://www.googleapis.com/auth/firebase.messaging';
    if (!isValid) return sendJson(response, 400, { error: 'invalid_grant' });

    const authToken = randomUUID();
    expiresAtByAuthToken.set(authToken, clock.getNow().getTime() + ACCESS_TOKEN_LIFETIME_SECONDS * 1000);
    sendJson(response, 200, {
      access_token: authToken,
      expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
      token_type: 'Bearer',
    });
  }

  async function handleSendRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const message = sendBodySchema.safeParse(await json(request)).data?.message;
    const authToken = /^Bearer (.+)$/.exec(request.headers.authorization ?? '')?.[1] ?? '';
    if ((expiresAtByAuthToken.get(authToken) ?? 0) <= clock.getNow().getTime()) {
      return sendError(response, { code: 401, status: 'UNAUTHENTICATED' });
    }
    if (!message) return sendError(response, { code: 400, status: 'INVALID_ARGUMENT' });

    const fault = faultByToken.get(message.token);
    if (fault === 'timeout') return;
    if (fault === 'closeConnection') {
      request.socket.destroy();
    } else if (fault) {
      sendError(response, ERRORS[fault]);
    } else {
      acceptedMessages.push({ ...message, authToken });
      sendJson(response, 200, { name: `projects/${PROJECT_ID}/messages/${acceptedMessages.length}` });
    }
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const route = `${request.method} ${request.url}`;
    if (route === 'POST /token') return handleTokenRequest(request, response);
    if (route === `POST /v1/projects/${PROJECT_ID}/messages:send`)
      return handleSendRequest(request, response);
    sendError(response, { code: 404, status: 'NOT_FOUND' });
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: Error) => response.destroy(error));
  });
  // Closing an idle connection would fail a request that the client is just sending on it.
  server.keepAliveTimeout = 0;
  const { origin, close } = await listenOnLoopback(server);

  return {
    config: {
      origin,
      tokenUrl: `${origin}/token`,
      projectId: PROJECT_ID,
      clientEmail: CLIENT_EMAIL,
      privateKey,
    },
    acceptedMessages,
    faultByToken,
    errorHeaders,
    expireAuthTokens: () => expiresAtByAuthToken.clear(),
    close,
  };
}
