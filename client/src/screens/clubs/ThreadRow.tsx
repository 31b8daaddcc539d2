import type { ClubThreadSummary } from '@bellpack/domain/api/clubMessages';
import { getCategoryColor, listCategories } from '@bellpack/domain/clubs/clubCatalog';
import { selectColor } from '@bellpack/domain/schedule/courseColors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/display/Avatar';
import { ListRow } from '../../components/lists/ListRow';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useNow } from '../../hooks/useNow';
import { useAppNavigation } from '../../routes/navigation';

export function ThreadRow({ thread }: { thread: ClubThreadSummary }): ReactElement {
  const { t } = useTranslation('clubs');
  const navigation = useAppNavigation();
  const { formatRecentInstant } = useFormatters();
  const { membership, schoolData, personalData } = useActiveSchool();
  const now = useNow('minute');

  const { authorMembershipId, body, sentAt } = thread.lastMessage;
  const isOwnThread = thread.membershipId === membership.id;
  const isUnread = personalData.unreadClubThreads.some(({ threadId }) => threadId === thread.id);
  const title = isOwnThread ? thread.clubName : thread.memberName;
  const color = isOwnThread
    ? getCategoryColor(listCategories(schoolData.clubs), thread.clubCategory)
    : selectColor(thread.membershipId);
  const details = joinDetails(!isOwnThread && thread.clubName, formatRecentInstant(sentAt, now));
  const preview = authorMembershipId === membership.id ? t('inbox.ownPreview', { body }) : body;

  return (
    <ListRow
      leading={<Avatar name={title} color={color} />}
      title={title}
      subtitle={`${details}\n${preview}`}
      subtitleLineCount={3}
      badge={isUnread ? t('inbox.unread') : undefined}
      hasChevron={!isUnread}
      onPress={() => navigation.navigate('ClubThread', { threadId: thread.id })}
    />
  );
}
