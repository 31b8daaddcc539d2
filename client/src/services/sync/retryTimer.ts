const INITIAL_DELAY_MILLISECONDS = 2_000;
const MAX_DELAY_MILLISECONDS = 120_000;

export interface RetryTimer {
  /** Replaces the pending retry. Each call doubles the delay, up to MAX_DELAY_MILLISECONDS. */
  scheduleRetry(): void;
  /** Cancels the pending retry and resets the delay. */
  cancelRetry(): void;
}

export function createRetryTimer(onRetry: () => void): RetryTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMilliseconds = INITIAL_DELAY_MILLISECONDS;

  return {
    scheduleRetry() {
      clearTimeout(timer);
      // Jitter keeps a whole school's phones from retrying together after an outage.
      const jitterFactor = 1 - Math.random() / 4;
      timer = setTimeout(onRetry, delayMilliseconds * jitterFactor);
      delayMilliseconds = Math.min(delayMilliseconds * 2, MAX_DELAY_MILLISECONDS);
    },
    cancelRetry() {
      clearTimeout(timer);
      delayMilliseconds = INITIAL_DELAY_MILLISECONDS;
    },
  };
}
