import {
  type AnnouncementReport,
  type DeliveryStatus,
  deliveryStatusSchema,
} from '@bellpack/domain/api/announcements';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/icons/Icon';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';

const STATUS_ICONS: Record<DeliveryStatus, IconName> = {
  delivered: 'check-circle-outline',
  pending: 'progress-clock',
  rejected: 'cellphone-off',
  failed: 'alert-circle-outline',
};

export function DeliverySection({ deviceCounts }: Pick<AnnouncementReport, 'deviceCounts'>): ReactElement {
  const { t } = useTranslation('adminAnnouncements');
  const statuses = deliveryStatusSchema.options.filter((status) => deviceCounts[status] > 0);
  const hasDevices = statuses.length > 0;

  return (
    <ListSection
      title={t('report.notifications')}
      footer={t(hasDevices ? 'report.deliveryFooter' : 'report.noDevicesFooter')}
    >
      {statuses.map((status) => (
        <ListRow
          key={status}
          icon={STATUS_ICONS[status]}
          title={t(`report.deliveryStatuses.${status}`)}
          value={t('report.deviceCount', { count: deviceCounts[status] })}
        />
      ))}
      {!hasDevices && <ListRow icon="bell-off-outline" title={t('report.noDevices')} />}
    </ListSection>
  );
}
