import type { OutgoingHttpHeaders } from 'node:http2';

import type { Clock } from '@bellpack/domain/time/clock';
import { addMinutes } from 'date-fns/addMinutes';
import { getUnixTime } from 'date-fns/getUnixTime';
import { SignJWT } from 'jose';
import { z } from 'zod';

import { type AuthToken, createAuthTokenCache } from './authTokenCache';
import { createHttp2Connection } from './http2Connection';
import { buildApnsPayload, TIME_TO_LIVE_SECONDS } from './payloads';
import type { PushClient } from './pushClient';
import type { ApnsConfig } from './pushConfig';
import type { PushMessage, PushOutcome } from './pushGateway';
import { getRetryAfterMilliseconds, parseResponseBody, type PushResponse } from './responses';

// APNs refuses a provider token that is older than 60 minutes, or replaced within 20.
const PROVIDER_TOKEN_REFRESH_MINUTES = 40;
const RATE_LIMIT_DELAY_MILLISECONDS = 60_000;
const SERVER_ERROR_DELAY_MILLISECONDS = 15 * 60_000;
const TOKEN_REJECTION_REASONS = ['BadDeviceToken', 'DeviceTokenNotForTopic'];

const errorBodySchema = z.object({ reason: z.string() });

async function signProviderToken(config: ApnsConfig, now: Date): Promise<AuthToken> {
  const value = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: config.keyId })
    .setIssuer(config.teamId)
    .setIssuedAt(now)
    .sign(config.privateKey);
  return { value, refreshAt: addMinutes(now, PROVIDER_TOKEN_REFRESH_MINUTES) };
}

function buildMessageHeaders(message: PushMessage, bundleId: string, now: Date): OutgoingHttpHeaders {
  return {
    'apns-topic': bundleId,
    'apns-push-type': message.alert ? 'alert' : 'background',
    'apns-priority': message.alert ? 10 : 5,
    'apns-collapse-id': message.collapseId,
    'apns-expiration': getUnixTime(now) + TIME_TO_LIVE_SECONDS,
  };
}

function getStatusDelayMilliseconds(statusCode: number): number {
  if (statusCode === 429) return RATE_LIMIT_DELAY_MILLISECONDS;
  return statusCode >= 500 ? SERVER_ERROR_DELAY_MILLISECONDS : 0;
}

function classifyResponse(response: PushResponse, now: Date): PushOutcome {
  if (response.statusCode === 200) return { status: 'delivered' };
  if (response.statusCode === 410) return { status: 'unregistered' };

  const reason = parseResponseBody(response, errorBodySchema)?.reason ?? `HTTP ${response.statusCode}`;
  if (TOKEN_REJECTION_REASONS.includes(reason)) return { status: 'rejected', reason };

  const minRetryDelayMilliseconds = Math.max(
    getStatusDelayMilliseconds(response.statusCode),
    getRetryAfterMilliseconds(response, now),
  );
  return { status: 'failed', reason, minRetryDelayMilliseconds };
}

export function createApnsClient(config: ApnsConfig, timeoutMilliseconds: number, clock: Clock): PushClient {
  const connection = createHttp2Connection(config.origin, timeoutMilliseconds);
  const providerTokenCache = createAuthTokenCache(() => signProviderToken(config, clock.getNow()), clock);

  return {
    async prepareSend(message) {
      const providerToken = await providerTokenCache.getToken();
      const body = JSON.stringify(buildApnsPayload(message));
      const headers = {
        ':method': 'POST',
        authorization: `bearer ${providerToken}`,
        ...buildMessageHeaders(message, config.bundleId, clock.getNow()),
      };

      return async (token) => {
        const response = await connection.sendRequest({ ':path': `/3/device/${token}`, ...headers }, body);
        const outcome = classifyResponse(response, clock.getNow());
        if (outcome.status === 'failed' && outcome.reason === 'ExpiredProviderToken') {
          providerTokenCache.invalidateToken(providerToken);
        }
        return outcome;
      };
    },

    close: () => connection.close(),
  };
}
