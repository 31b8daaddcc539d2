import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { ChipRow } from '../../components/chips/ChipRow';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { AdminScreenProps } from '../../routes/navigation';
import type { AdminTab } from '../../routes/paramLists';
import { AdminAnnouncementsTab } from '../adminAnnouncements/AdminAnnouncementsTab';
import { BellSchedulesTab } from '../adminBells/BellSchedulesTab';
import { CalendarDaysTab } from '../adminCalendar/CalendarDaysTab';
import { AdminClubsTab } from '../adminClubs/AdminClubsTab';
import { CoursesTab } from '../adminCourses/CoursesTab';
import { AdminEventsTab } from '../adminEvents/AdminEventsTab';
import { IdCardsTab } from '../adminIdCards/IdCardsTab';
import { JoinCodesTab } from '../adminJoinCodes/JoinCodesTab';

const ADMIN_TABS: { tab: AdminTab; Content: ComponentType }[] = [
  { tab: 'bells', Content: BellSchedulesTab },
  { tab: 'calendar', Content: CalendarDaysTab },
  { tab: 'courses', Content: CoursesTab },
  { tab: 'events', Content: AdminEventsTab },
  { tab: 'clubs', Content: AdminClubsTab },
  { tab: 'idCards', Content: IdCardsTab },
  { tab: 'announcements', Content: AdminAnnouncementsTab },
  { tab: 'joinCodes', Content: JoinCodesTab },
];

export function AdminConsoleScreen({ navigation, route }: AdminScreenProps<'AdminConsole'>): ReactElement {
  const { t } = useTranslation();
  const selectedTab = route.params?.tab ?? 'bells';
  return (
    <View className="flex-1">
      <ScreenHeader>
        <IconButton
          icon="cog-outline"
          accessibilityLabel={t('admin.schoolSettings')}
          onPress={() => navigation.navigate('SchoolSettings')}
        />
      </ScreenHeader>
      <View className="px-4 py-1">
        <ChipRow
          role="tab"
          options={ADMIN_TABS.map(({ tab }) => ({ value: tab, label: t(`admin.tabs.${tab}`) }))}
          value={selectedTab}
          onChange={(tab) => navigation.setParams({ tab })}
        />
      </View>
      {ADMIN_TABS.map(({ tab, Content }) => tab === selectedTab && <Content key={tab} />)}
    </View>
  );
}
