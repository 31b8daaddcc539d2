import { type DevicePlatform, devicePlatformSchema } from '@bellpack/domain/models/device';
import type { Clock } from '@bellpack/domain/time/clock';

import { createApnsClient } from './apnsClient';
import { createFcmClient } from './fcmClient';
import { type PushClient, sendToTokens } from './pushClient';
import type { PushConfig } from './pushConfig';
import type { PushDevice, PushGateway, PushMessage, PushResult } from './pushGateway';

// An APNs token is hexadecimal and becomes part of the request path. FCM documents no token format.
const APNS_TOKEN_PATTERN = /^([0-9a-f]{2})+$/i;

/** Returns the gateway that sends to iOS through APNs and to Android through FCM. It connects on first use. */
export function createPushGateway(config: PushConfig, clock: Clock): PushGateway {
  const clients: Record<DevicePlatform, PushClient | null> = {
    ios: config.apns && createApnsClient(config.apns, config.timeoutMilliseconds, clock),
    android: config.fcm && createFcmClient(config.fcm, config.timeoutMilliseconds, clock),
  };

  async function sendToPlatform(
    platform: DevicePlatform,
    message: PushMessage,
    audience: readonly PushDevice[],
  ): Promise<PushResult[]> {
    const tokens = audience.filter((device) => device.platform === platform).map((device) => device.token);
    if (tokens.length === 0) return [];

    const client = clients[platform];
    if (client) return sendToTokens(client, message, tokens);
    const reason = `No push keys are configured for platform ${platform}`;
    return tokens.map((token) => ({ token, outcome: { status: 'rejected', reason } }));
  }

  return {
    configuredPlatforms: devicePlatformSchema.options.filter((platform) => clients[platform]),

    // Neither service has a registration call: the phone obtains its token from the OS.
    registerDevice(token, platform) {
      if (platform === 'android') return { token, platform };
      return APNS_TOKEN_PATTERN.test(token) ? { token: token.toLowerCase(), platform } : null;
    },

    async send(announcement, audience) {
      const resultsByPlatform = await Promise.all(
        devicePlatformSchema.options.map((platform) => sendToPlatform(platform, announcement, audience)),
      );
      return resultsByPlatform.flat();
    },

    async close() {
      for (const client of Object.values(clients)) client?.close?.();
    },
  };
}
