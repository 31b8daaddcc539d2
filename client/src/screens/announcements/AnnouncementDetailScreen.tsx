import { announcementEndpoints } from '@bellpack/domain/api/announcements';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { AnnouncementContent } from '../../components/display/AnnouncementContent';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { TimezoneBanner } from '../../components/feedback/TimezoneBanner';
import { Screen } from '../../components/layout/Screen';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useSchoolMutation } from '../../hooks/useSchoolMutation';
import type { AppScreenProps } from '../../routes/navigation';
import { ApiError } from '../../services/api/errors';

export function AnnouncementDetailScreen({
  route,
  navigation,
}: AppScreenProps<'AnnouncementDetail'>): ReactElement {
  const { announcementId } = route.params;
  const { t } = useTranslation('announcements');
  const { formatInstant } = useFormatters();
  const { schoolData, personalData } = useActiveSchool();
  const saveSchoolMutation = useSchoolMutation();
  const cachedAnnouncement = schoolData.announcements.find(({ id }) => id === announcementId);
  const query = useApiQuery(
    announcementEndpoints.getInboxItem,
    cachedAnnouncement ? null : { params: { announcementId } },
  );
  const announcement = cachedAnnouncement ?? query.data;
  const isLoaded = announcement !== undefined;

  const markAnnouncementRead = useEffectEvent((id: string) => {
    if (personalData.readAnnouncementIds.includes(id)) return;
    void saveSchoolMutation({ type: 'markAnnouncementsRead', announcementIds: [id] });
  });

  useEffect(() => {
    if (isLoaded) markAnnouncementRead(announcementId);
  }, [isLoaded, announcementId]);

  if (announcement) {
    const subtitle = joinDetails(schoolData.school.name, formatInstant(announcement.sendAt));
    return (
      <Screen>
        <TimezoneBanner />
        <AnnouncementContent title={announcement.title} subtitle={subtitle} body={announcement.body} />
      </Screen>
    );
  }
  if (!query.isError) return <LoadingState />;

  return (
    <Screen>
      {query.error instanceof ApiError && query.error.code === 'not_found' ? (
        <EmptyState
          icon="bullhorn-outline"
          title={t('removedTitle')}
          message={t('removedMessage')}
          action={{ label: t('openInbox'), onPress: () => navigation.popTo('Announcements') }}
        />
      ) : (
        <ErrorState error={query.error} onRetry={query.refetch} />
      )}
    </Screen>
  );
}
