import { describe, expect, it } from 'vitest';

import { ALERT_MESSAGE, DEVICE_TOKEN, SILENT_MESSAGE, startPushGateway } from '../testing/pushGatewayFixture';

describe('APNs client', () => {
  it('sends an alert with the custom data under body', async () => {
    const { sendMessage, mockServers } = await startPushGateway();

    await sendMessage('ios', ALERT_MESSAGE);

    expect(mockServers.ios.acceptedMessages[0]).toMatchObject({
      headers: {
        'apns-push-type': 'alert',
        'apns-priority': '10',
        'apns-collapse-id': ALERT_MESSAGE.collapseId,
      },
      payload: {
        aps: { alert: { title: 'Snow day', body: 'School is closed today.' } },
        body: ALERT_MESSAGE.data,
      },
    });
  });

  it('sends a silent push as a background push without alert or sound', async () => {
    const { sendMessage, mockServers } = await startPushGateway();

    await sendMessage('ios', SILENT_MESSAGE);

    const [message] = mockServers.ios.acceptedMessages;
    expect(message?.headers).toMatchObject({ 'apns-push-type': 'background', 'apns-priority': '5' });
    expect(message?.payload).toEqual({ aps: { 'content-available': 1 }, body: SILENT_MESSAGE.data });
  });

  it('delays the retry of a 5xx response by 15 minutes', async () => {
    const { sendMessage, mockServers } = await startPushGateway();
    mockServers.ios.faultByToken.set(DEVICE_TOKEN, 'serverError');

    expect(await sendMessage('ios')).toMatchObject({ minRetryDelayMilliseconds: 900_000 });
  });

  it('reports a refused signing key as failed', async () => {
    const { sendMessage } = await startPushGateway({ apns: { keyId: 'REVOKEDKEY' } });

    expect(await sendMessage('ios')).toMatchObject({ status: 'failed', reason: 'InvalidProviderToken' });
  });
});
