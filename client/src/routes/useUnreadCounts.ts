import { useActiveSchool } from '../hooks/useActiveSchool';

interface UnreadCounts {
  unreadAnnouncementCount: number;
  unreadThreadCount: number;
}

export function useUnreadCounts(): UnreadCounts {
  const { schoolData, personalData } = useActiveSchool();
  const readIds = new Set(personalData.readAnnouncementIds);
  return {
    unreadAnnouncementCount: schoolData.announcements.filter(({ id }) => !readIds.has(id)).length,
    unreadThreadCount: personalData.unreadClubThreads.length,
  };
}
