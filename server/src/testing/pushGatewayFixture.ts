import { startMockApnsServer } from '@bellpack/dev/fakes/mockApnsServer';
import { startMockFcmServer } from '@bellpack/dev/fakes/mockFcmServer';
import type { DevicePlatform } from '@bellpack/domain/models/device';
import { addMinutes } from 'date-fns/addMinutes';
import { onTestFinished } from 'vitest';

import { createPushGateway } from '../push/createPushGateway';
import type { ApnsConfig, FcmConfig } from '../push/pushConfig';
import type { PushMessage } from '../push/pushGateway';

const SCHOOL_ID = '00000000-0000-4000-8000-000000000001';
const ANNOUNCEMENT_ID = '00000000-0000-4000-8000-000000000002';

export const DEVICE_TOKEN = 'ab12';

export const ALERT_MESSAGE = {
  alert: { kind: 'announcement', title: 'Snow day', body: 'School is closed today.' },
  data: { type: 'announcement', schoolId: SCHOOL_ID, announcementId: ANNOUNCEMENT_ID },
  collapseId: `announcement-${ANNOUNCEMENT_ID}`,
} satisfies PushMessage;

export const SILENT_MESSAGE = {
  alert: null,
  data: { type: 'sync', schoolId: SCHOOL_ID },
  collapseId: 'sync',
} satisfies PushMessage;

interface ConfigOverrides {
  apns?: Partial<ApnsConfig>;
  fcm?: Partial<FcmConfig>;
  timeoutMilliseconds?: number;
}

/** Starts the real gateway and both mock servers for the current test, at 2027-01-12T15:00Z. */
export async function startPushGateway(overrides: ConfigOverrides = {}) {
  let now = new Date('2027-01-12T15:00:00Z');
  const clock = { getNow: () => now };
  const mockServers = { ios: await startMockApnsServer(clock), android: await startMockFcmServer(clock) };
  const gateway = createPushGateway(
    {
      apns: { ...mockServers.ios.config, ...overrides.apns },
      fcm: { ...mockServers.android.config, ...overrides.fcm },
      timeoutMilliseconds: overrides.timeoutMilliseconds ?? 30_000,
    },
    clock,
  );
  onTestFinished(async () => {
    await Promise.all([gateway.close(), mockServers.ios.close(), mockServers.android.close()]);
  });

  return {
    gateway,
    mockServers,
    advanceMinutes(minuteCount: number) {
      now = addMinutes(now, minuteCount);
    },
    /** Sends to DEVICE_TOKEN and returns the outcome. */
    async sendMessage(platform: DevicePlatform, message: PushMessage = ALERT_MESSAGE) {
      const [result] = await gateway.send(message, [{ token: DEVICE_TOKEN, platform }]);
      return result?.outcome;
    },
  };
}
