import { describe, expect, it } from 'vitest';

import { ALERT_MESSAGE } from '../testing/pushGatewayFixture';
import { buildApnsPayload, buildFcmData, MAX_PAYLOAD_BYTES } from './payloads';

describe.each([
  ['buildApnsPayload', buildApnsPayload],
  ['buildFcmData', buildFcmData],
])('%s', (_, buildPayload) => {
  function serializePayload(body: string) {
    return JSON.stringify(buildPayload({ ...ALERT_MESSAGE, alert: { ...ALERT_MESSAGE.alert, body } }));
  }

  it('keeps a body of 500 four-byte characters', () => {
    const body = '😀'.repeat(500);

    expect(serializePayload(body)).toContain(`"${body}"`);
  });

  it('truncates a larger body to MAX_PAYLOAD_BYTES', () => {
    const payloadText = serializePayload('😀'.repeat(1100));

    expect(Buffer.byteLength(payloadText)).toBeLessThanOrEqual(MAX_PAYLOAD_BYTES);
  });

  it('does not split a surrogate pair when it truncates', () => {
    expect(serializePayload('😀'.repeat(1100))).toContain('😀…"');
  });
});
