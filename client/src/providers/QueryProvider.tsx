import { focusManager, onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useServices } from './ServicesProvider';

function createQueryClient(): QueryClient {
  // With `networkMode: 'always'`, an offline request fails and says so instead of pausing.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { store } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        focusManager.setFocused(state.isForeground);
        onlineManager.setOnline(state.isConnected);
        if (state.sessionToken !== previousState.sessionToken) queryClient.getQueryCache().clear();
      }),
    [store, queryClient],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
