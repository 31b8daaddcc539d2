import type { Clock } from '@bellpack/domain/time/clock';
import { addHours } from 'date-fns/addHours';
import { addSeconds } from 'date-fns/addSeconds';
import { SignJWT } from 'jose';
import { z } from 'zod';

import { type AuthToken, createAuthTokenCache } from './authTokenCache';
import { buildFcmData, TIME_TO_LIVE_SECONDS } from './payloads';
import type { PushClient } from './pushClient';
import type { FcmConfig } from './pushConfig';
import type { PushMessage, PushOutcome } from './pushGateway';
import { getRetryAfterMilliseconds, parseResponseBody, type PushResponse } from './responses';
import { sendPostRequest } from './sendPostRequest';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const OAUTH_GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const ACCESS_TOKEN_EXPIRY_MARGIN_SECONDS = 300;
const RATE_LIMIT_DELAY_MILLISECONDS = 60_000;
const ERROR_DELAY_MILLISECONDS = 10_000;
const TOKEN_REJECTION_REASONS = ['INVALID_ARGUMENT', 'SENDER_ID_MISMATCH'];

const tokenBodySchema = z.object({ access_token: z.string(), expires_in: z.number() });
const tokenErrorBodySchema = z.object({ error: z.string() });
const errorBodySchema = z.object({
  error: z.object({
    status: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

async function requestAccessToken(
  config: FcmConfig,
  timeoutMilliseconds: number,
  now: Date,
): Promise<AuthToken> {
  const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(config.clientEmail)
    .setAudience(config.tokenUrl)
    .setIssuedAt(now)
    .setExpirationTime(addHours(now, 1))
    .sign(config.privateKey);
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  const body = new URLSearchParams({ grant_type: OAUTH_GRANT_TYPE, assertion }).toString();
  const response = await sendPostRequest(config.tokenUrl, { headers, body }, timeoutMilliseconds);

  const token = parseResponseBody(response, tokenBodySchema);
  if (!token) {
    const errorCode = parseResponseBody(response, tokenErrorBodySchema)?.error ?? 'no error code';
    throw new Error(`OAuth token request failed with HTTP ${response.statusCode} (${errorCode})`);
  }
  return {
    value: token.access_token,
    refreshAt: addSeconds(now, token.expires_in - ACCESS_TOKEN_EXPIRY_MARGIN_SECONDS),
  };
}

// FCM demotes high-priority messages that show no notification, and keeps only four collapse keys a device.
function buildAndroidOptions({ alert, collapseId }: PushMessage): object {
  const ttl = `${TIME_TO_LIVE_SECONDS}s`;
  return alert ? { ttl, priority: 'HIGH' } : { ttl, priority: 'NORMAL', collapse_key: collapseId };
}

function classifyResponse(response: PushResponse, now: Date): PushOutcome {
  if (response.statusCode === 200) return { status: 'delivered' };

  const error = parseResponseBody(response, errorBodySchema)?.error;
  const fcmErrorCode = error?.details.find((detail) => detail.errorCode)?.errorCode;
  const reason = fcmErrorCode ?? error?.status ?? `HTTP ${response.statusCode}`;
  if (reason === 'UNREGISTERED') return { status: 'unregistered' };
  if (TOKEN_REJECTION_REASONS.includes(reason)) return { status: 'rejected', reason };

  const minRetryDelayMilliseconds = Math.max(
    response.statusCode === 429 ? RATE_LIMIT_DELAY_MILLISECONDS : ERROR_DELAY_MILLISECONDS,
    getRetryAfterMilliseconds(response, now),
  );
  return { status: 'failed', reason, minRetryDelayMilliseconds };
}

export function createFcmClient(config: FcmConfig, timeoutMilliseconds: number, clock: Clock): PushClient {
  const sendUrl = `${config.origin}/v1/projects/${config.projectId}/messages:send`;
  const accessTokenCache = createAuthTokenCache(
    () => requestAccessToken(config, timeoutMilliseconds, clock.getNow()),
    clock,
  );

  return {
    async prepareSend(message) {
      const accessToken = await accessTokenCache.getToken();
      const headers = { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' };
      const content = { data: buildFcmData(message), android: buildAndroidOptions(message) };

      return async (token) => {
        const body = JSON.stringify({ message: { token, ...content } });
        const response = await sendPostRequest(sendUrl, { headers, body }, timeoutMilliseconds);
        if (response.statusCode === 401) accessTokenCache.invalidateToken(accessToken);
        return classifyResponse(response, clock.getNow());
      };
    },
  };
}
