import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '../components/icons/Icon';
import { Text } from '../components/text/Text';
import { useActiveSchool } from '../hooks/useActiveSchool';
import { ClubsScreen } from '../screens/clubs/ClubsScreen';
import { EventsScreen } from '../screens/events/EventsScreen';
import { IdCardScreen } from '../screens/idCard/IdCardScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import type { TabParamList } from './paramLists';
import { useTabOptions } from './useScreenOptions';
import { useUnreadCounts } from './useUnreadCounts';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  today: { active: 'home', inactive: 'home-outline' },
  schedule: { active: 'calendar-clock', inactive: 'calendar-clock-outline' },
  idCard: { active: 'card-account-details', inactive: 'card-account-details-outline' },
  events: { active: 'calendar-star', inactive: 'calendar-star-outline' },
  clubs: { active: 'account-group', inactive: 'account-group-outline' },
  more: { active: 'view-grid', inactive: 'view-grid-outline' },
} satisfies Record<string, Record<string, IconName>>;

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const tabOptions = useTabOptions();
  const { unreadAnnouncementCount, unreadThreadCount } = useUnreadCounts();
  const isOnlyParent = useActiveSchool().membership.roles.every((role) => role === 'parent');

  function buildOptions(tabName: keyof typeof TAB_ICONS, unreadCount = 0): BottomTabNavigationOptions {
    const title = t(`tabs.${tabName}`);
    const { active, inactive } = TAB_ICONS[tabName];
    return {
      title,
      tabBarButtonTestID: `tab-${tabName}`,
      tabBarBadge: unreadCount > 0 ? unreadCount : undefined,
      // The badge has a fixed height, which clips a scaled number.
      tabBarAllowFontScaling: false,
      tabBarAccessibilityLabel: unreadCount > 0 ? t('tabs.unread', { title, unreadCount }) : title,
      tabBarIcon: ({ focused }) => (
        <Icon name={focused ? active : inactive} size={26} color={focused ? 'primary' : 'muted'} />
      ),
      // Five labels fit only at their normal size. iOS shows a larger one on a long press.
      tabBarLabel: ({ focused }) => (
        <Text
          variant="caption"
          weight={focused ? 'semibold' : 'regular'}
          color={focused ? 'primary' : 'muted'}
          allowFontScaling={false}
          className="-mx-1.5 text-center"
        >
          {title}
        </Text>
      ),
    };
  }

  return (
    <Tab.Navigator screenOptions={tabOptions}>
      <Tab.Screen name="Today" component={TodayScreen} options={buildOptions('today')} />
      <Tab.Screen name="Schedule" component={ScheduleScreen} options={buildOptions('schedule')} />
      {isOnlyParent ? (
        <Tab.Screen name="EventsTab" component={EventsScreen} options={buildOptions('events')} />
      ) : (
        <Tab.Screen name="IdCard" component={IdCardScreen} options={buildOptions('idCard')} />
      )}
      <Tab.Screen name="Clubs" component={ClubsScreen} options={buildOptions('clubs', unreadThreadCount)} />
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={buildOptions('more', unreadAnnouncementCount)}
      />
    </Tab.Navigator>
  );
}
