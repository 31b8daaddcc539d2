import { useSyncExternalStore } from 'react';

import type { AppStatus } from '../adapters/appState';
import { useAdapters } from '../providers/AdaptersProvider';

export function useAppStatus(): AppStatus {
  const { appState } = useAdapters();
  return useSyncExternalStore(appState.subscribe, appState.getStatus);
}
