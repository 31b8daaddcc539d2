import { setImmediate } from 'node:timers/promises';

import { expect, it } from 'vitest';

import { ALERT_MESSAGE } from '../testing/pushGatewayFixture';
import { MAX_CONCURRENT_REQUESTS, type SendToToken, sendToTokens } from './pushClient';

it('keeps MAX_CONCURRENT_REQUESTS requests in flight', async () => {
  const tokens = Array.from({ length: MAX_CONCURRENT_REQUESTS * 3 }, (_, index) => `token-${index}`);
  let activeCount = 0;
  let maxActiveCount = 0;
  const sendToToken: SendToToken = async () => {
    activeCount += 1;
    maxActiveCount = Math.max(maxActiveCount, activeCount);
    await setImmediate();
    activeCount -= 1;
    return { status: 'delivered' };
  };

  await sendToTokens({ prepareSend: async () => sendToToken }, ALERT_MESSAGE, tokens);

  expect(maxActiveCount).toBe(MAX_CONCURRENT_REQUESTS);
});
