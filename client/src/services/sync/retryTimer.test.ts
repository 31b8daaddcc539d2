import { createRetryTimer, type RetryTimer } from './retryTimer';

function measureRetryDelay(retryTimer: RetryTimer): number {
  const scheduledAt = jest.now();
  retryTimer.scheduleRetry();
  jest.runOnlyPendingTimers();
  return (jest.now() - scheduledAt) / 1000;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('doubles the delay up to two minutes', () => {
  const retryTimer = createRetryTimer(jest.fn());

  const delaySeconds = Array.from({ length: 8 }, () => measureRetryDelay(retryTimer));

  expect(delaySeconds).toEqual([2, 4, 8, 16, 32, 64, 120, 120]);
});

it('resets the delay when a retry is canceled', () => {
  const retryTimer = createRetryTimer(jest.fn());
  retryTimer.scheduleRetry();

  retryTimer.cancelRetry();

  expect(measureRetryDelay(retryTimer)).toBe(2);
});
