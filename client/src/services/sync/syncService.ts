import type { AccountMutation } from '@bellpack/domain/mutations/accountMutations';
import type { SchoolMutation } from '@bellpack/domain/mutations/schoolMutations';
import { Mutex } from 'async-mutex';

import { waitUntilUnlocked } from '../concurrency';
import { hasEnteredForeground } from '../store/transitions';
import { flushQueue } from './flushQueue';
import { createRetryTimer } from './retryTimer';
import type { SyncContext } from './syncContext';
import { syncDocuments } from './syncDocuments';

const INTERRUPT_PRIORITY = 1;

export interface SyncService {
  /**
   * Resolves after a sync that started after this call, so it sees every earlier write. Calls that wait
   * for the same sync share it. Never rejects: a failure resolves to false and is stored in `syncError`.
   */
  runSync(): Promise<boolean>;
  /** Resolves once `mutation` is on disk and visible, without waiting for the network. */
  enqueueSchoolMutation(schoolId: string, mutation: SchoolMutation): Promise<void>;
  enqueueAccountMutation(mutation: AccountMutation): Promise<void>;
  /** Removes a refused mutation after its message has been shown. */
  dismissRefusal(mutationId: string): Promise<void>;
  /** Aborts the running sync or flush, and runs `task` before the next one starts. */
  interruptSync(task: () => Promise<void>): Promise<void>;
  waitUntilIdle(): Promise<void>;
  disposeService(): Promise<void>;
}

export function createSyncService(context: SyncContext): SyncService {
  const { queue, store } = context;
  // Without the mutex, a download that started before a mutation was acknowledged could overwrite it.
  const mutex = new Mutex();
  const retryTimer = createRetryTimer(() => void runSync());
  let abortController = new AbortController();
  let pendingSync: Promise<boolean> | null = null;
  let pendingInterruptCount = 0;
  let isDisposed = false;

  async function runOperation(
    operation: (context: SyncContext, signal: AbortSignal) => Promise<void>,
  ): Promise<boolean> {
    if (isDisposed || pendingInterruptCount > 0 || store.getState().sessionStatus !== 'active') return false;
    abortController = new AbortController();
    try {
      await operation(context, abortController.signal);
      return true;
    } catch (syncError) {
      if (abortController.signal.aborted) return false;
      store.updateState({ syncError });
      if (store.getState().isForeground) retryTimer.scheduleRetry();
      return false;
    }
  }

  function runSync(): Promise<boolean> {
    pendingSync ??= mutex.runExclusive(async () => {
      pendingSync = null;
      store.updateState({ isSyncing: true });
      const isSuccessful = await runOperation(syncDocuments);
      if (isSuccessful) retryTimer.cancelRetry();
      store.updateState({ isSyncing: false, ...(isSuccessful && { syncError: null }) });
      return isSuccessful;
    });
    return pendingSync;
  }

  async function enqueueMutation(
    schoolId: string | null,
    mutation: AccountMutation | SchoolMutation,
  ): Promise<void> {
    await queue.enqueueMutation(schoolId, mutation);
    void mutex.runExclusive(async () => {
      // After a failure the edits share one sync, instead of each waiting for its own timeout.
      if (store.getState().syncError) void runSync();
      else await runOperation(flushQueue);
    });
  }

  function interruptSync(task: () => Promise<void>): Promise<void> {
    pendingInterruptCount += 1;
    abortController.abort();
    return mutex.runExclusive(() => {
      pendingInterruptCount -= 1;
      return task();
    }, INTERRUPT_PRIORITY);
  }

  store.subscribe((state, previousState) => {
    const hasReconnected = state.isConnected && !previousState.isConnected;
    if (hasEnteredForeground(state, previousState) || hasReconnected) void runSync();
    if (!state.isForeground) retryTimer.cancelRetry();
  });

  return {
    runSync,
    enqueueSchoolMutation: enqueueMutation,
    enqueueAccountMutation: (mutation) => enqueueMutation(null, mutation),
    dismissRefusal: queue.removeMutation,
    interruptSync,
    waitUntilIdle: () => waitUntilUnlocked(mutex),
    disposeService() {
      isDisposed = true;
      return interruptSync(async () => retryTimer.cancelRetry());
    },
  };
}
