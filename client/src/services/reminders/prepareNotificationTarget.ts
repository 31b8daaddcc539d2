import type { NotificationData } from '@bellpack/domain/links/notificationData';
import type { SchoolSnapshot } from '@bellpack/domain/models/syncData';
import { listEffectiveEntries } from '@bellpack/domain/schedule/effectiveEntries';

import type { DataServices } from '../createDataServices';

function isItemCached({ schoolData, personalData }: SchoolSnapshot, data: NotificationData): boolean {
  switch (data.type) {
    case 'class':
      return listEffectiveEntries(personalData.courses, personalData.entries, schoolData.terms).some(
        ({ id }) => id === data.entryId,
      );
    case 'club':
      return schoolData.clubs.some(({ id }) => id === data.clubId);
    case 'event':
      return schoolData.events.some(({ id }) => id === data.eventId);
    case 'announcement':
      return schoolData.announcements.some(({ id }) => id === data.announcementId);
    // A thread's screen downloads its own messages, and a sync push names no item.
    case 'clubMessage':
    case 'sync':
      return true;
  }
}

/**
 * Syncs if the item of a tapped notification is not cached, then makes its school active. Resolves to
 * false if that school is unavailable: the user left it, or it could not be downloaded.
 */
export async function prepareNotificationTarget(
  { preferences, store, sync }: Pick<DataServices, 'preferences' | 'store' | 'sync'>,
  data: NotificationData,
): Promise<boolean> {
  function findSchool(): SchoolSnapshot | undefined {
    return store.getState().schools.find(({ membership }) => membership.schoolId === data.schoolId);
  }

  const cachedSchool = findSchool();
  if (!cachedSchool || !isItemCached(cachedSchool, data)) await sync.runSync();
  if (!findSchool()) return false;
  preferences.switchSchool(data.schoolId);
  return true;
}
