import type { Mutex } from 'async-mutex';

/** Resolves once `mutex` has no running or queued task, including tasks queued during the wait. */
export async function waitUntilUnlocked(mutex: Mutex): Promise<void> {
  while (mutex.isLocked()) await mutex.waitForUnlock();
}

export function throwFirstRejection(results: PromiseSettledResult<unknown>[]): void {
  const rejection = results.find((result) => result.status === 'rejected');
  if (rejection) throw rejection.reason;
}
