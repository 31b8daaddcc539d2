import type { ConnectivityAdapter } from '@bellpack/client/src/adapters/connectivity';

export const browserConnectivity: ConnectivityAdapter = {
  subscribe(listener) {
    const abortController = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: abortController.signal });
    window.addEventListener('offline', () => listener(false), { signal: abortController.signal });
    listener(navigator.onLine);
    return () => abortController.abort();
  },
};
