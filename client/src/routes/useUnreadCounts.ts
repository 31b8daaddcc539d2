import { useActiveSchool } from '../hooks/useActiveSchool';
import { useUnreadAnnouncementIds } from '../hooks/useUnreadAnnouncementIds';

interface UnreadCounts {
  unreadAnnouncementCount: number;
  unreadThreadCount: number;
}

export function useUnreadCounts(): UnreadCounts {
  const { personalData } = useActiveSchool();
  return {
    unreadAnnouncementCount: useUnreadAnnouncementIds().length,
    unreadThreadCount: personalData.unreadClubThreads.length,
  };
}
