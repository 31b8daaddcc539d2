import { announcementEndpoints, type AnnouncementReport } from '@bellpack/domain/api/announcements';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { showToast } from '../../components/feedback/showToast';
import { useApiMutation } from '../../hooks/useApiMutation';

export function RetryBanner({ report }: { report: AnnouncementReport }): ReactElement {
  const { t } = useTranslation('adminAnnouncements');
  const retryAnnouncement = useApiMutation(announcementEndpoints.retryAnnouncement);

  async function handleRetry(): Promise<void> {
    await retryAnnouncement.mutateAsync({ params: { announcementId: report.id } });
    showToast(t('report.retrying'));
  }

  return (
    <Banner
      tone="error"
      title={t('report.failedTitle', { count: report.deviceCounts.failed })}
      message={t('report.failedMessage')}
      action={{ label: t('report.retry'), onPress: handleRetry }}
    />
  );
}
