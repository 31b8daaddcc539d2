import { useActiveSchool } from './useActiveSchool';

/** Of those published before the member joined, only the cached page counts, not the school's whole history. */
export function useUnreadAnnouncementIds(): string[] {
  const { schoolData, personalData } = useActiveSchool();
  const readIds = new Set(personalData.readAnnouncementIds);
  const cachedUnreadIds = schoolData.announcements.map(({ id }) => id).filter((id) => !readIds.has(id));
  return [...new Set([...cachedUnreadIds, ...personalData.unreadAnnouncementIds])];
}
