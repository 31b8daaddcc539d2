import { useCallback, useState } from 'react';

import { useServices } from '../providers/ServicesProvider';

interface RefreshState {
  /** True only during a sync that `handleRefresh` started. */
  isRefreshing: boolean;
  handleRefresh(): Promise<void>;
}

export function useRefresh(): RefreshState {
  const { sync } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = useCallback(async () => {
    setIsRefreshing(true);
    await sync.runSync();
    setIsRefreshing(false);
  }, [sync]);

  return { isRefreshing, handleRefresh };
}
