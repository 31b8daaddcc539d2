import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { ApiError } from '../services/api/errors';
import { hasSessionChanged } from '../services/store/transitions';
import type { SyncService } from '../services/sync/syncService';
import { useServices } from './ServicesProvider';

function createQueryClient(sync: SyncService): QueryClient {
  // The user may have lost a role or the membership. A sync closes the screens that required it.
  function handleError(error: Error): void {
    if (error instanceof ApiError && error.code === 'forbidden') void sync.runSync();
  }

  // With `networkMode: 'always'`, an offline request rejects instead of pausing.
  return new QueryClient({
    queryCache: new QueryCache({ onError: handleError }),
    mutationCache: new MutationCache({ onError: handleError }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { store, sync } = useServices();
  const [queryClient] = useState(() => createQueryClient(sync));

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        focusManager.setFocused(state.isForeground);
        onlineManager.setOnline(state.isConnected);
        if (hasSessionChanged(state, previousState)) queryClient.getQueryCache().clear();
      }),
    [store, queryClient],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
