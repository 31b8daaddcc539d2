import type { PushOutcome } from '../../push/pushGateway';

const RETRY_DELAYS_SECONDS = [10, 60, 300];

/** Returns null if attempt `attemptNumber` (from 1) is not retried: its outcome is final, or it was the third retry. */
export function getRetryDelaySeconds(outcome: PushOutcome, attemptNumber: number): number | null {
  const backoffSeconds = RETRY_DELAYS_SECONDS[attemptNumber - 1];
  if (outcome.status !== 'failed' || backoffSeconds === undefined) return null;
  return Math.max(backoffSeconds, Math.ceil((outcome.minRetryDelayMilliseconds ?? 0) / 1000));
}
