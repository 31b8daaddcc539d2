import { useActiveSchool } from './useActiveSchool';

/** An announcement published before the member joined is included only if it is in `schoolData.announcements`. */
export function useUnreadAnnouncementIds(): string[] {
  const { schoolData, personalData } = useActiveSchool();
  const readIds = new Set(personalData.readAnnouncementIds);
  const cachedUnreadIds = schoolData.announcements.map(({ id }) => id).filter((id) => !readIds.has(id));
  return [...new Set([...cachedUnreadIds, ...personalData.unreadAnnouncementIds])];
}
