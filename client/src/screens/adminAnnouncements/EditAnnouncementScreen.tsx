import { announcementEndpoints } from '@bellpack/domain/api/announcements';
import type { ReactElement } from 'react';

import { QuerySnapshot } from '../../components/feedback/QuerySnapshot';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AdminScreenProps } from '../../routes/navigation';
import { AnnouncementForm } from './AnnouncementForm';

export function EditAnnouncementScreen({ route }: AdminScreenProps<'EditAnnouncement'>): ReactElement {
  const query = useApiQuery(announcementEndpoints.getAnnouncementReport, { params: route.params });
  return (
    <QuerySnapshot query={query}>
      {(announcement) => <AnnouncementForm announcement={announcement} />}
    </QuerySnapshot>
  );
}
