import { announcementEndpoints } from '@bellpack/domain/api/announcements';
import { PAGE_SIZE } from '@bellpack/domain/api/paging';
import type { Announcement } from '@bellpack/domain/models/announcement';
import { useEffect, useState } from 'react';

import { useActiveSchool } from '../../hooks/useActiveSchool';
import { usePagedQuery } from '../../hooks/usePagedQuery';

export interface Inbox {
  /** Newest first: the cached page, then the older pages that were loaded. */
  announcements: Announcement[];
  hasOlderPage: boolean;
  isLoadingOlderPage: boolean;
  olderPageError: Error | null;
  loadOlderPage: () => void;
}

export function useInbox(): Inbox {
  const { announcements: cachedAnnouncements, hasOlderAnnouncements } = useActiveSchool().schoolData;
  const [areOlderPagesShown, setAreOlderPagesShown] = useState(false);
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } = usePagedQuery(
    announcementEndpoints.listInbox,
    {},
    { isEnabled: false, initialOffset: PAGE_SIZE },
  );

  // A sync that changes the cached page shifts the offsets of the older ones.
  useEffect(() => {
    if (areOlderPagesShown) void refetch();
  }, [areOlderPagesShown, cachedAnnouncements, refetch]);

  const olderAnnouncements = areOlderPagesShown ? data : undefined;
  const announcementsById = new Map(
    [...cachedAnnouncements, ...(olderAnnouncements ?? [])].map((announcement) => [
      announcement.id,
      announcement,
    ]),
  );

  function loadOlderPage(): void {
    if (!areOlderPagesShown) setAreOlderPagesShown(true);
    else if (hasNextPage) void fetchNextPage();
    else void refetch();
  }

  return {
    announcements: Array.from(announcementsById.values()),
    hasOlderPage: olderAnnouncements ? hasNextPage : hasOlderAnnouncements,
    isLoadingOlderPage: isFetching,
    olderPageError: areOlderPagesShown ? error : null,
    loadOlderPage,
  };
}
