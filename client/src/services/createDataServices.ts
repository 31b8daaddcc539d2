import type { Adapters } from '../adapters/adapters';
import { createCacheDatabase } from '../storage/cacheDatabase';
import { readPreferences } from '../storage/preferenceStorage';
import { createQueueDatabase } from '../storage/queueDatabase';
import { catchStorageFailure } from '../storage/storageError';
import { type ApiClient, createApiClient } from './api/apiClient';
import { createPreferenceService, type PreferenceService } from './preferenceService';
import { createSessionService, SESSION_TOKEN_KEY, type SessionService } from './session/sessionService';
import { type AppStore, createAppStore } from './store/appStore';
import { createDocumentCache } from './sync/documentCache';
import { createMutationQueue } from './sync/mutationQueue';
import { createSyncService, type SyncService } from './sync/syncService';

export interface DataServices {
  adapters: Adapters;
  api: ApiClient;
  preferences: PreferenceService;
  session: SessionService;
  store: AppStore;
  sync: SyncService;
  /** Resolves once the store holds the device's saved state. It does not wait for the network. */
  waitUntilLoaded(): Promise<void>;
  /** Aborts the running sync, cancels timers and subscriptions, and closes the databases. */
  disposeServices(): Promise<void>;
}

/** Starts loading the saved state. A sync follows if the app is in the foreground. */
export function createDataServices(adapters: Adapters): DataServices {
  const { appState, clock, connectivity, http, ids, keyValueStore, secureStore, sqlite } = adapters;
  const cacheDatabase = createCacheDatabase(sqlite);
  const queueDatabase = createQueueDatabase(sqlite);
  const store = createAppStore();
  const preferences = createPreferenceService(adapters, store);
  const api = createApiClient({
    http,
    getToken: () => store.getState().sessionToken,
    getLanguage: preferences.getLanguage,
    onUnauthenticated: (token) => void session.expireSession(token),
  });
  const cache = createDocumentCache(cacheDatabase, store);
  const queue = createMutationQueue(queueDatabase, store, ids);
  const syncContext = { api, cache, clock, queue, store };
  const sync = createSyncService(syncContext);
  const session = createSessionService(syncContext, sync, secureStore);

  async function loadSavedState(): Promise<void> {
    const [sessionToken, cacheContents, queuedMutations, savedPreferences] = await Promise.all([
      catchStorageFailure(secureStore.getItem(SESSION_TOKEN_KEY)),
      catchStorageFailure(cacheDatabase.readContents()),
      catchStorageFailure(queueDatabase.readMutations()),
      readPreferences(keyValueStore),
    ]);
    const statusWithoutToken = cacheContents?.cachedAccount ? 'expired' : 'signedOut';
    store.updateState({
      ...cacheContents,
      isLoaded: true,
      sessionStatus: sessionToken ? 'active' : statusWithoutToken,
      sessionToken,
      queuedMutations: queuedMutations ?? [],
      preferences: savedPreferences,
    });
  }

  function updateForegroundState(): void {
    store.updateState({ isForeground: appState.getStatus() !== 'background' });
  }

  const loading = sync.interruptSync(loadSavedState);
  const unsubscribeFromAppState = appState.subscribe(updateForegroundState);
  const unsubscribeFromConnectivity = connectivity.subscribe((isConnected) =>
    store.updateState({ isConnected }),
  );
  updateForegroundState();

  async function disposeServices(): Promise<void> {
    unsubscribeFromAppState();
    unsubscribeFromConnectivity();
    await sync.disposeService();
    await Promise.all([cacheDatabase.close(), queueDatabase.close()]);
  }

  return {
    adapters,
    api,
    preferences,
    session,
    store,
    sync,
    waitUntilLoaded: () => loading,
    disposeServices,
  };
}
