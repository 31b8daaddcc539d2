import { announcementEndpoints } from '@bellpack/domain/api/announcements';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { TimezoneBanner } from '../../components/feedback/TimezoneBanner';
import { PagedList } from '../../components/lists/PagedList';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useAdminNavigation } from '../../routes/navigation';
import { AdminAnnouncementRow } from './AdminAnnouncementRow';

export function AdminAnnouncementsTab(): ReactElement {
  const { t } = useTranslation('adminAnnouncements');
  const navigation = useAdminNavigation();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(announcementEndpoints.listAnnouncements, { query: { search } });

  return (
    <PagedList
      query={query}
      search={{ label: t('search'), value: search, onChangeText: setSearch }}
      getItemKey={(announcement) => announcement.id}
      renderItem={(announcement) => <AdminAnnouncementRow announcement={announcement} />}
      header={
        <>
          <TimezoneBanner />
          <Button icon="plus" label={t('add')} onPress={() => navigation.navigate('NewAnnouncement')} />
        </>
      }
      emptyState={<EmptyState icon="bullhorn-outline" title={t('emptyTitle')} message={t('emptyMessage')} />}
    />
  );
}
