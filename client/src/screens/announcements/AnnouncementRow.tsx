import type { Announcement } from '@bellpack/domain/models/announcement';
import { convertToLocalDateTime } from '@bellpack/domain/time/timezone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../../components/icons/Icon';
import { RowDivider } from '../../components/lists/RowDivider';
import { Text } from '../../components/text/Text';
import { joinSpokenParts } from '../../formatting/joinSpokenParts';
import { useFormatters } from '../../formatting/useFormatters';
import { useActiveSchool } from '../../hooks/useActiveSchool';

interface AnnouncementRowProps {
  announcement: Announcement;
  isUnread: boolean;
  onPress: () => void;
}

export function AnnouncementRow({ announcement, isUnread, onPress }: AnnouncementRowProps): ReactElement {
  const { t } = useTranslation('announcements');
  const { formatTime } = useFormatters();
  const { timezone } = useActiveSchool().schoolData.school;
  const { title, body, sendAt } = announcement;
  const timeText = formatTime(convertToLocalDateTime(new Date(sendAt), timezone).time);

  return (
    <Pressable
      role="button"
      aria-label={joinSpokenParts(isUnread && t('unread'), title, timeText, body)}
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-3 active:opacity-50"
    >
      <View className="flex-1 gap-0.5">
        <Text weight={isUnread ? 'bold' : 'regular'}>{title}</Text>
        <Text variant="secondary" color={isUnread ? 'foreground' : 'muted'} numberOfLines={2}>
          {body.replace(/\s+/g, ' ')}
        </Text>
        <Text variant="caption">{timeText}</Text>
      </View>
      {isUnread && <View className="h-3 w-3 rounded-full bg-primary" />}
      <Icon name="chevron-right" color="muted" />
      <RowDivider />
    </Pressable>
  );
}
