import { devicePlatformSchema } from '@bellpack/domain/models/device';
import { systemClock } from '@bellpack/domain/time/clock';
import { describe, expect, it } from 'vitest';

import { ALERT_MESSAGE, DEVICE_TOKEN, startPushGateway } from '../testing/pushGatewayFixture';
import { createPushGateway } from './createPushGateway';
import { readPushConfig } from './pushConfig';

describe.each(devicePlatformSchema.options)('send to %s', (platform) => {
  it('reports an accepted message as delivered', async () => {
    const { sendMessage } = await startPushGateway();

    expect(await sendMessage(platform)).toEqual({ status: 'delivered' });
  });

  it.each([
    ['unregistered', 'unregistered'],
    ['badToken', 'rejected'],
    ['wrongApp', 'rejected'],
    ['rateLimited', 'failed'],
    ['serverError', 'failed'],
    ['closeConnection', 'failed'],
  ] as const)('reports the fault %s as %s', async (fault, expectedStatus) => {
    const { sendMessage, mockServers } = await startPushGateway();
    mockServers[platform].faultByToken.set(DEVICE_TOKEN, fault);

    expect(await sendMessage(platform)).toMatchObject({ status: expectedStatus });
  });

  it('reports a timeout as failed', async () => {
    const { sendMessage, mockServers } = await startPushGateway({ timeoutMilliseconds: 300 });
    mockServers[platform].faultByToken.set(DEVICE_TOKEN, 'timeout');

    const outcome = await sendMessage(platform);

    expect(outcome).toEqual({ status: 'failed', reason: expect.stringMatching(/timeout|timed out/) });
  });

  it('reports a refused connection as failed', async () => {
    const { sendMessage, mockServers } = await startPushGateway();
    await mockServers[platform].close();

    const outcome = await sendMessage(platform);

    expect(outcome).toEqual({ status: 'failed', reason: expect.stringContaining('ECONNREFUSED') });
  });

  it('reconnects after a closed connection', async () => {
    const { sendMessage, mockServers } = await startPushGateway();
    mockServers[platform].faultByToken.set(DEVICE_TOKEN, 'closeConnection');
    await sendMessage(platform);
    mockServers[platform].faultByToken.clear();

    expect(await sendMessage(platform)).toEqual({ status: 'delivered' });
  });

  it.each([
    ['300', 300_000],
    ['Tue, 12 Jan 2027 15:10:00 GMT', 600_000],
    ['1', 60_000],
    ['soon', 60_000],
    ['99999999999999999999', 3_600_000],
  ])('converts a 429 with Retry-After "%s" to a delay of %i ms', async (header, expectedDelay) => {
    const { sendMessage, mockServers } = await startPushGateway();
    mockServers[platform].faultByToken.set(DEVICE_TOKEN, 'rateLimited');
    mockServers[platform].errorHeaders['retry-after'] = header;

    expect(await sendMessage(platform)).toMatchObject({ minRetryDelayMilliseconds: expectedDelay });
  });

  it('reuses the auth token after 20 minutes', async () => {
    const { sendMessage, mockServers, advanceMinutes } = await startPushGateway();
    await sendMessage(platform);
    advanceMinutes(20);

    await sendMessage(platform);

    const [first, second] = mockServers[platform].acceptedMessages;
    expect(second!.authToken).toBe(first!.authToken);
  });

  it('replaces the auth token before it is 60 minutes old', async () => {
    const { sendMessage, mockServers, advanceMinutes } = await startPushGateway();
    await sendMessage(platform);
    advanceMinutes(56);

    await sendMessage(platform);

    const [first, second] = mockServers[platform].acceptedMessages;
    expect(second!.authToken).not.toBe(first!.authToken);
  });

  it('shares one auth token between concurrent sends', async () => {
    const { sendMessage, mockServers } = await startPushGateway();

    await Promise.all([sendMessage(platform), sendMessage(platform)]);

    const [first, second] = mockServers[platform].acceptedMessages;
    expect(second!.authToken).toBe(first!.authToken);
  });

  it('replaces an auth token that the service refuses as expired', async () => {
    const { sendMessage, mockServers } = await startPushGateway();
    await sendMessage(platform);
    mockServers[platform].expireAuthTokens();

    const outcomes = [await sendMessage(platform), await sendMessage(platform)];

    expect(outcomes).toMatchObject([{ status: 'failed' }, { status: 'delivered' }]);
  });

  it('returns the outcome of each device in a large audience', async () => {
    const { gateway, mockServers } = await startPushGateway();
    const audience = Array.from({ length: 250 }, (_, index) => ({ token: `${1000 + index}`, platform }));
    mockServers[platform].faultByToken.set('1200', 'unregistered');

    const results = await gateway.send(ALERT_MESSAGE, audience);

    expect(mockServers[platform].acceptedMessages).toHaveLength(249);
    expect(results.filter(({ outcome }) => outcome.status !== 'delivered')).toEqual([
      { token: '1200', outcome: { status: 'unregistered' } },
    ]);
  });
});

describe('send to both platforms', () => {
  it("routes each device to its platform's service", async () => {
    const { gateway, mockServers } = await startPushGateway();

    await gateway.send(ALERT_MESSAGE, [
      { token: 'aa', platform: 'ios' },
      { token: 'fcm:bb', platform: 'android' },
    ]);

    expect(mockServers.ios.acceptedMessages).toMatchObject([{ token: 'aa' }]);
    expect(mockServers.android.acceptedMessages).toMatchObject([{ token: 'fcm:bb' }]);
  });
});

describe('without keys', () => {
  const gateway = createPushGateway(readPushConfig({}), systemClock);

  it('has no configured platform', () => {
    expect(gateway.configuredPlatforms).toEqual([]);
  });

  it('rejects each device', async () => {
    const results = await gateway.send(ALERT_MESSAGE, [{ token: DEVICE_TOKEN, platform: 'ios' }]);

    expect(results).toMatchObject([{ outcome: { status: 'rejected' } }]);
  });
});

describe('registerDevice', () => {
  const gateway = createPushGateway(readPushConfig({}), systemClock);

  it('converts an APNs token to lowercase', () => {
    expect(gateway.registerDevice('AB12', 'ios')).toEqual({ token: 'ab12', platform: 'ios' });
  });

  it('refuses an APNs token that is not hexadecimal', () => {
    expect(gateway.registerDevice('../ab12', 'ios')).toBeNull();
  });

  it('keeps the case of an FCM token', () => {
    expect(gateway.registerDevice('dX:APA91b', 'android')?.token).toBe('dX:APA91b');
  });
});
