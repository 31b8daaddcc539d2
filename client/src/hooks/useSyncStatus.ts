import { useShallow } from 'zustand/react/shallow';

import { NetworkError } from '../services/api/errors';
import type { AppState } from '../services/store/appStore';
import { selectActiveSchoolId, selectCachedSchool, selectUnsentMutations } from '../services/store/selectors';
import { useAppStore } from './useAppStore';

interface SyncStatus {
  isSyncing: boolean;
  /** True if the device has no connection, or the latest sync did not reach the API. */
  isOffline: boolean;
  /** When the server last confirmed the active school's data. */
  lastUpdatedAt: Date | null;
  unsentMutationCount: number;
  /** Null unless the latest sync failed. */
  syncError: unknown;
}

function selectSyncStatus(state: AppState): SyncStatus {
  return {
    isSyncing: state.isSyncing,
    isOffline: !state.isConnected || state.syncError instanceof NetworkError,
    lastUpdatedAt: selectCachedSchool(state, selectActiveSchoolId(state))?.updatedAt ?? null,
    unsentMutationCount: selectUnsentMutations(state).length,
    syncError: state.syncError,
  };
}

export function useSyncStatus(): SyncStatus {
  return useAppStore(useShallow(selectSyncStatus));
}
