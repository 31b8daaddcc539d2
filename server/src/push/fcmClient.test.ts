import { describe, expect, it } from 'vitest';

import { ALERT_MESSAGE, DEVICE_TOKEN, SILENT_MESSAGE, startPushGateway } from '../testing/pushGatewayFixture';

describe('FCM client', () => {
  it('sends an alert as a high-priority data message', async () => {
    const { sendMessage, mockServers } = await startPushGateway();

    await sendMessage('android', ALERT_MESSAGE);

    expect(mockServers.android.acceptedMessages[0]).toMatchObject({
      android: { priority: 'HIGH' },
      data: {
        title: 'Snow day',
        message: 'School is closed today.',
        channelId: 'announcement',
        tag: ALERT_MESSAGE.collapseId,
        body: JSON.stringify(ALERT_MESSAGE.data),
      },
    });
  });

  it('sends a silent push as a collapsible message without title or message', async () => {
    const { sendMessage, mockServers } = await startPushGateway();

    await sendMessage('android', SILENT_MESSAGE);

    const [message] = mockServers.android.acceptedMessages;
    expect(message?.android).toMatchObject({ priority: 'NORMAL', collapse_key: 'sync' });
    expect(message?.data).toEqual({ body: JSON.stringify(SILENT_MESSAGE.data) });
  });

  it('delays the retry of a 5xx response by 10 seconds', async () => {
    const { sendMessage, mockServers } = await startPushGateway();
    mockServers.android.faultByToken.set(DEVICE_TOKEN, 'serverError');

    expect(await sendMessage('android')).toMatchObject({ minRetryDelayMilliseconds: 10_000 });
  });

  it('reports a refused service account as failed', async () => {
    const { sendMessage } = await startPushGateway({ fcm: { clientEmail: 'deleted@example.com' } });

    const outcome = await sendMessage('android');

    expect(outcome).toEqual({ status: 'failed', reason: expect.stringContaining('invalid_grant') });
  });

  it('does not treat the 404 of an unknown project as an unregistered token', async () => {
    const { sendMessage } = await startPushGateway({ fcm: { projectId: 'unknown-project' } });

    expect(await sendMessage('android')).toMatchObject({ status: 'failed', reason: 'NOT_FOUND' });
  });
});
