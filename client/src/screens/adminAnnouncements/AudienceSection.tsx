import type { AnnouncementReport } from '@bellpack/domain/api/announcements';
import { isPublishedState } from '@bellpack/domain/models/announcement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '../../components/feedback/ProgressBar';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../formatting/useFormatters';

export function AudienceSection({ report }: { report: AnnouncementReport }): ReactElement {
  const { t } = useTranslation('adminAnnouncements');
  const { formatAudience } = useFormatters();
  const { audienceRoles, readCount, recipientCount, state } = report;
  const readCountText = t('report.readCount', { readCount, recipientCount });

  return (
    <ListSection title={t('report.audience')}>
      <ListRow
        icon="account-group-outline"
        title={formatAudience(audienceRoles)}
        value={t('recipientCount', { count: recipientCount })}
      />
      {isPublishedState(state) && recipientCount > 0 && (
        <View className="gap-2 px-4 pb-4 pt-3">
          <Text variant="label">{readCountText}</Text>
          <ProgressBar progress={readCount / recipientCount} accessibilityLabel={readCountText} />
        </View>
      )}
    </ListSection>
  );
}
