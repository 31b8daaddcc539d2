import type { AppStateAdapter, AppStatus } from '@bellpack/client/src/adapters/appState';

import { createListenerSet } from './listenerSet';

interface FakeAppState extends AppStateAdapter {
  setStatus(status: AppStatus): void;
}

export function createFakeAppState(): FakeAppState {
  const { subscribe, notifyListeners } = createListenerSet<AppStatus>();
  let currentStatus: AppStatus = 'active';
  return {
    getStatus: () => currentStatus,
    subscribe,
    setStatus(status) {
      currentStatus = status;
      notifyListeners(status);
    },
  };
}
