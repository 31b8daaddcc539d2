import type { Account, SchoolSnapshot } from '@bellpack/domain/models/syncData';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CacheContents } from '../../storage/cacheDatabase';
import { DEFAULT_PREFERENCES, type Preferences } from '../../storage/preferenceStorage';
import type { QueuedMutation } from '../../storage/queueDatabase';
import { applyQueuedMutations } from './applyQueuedMutations';

/** `expired` keeps the user's cache and queue for their next sign-in. `signedOut` has neither. */
type SessionStatus = 'signedOut' | 'expired' | 'active';

interface SourceState extends CacheContents {
  /** False until the device's storage has been read. The other fields are not meaningful before then. */
  isLoaded: boolean;
  sessionStatus: SessionStatus;
  /** Null unless `sessionStatus` is `active`. */
  sessionToken: string | null;
  /** Oldest first. */
  queuedMutations: QueuedMutation[];
  preferences: Preferences;
  isConnected: boolean;
  isForeground: boolean;
  isSyncing: boolean;
  /** The failure of the latest sync or flush. A successful sync resets it to null. */
  syncError: unknown;
}

export interface AppState extends SourceState {
  /** The cached account with the queued mutations applied. */
  account: Account | null;
  /** Each downloaded school with the queued mutations applied. Unchanged parts keep their identity. */
  schools: SchoolSnapshot[];
}

export interface AppStore extends Omit<StoreApi<AppState>, 'setState'> {
  updateState(patch: Partial<SourceState>): void;
}

const INITIAL_STATE: AppState = {
  isLoaded: false,
  sessionStatus: 'signedOut',
  sessionToken: null,
  cachedAccount: null,
  cachedSchools: [],
  cachedImages: [],
  queuedMutations: [],
  preferences: DEFAULT_PREFERENCES,
  isConnected: true,
  isForeground: false,
  isSyncing: false,
  syncError: null,
  account: null,
  schools: [],
};

export function createAppStore(): AppStore {
  const { setState, ...store } = createStore(() => INITIAL_STATE);

  function updateState(patch: Partial<SourceState>): void {
    setState((state) => {
      const hasDataChanged =
        'cachedAccount' in patch || 'cachedSchools' in patch || 'queuedMutations' in patch;
      if (!hasDataChanged) return patch;
      const { account, schools } = applyQueuedMutations({ ...state, ...patch });
      return {
        ...patch,
        account: replaceEqualDeep(state.account, account),
        schools: replaceEqualDeep(state.schools, schools),
      };
    });
  }

  return { ...store, updateState };
}
