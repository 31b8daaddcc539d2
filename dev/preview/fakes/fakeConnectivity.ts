import type { ConnectivityAdapter } from '@bellpack/client/src/adapters/connectivity';

import { createListenerSet } from './listenerSet';

interface FakeConnectivity extends ConnectivityAdapter {
  setConnected(isConnected: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = createListenerSet<boolean>();
  let isCurrentlyConnected = true;
  return {
    subscribe(listener) {
      listener(isCurrentlyConnected);
      return listeners.subscribe(listener);
    },
    setConnected(isConnected) {
      isCurrentlyConnected = isConnected;
      listeners.notifyListeners(isConnected);
    },
  };
}
