import {
  type AdminAnnouncement,
  announcementEndpoints,
  type AnnouncementInput,
} from '@bellpack/domain/api/announcements';
import { useState } from 'react';

import { useApiMutation } from '../../hooks/useApiMutation';
import { useAdapters } from '../../providers/AdaptersProvider';

/** Returns the function that updates `announcement`, or creates one if it is undefined. */
export function useSaveAnnouncement(
  announcement: AdminAnnouncement | undefined,
): (input: AnnouncementInput) => Promise<unknown> {
  const { ids } = useAdapters();
  const createAnnouncement = useApiMutation(announcementEndpoints.createAnnouncement);
  const updateAnnouncement = useApiMutation(announcementEndpoints.updateAnnouncement);
  // Every attempt uses the same id, so that a second press after a lost response sends nothing twice.
  const [newId] = useState(() => ids.generateId());

  return (input) => {
    if (!announcement) return createAnnouncement.mutateAsync({ body: { ...input, id: newId } });
    return updateAnnouncement.mutateAsync({
      params: { announcementId: announcement.id },
      body: { ...input, version: announcement.version },
    });
  };
}
