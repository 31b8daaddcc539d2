import { announcementEndpoints } from '@bellpack/domain/api/announcements';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { useApiQuery } from '../../hooks/useApiQuery';

export function ClosureDeliveryNotice(): ReactElement {
  const { t } = useTranslation('adminCalendar');
  const { data: audience } = useApiQuery(announcementEndpoints.getAudienceSummary, {});
  if (audience?.pushPlatforms.length === 0) {
    return <Banner tone="warning" message={t('closure.noPushNotice')} />;
  }
  return <Banner message={t('closure.syncNotice')} />;
}
