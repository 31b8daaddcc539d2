import { type DevicePlatform, devicePlatformSchema } from '@bellpack/domain/models/device';
import type { PushDevice, PushGateway, PushMessage, PushOutcome } from '@bellpack/server/push/pushGateway';

type PushStatus = PushOutcome['status'];

/** One attempt to send one message to one device. */
export interface RecordedPush extends PushDevice {
  message: PushMessage;
  status: PushStatus;
}

export interface FakePushGateway extends PushGateway {
  configuredPlatforms: readonly DevicePlatform[];
  /** Returns the attempts, oldest first: those to `token`, or all if it is omitted. */
  listPushes(token?: string): RecordedPush[];
  /** Sets the status of later sends to `token`, or to every token if it is omitted. The default is `delivered`. */
  setStatus(status: PushStatus, token?: string): void;
}

function buildOutcome(status: PushStatus): PushOutcome {
  if (status === 'delivered' || status === 'unregistered') return { status };
  return { status, reason: `The fake gateway's status is ${status}` };
}

export function createFakePushGateway(): FakePushGateway {
  const pushes: RecordedPush[] = [];
  const statusByToken = new Map<string, PushStatus>();
  let defaultStatus: PushStatus = 'delivered';

  return {
    configuredPlatforms: devicePlatformSchema.options,

    registerDevice: (token, platform) => ({ token, platform }),

    async send(message, audience) {
      return audience.map(({ token, platform }) => {
        const status = statusByToken.get(token) ?? defaultStatus;
        pushes.push({ token, platform, message, status });
        return { token, outcome: buildOutcome(status) };
      });
    },

    close: () => Promise.resolve(),

    listPushes: (token) => pushes.filter((push) => token === undefined || push.token === token),

    setStatus(status, token) {
      if (token === undefined) {
        defaultStatus = status;
        statusByToken.clear();
      } else {
        statusByToken.set(token, status);
      }
    },
  };
}
