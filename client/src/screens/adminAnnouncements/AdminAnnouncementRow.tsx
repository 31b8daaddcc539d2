import type { AdminAnnouncement } from '@bellpack/domain/api/announcements';
import type { AnnouncementState } from '@bellpack/domain/models/announcement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/icons/Icon';
import { ListRow } from '../../components/lists/ListRow';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useAdminNavigation } from '../../routes/navigation';

const STATE_ICONS: Record<AnnouncementState, IconName> = {
  draft: 'pencil-outline',
  scheduled: 'clock-outline',
  sent: 'check-circle-outline',
  failed: 'alert-circle-outline',
};

export function AdminAnnouncementRow({ announcement }: { announcement: AdminAnnouncement }): ReactElement {
  const { t } = useTranslation('adminAnnouncements');
  const { formatAudience, formatRecentInstant } = useFormatters();
  const navigation = useAdminNavigation();
  const now = useNow('minute');
  const { id: announcementId, title, state, sendAt, audienceRoles } = announcement;
  const stateLabel = t(`states.${state}`);

  return (
    <ListRow
      icon={STATE_ICONS[state]}
      title={title}
      subtitle={joinDetails(
        state !== 'failed' && stateLabel,
        sendAt && formatRecentInstant(sendAt, now),
        formatAudience(audienceRoles),
      )}
      badge={state === 'failed' ? stateLabel : undefined}
      onPress={() =>
        navigation.navigate(state === 'draft' ? 'EditAnnouncement' : 'AnnouncementReport', { announcementId })
      }
    />
  );
}
