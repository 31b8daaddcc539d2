import { announcementEndpoints, type AnnouncementReport } from '@bellpack/domain/api/announcements';
import { isPublishedState } from '@bellpack/domain/models/announcement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnnouncementContent } from '../../components/display/AnnouncementContent';
import { Banner } from '../../components/feedback/Banner';
import { QueryContent } from '../../components/feedback/QueryContent';
import { TimezoneBanner } from '../../components/feedback/TimezoneBanner';
import { Screen } from '../../components/layout/Screen';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { AdminScreenProps } from '../../routes/navigation';
import { AnnouncementActions } from './AnnouncementActions';
import { AudienceSection } from './AudienceSection';
import { DeliverySection } from './DeliverySection';
import { RetryBanner } from './RetryBanner';

const POLL_INTERVAL_MILLISECONDS = 4000;

export function AnnouncementReportScreen({ route }: AdminScreenProps<'AnnouncementReport'>): ReactElement {
  const { t } = useTranslation('adminAnnouncements');
  const { formatInstant } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const query = useApiQuery(
    announcementEndpoints.getAnnouncementReport,
    { params: route.params },
    { refetchInterval: POLL_INTERVAL_MILLISECONDS },
  );

  function buildSubtitle({ state, sendAt, authorName }: AnnouncementReport): string {
    return joinDetails(
      t(`states.${state}`),
      sendAt && formatInstant(sendAt),
      authorName && t('report.author', { name: authorName }),
    );
  }

  return (
    <QueryContent query={query}>
      {(report) => (
        <Screen onRefresh={query.refetch}>
          {query.isError && <Banner tone="warning" message={getErrorMessage(query.error)} />}
          <TimezoneBanner />
          {report.state === 'failed' && <RetryBanner report={report} />}
          <AnnouncementContent title={report.title} subtitle={buildSubtitle(report)} body={report.body} />
          <AudienceSection report={report} />
          {isPublishedState(report.state) && <DeliverySection deviceCounts={report.deviceCounts} />}
          <AnnouncementActions announcement={report} />
        </Screen>
      )}
    </QueryContent>
  );
}
