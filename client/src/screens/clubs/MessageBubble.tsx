import type { ClubMessage } from '@bellpack/domain/api/clubMessages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/text/Text';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useActiveMembership } from '../../hooks/useActiveMembership';
import { useNow } from '../../hooks/useNow';

export function MessageBubble({ message }: { message: ClubMessage }): ReactElement {
  const { t } = useTranslation('clubs');
  const { formatRecentInstant } = useFormatters();
  const now = useNow('minute');
  const isOwnMessage = useActiveMembership().id === message.authorMembershipId;
  const authorName = isOwnMessage ? t('thread.you') : message.authorName;

  return (
    <View accessible className={`gap-1 px-4 py-1.5 ${isOwnMessage ? 'items-end' : 'items-start'}`}>
      <Text variant="caption" className="px-1">
        {joinDetails(authorName, formatRecentInstant(message.sentAt, now))}
      </Text>
      <View className={`max-w-[85%] rounded-2xl px-3.5 py-2.5 ${isOwnMessage ? 'bg-primary' : 'bg-surface'}`}>
        <Text selectable color={isOwnMessage ? 'on-primary' : 'foreground'}>
          {message.body}
        </Text>
      </View>
    </View>
  );
}
