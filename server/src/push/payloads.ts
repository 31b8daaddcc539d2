// The payload formats that expo-notifications reads on each platform.
import type { PushMessage } from './pushGateway';

export const MAX_PAYLOAD_BYTES = 4096;

/** APNs and FCM discard a message that they could not deliver within this time. The inbox keeps it. */
export const TIME_TO_LIVE_SECONDS = 24 * 60 * 60;

function isWithinPayloadLimit(payload: object): boolean {
  return Buffer.byteLength(JSON.stringify(payload)) <= MAX_PAYLOAD_BYTES;
}

/** Truncates the alert's body, by whole code points, until the payload has at most MAX_PAYLOAD_BYTES. */
function buildLimitedPayload<Payload extends object>(
  message: PushMessage,
  buildPayload: (message: PushMessage) => Payload,
): Payload {
  let payload = buildPayload(message);
  if (!message.alert) return payload;

  const codePoints = Array.from(message.alert.body);
  while (!isWithinPayloadLimit(payload) && codePoints.length > 0) {
    codePoints.pop();
    payload = buildPayload({ ...message, alert: { ...message.alert, body: `${codePoints.join('')}…` } });
  }
  return payload;
}

/** `content-available` wakes the app, so an alert triggers a background sync as a silent push does. */
export function buildApnsPayload(message: PushMessage): object {
  return buildLimitedPayload(message, ({ alert, data }) => ({
    aps: {
      'content-available': 1,
      ...(alert && {
        alert: { title: alert.title, body: alert.body },
        sound: 'default',
        'thread-id': data.schoolId,
      }),
    },
    body: data,
  }));
}

/** expo-notifications presents a data message only if it has a `title` or `message`. */
export function buildFcmData(message: PushMessage): Record<string, string> {
  return buildLimitedPayload(message, ({ alert, data, collapseId }) => ({
    ...(alert && { title: alert.title, message: alert.body, channelId: alert.kind, tag: collapseId }),
    body: JSON.stringify(data),
  }));
}
