import type { Account } from '@bellpack/domain/models/syncData';

import type { KeyValueStore } from '../../adapters/keyValueStore';
import { catchStorageFailure, StorageError } from '../../storage/storageError';
import type { SyncContext } from '../sync/syncContext';
import type { SyncService } from '../sync/syncService';
import { createTokenRevoker } from './tokenRevoker';

export const SESSION_TOKEN_KEY = 'bellpack.sessionToken';

interface Session {
  token: string;
  account: Account;
}

export interface SessionService {
  /** Stores a sign-in response and starts a sync. A different user's cache and queue are cleared first. */
  startSession(session: Session): Promise<void>;
  /** Clears the cache, images and queue at once. The server's session ends when the API is reachable. */
  signOut(): Promise<void>;
  /** Returns to sign-in if `token` is the current one, and keeps the cache and queue. */
  expireSession(token: string): Promise<void>;
}

export function createSessionService(
  { api, cache, queue, store }: SyncContext,
  sync: SyncService,
  secureStore: KeyValueStore,
): SessionService {
  const tokenRevoker = createTokenRevoker(secureStore, api);

  async function clearSession(): Promise<void> {
    const { sessionToken } = store.getState();
    store.updateState({
      sessionStatus: 'signedOut',
      sessionToken: null,
      cachedAccount: null,
      syncError: null,
    });
    await queue.clearQueue();
    await cache.clearCache();
    if (sessionToken) await tokenRevoker.scheduleRevocation(sessionToken);
    await catchStorageFailure(secureStore.removeItem(SESSION_TOKEN_KEY));
  }

  async function storeSession({ token, account }: Session): Promise<void> {
    const previousAccount = store.getState().account;
    if (previousAccount && previousAccount.user.id !== account.user.id) await clearSession();
    await queue.removeOrphanedMutations(account);
    await cache.saveAccount(account);
    try {
      await secureStore.setItem(SESSION_TOKEN_KEY, token);
    } catch (cause) {
      throw new StorageError(`Failed to write key "${SESSION_TOKEN_KEY}"`, { cause });
    }
    store.updateState({ sessionStatus: 'active', sessionToken: token, syncError: null });
  }

  store.subscribe((state, previousState) => {
    const canRevoke = state.isForeground && state.isConnected;
    const couldRevoke = previousState.isForeground && previousState.isConnected;
    if (canRevoke && !couldRevoke) void tokenRevoker.revokePendingTokens();
  });

  return {
    async startSession(session) {
      await sync.interruptSync(() => storeSession(session));
      void sync.runSync();
    },
    signOut: () => sync.interruptSync(clearSession),
    async expireSession(token) {
      if (token !== store.getState().sessionToken) return;
      await sync.interruptSync(async () => {
        // A sign-out or sign-in may have held the lock in the meantime.
        if (token !== store.getState().sessionToken) return;
        store.updateState({ sessionStatus: 'expired', sessionToken: null, syncError: null });
        await catchStorageFailure(secureStore.removeItem(SESSION_TOKEN_KEY));
      });
    },
  };
}
