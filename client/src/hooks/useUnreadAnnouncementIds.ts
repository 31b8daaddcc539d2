import { useActiveSchool } from './useActiveSchool';

/** Covers only the cached announcements, so that a new member does not inherit the school's whole history as unread. */
export function useUnreadAnnouncementIds(): string[] {
  const { schoolData, personalData } = useActiveSchool();
  const readIds = new Set(personalData.readAnnouncementIds);
  return schoolData.announcements.map(({ id }) => id).filter((id) => !readIds.has(id));
}
