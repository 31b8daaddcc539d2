import type { Announcement } from '@bellpack/domain/models/announcement';
import { MAX_READ_MARK_COUNT } from '@bellpack/domain/mutations/schoolMutations';
import { type CalendarDate, countDaysBetween } from '@bellpack/domain/time/calendarDate';
import { getLocalDate } from '@bellpack/domain/time/timezone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SyncFooter } from '../../components/feedback/SyncFooter';
import { TimezoneBanner } from '../../components/feedback/TimezoneBanner';
import { GroupedList } from '../../components/lists/GroupedList';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../formatting/useFormatters';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useRefresh } from '../../hooks/useRefresh';
import { useSchoolMutation } from '../../hooks/useSchoolMutation';
import { useSchoolToday } from '../../hooks/useSchoolToday';
import { useUnreadAnnouncementIds } from '../../hooks/useUnreadAnnouncementIds';
import type { AppScreenProps } from '../../routes/navigation';
import { AnnouncementRow } from './AnnouncementRow';
import { OlderAnnouncementsButton } from './OlderAnnouncementsButton';
import { useInbox } from './useInbox';

const MAX_AGE_WITHOUT_YEAR_DAYS = 180;

function groupByDate(announcements: Announcement[], timezone: string): Map<CalendarDate, Announcement[]> {
  const announcementsByDate = new Map<CalendarDate, Announcement[]>();
  for (const announcement of announcements) {
    const date = getLocalDate(new Date(announcement.sendAt), timezone);
    announcementsByDate.set(date, [...(announcementsByDate.get(date) ?? []), announcement]);
  }
  return announcementsByDate;
}

export function AnnouncementsScreen({ navigation }: AppScreenProps<'Announcements'>): ReactElement {
  const { t } = useTranslation('announcements');
  const { formatFullDate, formatRelativeDate } = useFormatters();
  const { timezone } = useActiveSchool().schoolData.school;
  const today = useSchoolToday();
  const inbox = useInbox();
  const unreadIds = useUnreadAnnouncementIds();
  const saveSchoolMutation = useSchoolMutation();
  const handleRefresh = useRefresh();

  function formatSectionTitle(date: CalendarDate): string {
    const isRecent = countDaysBetween(date, today) <= MAX_AGE_WITHOUT_YEAR_DAYS;
    return isRecent ? formatRelativeDate(date, today) : formatFullDate(date);
  }

  async function markAllRead(): Promise<void> {
    for (let offset = 0; offset < unreadIds.length; offset += MAX_READ_MARK_COUNT) {
      const announcementIds = unreadIds.slice(offset, offset + MAX_READ_MARK_COUNT);
      await saveSchoolMutation({ type: 'markAnnouncementsRead', announcementIds });
    }
  }

  return (
    <GroupedList
      sections={Array.from(groupByDate(inbox.announcements, timezone), ([date, items]) => ({
        title: formatSectionTitle(date),
        items,
      }))}
      getItemKey={(announcement) => announcement.id}
      renderItem={(announcement) => (
        <AnnouncementRow
          announcement={announcement}
          isUnread={unreadIds.includes(announcement.id)}
          onPress={() => navigation.navigate('AnnouncementDetail', { announcementId: announcement.id })}
        />
      )}
      header={
        <>
          <TimezoneBanner />
          {unreadIds.length > 0 && (
            <View className="-my-2 -mr-4 flex-row flex-wrap items-center justify-between">
              <Text color="muted">{t('unreadCount', { count: unreadIds.length })}</Text>
              <Button variant="text" className="shrink" label={t('markAllRead')} onPress={markAllRead} />
            </View>
          )}
        </>
      }
      footer={
        <>
          <OlderAnnouncementsButton inbox={inbox} />
          <SyncFooter />
        </>
      }
      emptyState={<EmptyState icon="bullhorn-outline" title={t('emptyTitle')} message={t('emptyMessage')} />}
      onRefresh={handleRefresh}
    />
  );
}
