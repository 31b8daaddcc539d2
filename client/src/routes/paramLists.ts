import type { NavigatorScreenParams } from '@react-navigation/native';

import type { AdminAnnouncementParamList } from './admin/adminAnnouncementRoutes';
import type { AdminCalendarParamList } from './admin/adminCalendarRoutes';
import type { AdminClubParamList } from './admin/adminClubRoutes';
import type { AdminIdCardParamList } from './admin/adminIdCardRoutes';
import type { AdminImportParamList } from './admin/adminImportRoutes';
import type { AdminPeopleParamList } from './admin/adminPeopleRoutes';
import type { AnnouncementParamList } from './main/announcementRoutes';
import type { ClubParamList } from './main/clubRoutes';
import type { IdentityParamList } from './main/identityRoutes';
import type { NoSchoolParamList } from './main/noSchoolRoutes';
import type { ProfileSetupParamList } from './main/profileSetupRoutes';
import type { ReminderParamList } from './main/reminderRoutes';
import type { ScheduleParamList } from './main/scheduleRoutes';
import type { SignedOutParamList } from './main/signedOutRoutes';
import type { SupportParamList } from './main/supportRoutes';

export type TabParamList = {
  Today: undefined;
  Schedule: undefined;
  IdCard: undefined;
  EventsTab: undefined;
  Clubs: undefined;
  More: undefined;
};

export type AdminTab =
  'bells' | 'calendar' | 'courses' | 'events' | 'clubs' | 'idCards' | 'announcements' | 'joinCodes';

export type AdminParamList = { AdminConsole: { tab?: AdminTab } | undefined } & AdminAnnouncementParamList &
  AdminCalendarParamList &
  AdminClubParamList &
  AdminIdCardParamList &
  AdminImportParamList &
  AdminPeopleParamList;

/** The routes of the root stack. Which of them exist depends on the app stage. */
export type AppParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Admin: NavigatorScreenParams<AdminParamList> | undefined;
  LoadingSchool: undefined;
} & AnnouncementParamList &
  ClubParamList &
  IdentityParamList &
  NoSchoolParamList &
  ProfileSetupParamList &
  ReminderParamList &
  ScheduleParamList &
  SignedOutParamList &
  SupportParamList;
