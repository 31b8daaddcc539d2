import { about } from './en/about';
import { adminAnnouncements } from './en/adminAnnouncements';
import { adminBells } from './en/adminBells';
import { adminCalendar } from './en/adminCalendar';
import { adminClubs } from './en/adminClubs';
import { adminCourses } from './en/adminCourses';
import { adminEvents } from './en/adminEvents';
import { adminIdCards } from './en/adminIdCards';
import { adminImports } from './en/adminImports';
import { adminJoinCodes } from './en/adminJoinCodes';
import { adminMembers } from './en/adminMembers';
import { adminRoster } from './en/adminRoster';
import { adminSchool } from './en/adminSchool';
import { adminSlips } from './en/adminSlips';
import { announcements } from './en/announcements';
import { auth } from './en/auth';
import { bells } from './en/bells';
import { calendar } from './en/calendar';
import { clubs } from './en/clubs';
import { common } from './en/common';
import { entries } from './en/entries';
import { events } from './en/events';
import { feedback } from './en/feedback';
import { idCard } from './en/idCard';
import { more } from './en/more';
import { onboarding } from './en/onboarding';
import { reminders } from './en/reminders';
import { schedule } from './en/schedule';
import { settings } from './en/settings';
import { sync } from './en/sync';
import { today } from './en/today';

export const englishResources = {
  about,
  adminAnnouncements,
  adminBells,
  adminCalendar,
  adminClubs,
  adminCourses,
  adminEvents,
  adminIdCards,
  adminImports,
  adminJoinCodes,
  adminMembers,
  adminRoster,
  adminSchool,
  adminSlips,
  announcements,
  auth,
  bells,
  calendar,
  clubs,
  common,
  entries,
  events,
  feedback,
  idCard,
  more,
  onboarding,
  reminders,
  schedule,
  settings,
  sync,
  today,
};
