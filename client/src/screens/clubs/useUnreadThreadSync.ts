import { useEffect } from 'react';

import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useServices } from '../../providers/ServicesProvider';

/** Messages come from a query and unread marks come from sync. When either changes, this refreshes the other. */
export function useUnreadThreadSync({
  data,
  refetch,
}: {
  data: unknown;
  refetch: () => Promise<unknown>;
}): void {
  const { sync } = useServices();
  const { unreadClubThreads } = useActiveSchool().personalData;

  useEffect(() => {
    if (data !== undefined) void sync.runSync();
  }, [data, sync]);

  useEffect(() => {
    if (unreadClubThreads.length > 0) void refetch();
  }, [unreadClubThreads, refetch]);
}
