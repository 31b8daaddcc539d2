import type { englishResources } from './englishResources';
import { about } from './es/about';
import { adminAnnouncements } from './es/adminAnnouncements';
import { adminBells } from './es/adminBells';
import { adminCalendar } from './es/adminCalendar';
import { adminClubs } from './es/adminClubs';
import { adminCourses } from './es/adminCourses';
import { adminEvents } from './es/adminEvents';
import { adminIdCards } from './es/adminIdCards';
import { adminImports } from './es/adminImports';
import { adminJoinCodes } from './es/adminJoinCodes';
import { adminMembers } from './es/adminMembers';
import { adminRoster } from './es/adminRoster';
import { adminSchool } from './es/adminSchool';
import { adminSlips } from './es/adminSlips';
import { announcements } from './es/announcements';
import { auth } from './es/auth';
import { bells } from './es/bells';
import { calendar } from './es/calendar';
import { clubs } from './es/clubs';
import { common } from './es/common';
import { entries } from './es/entries';
import { events } from './es/events';
import { feedback } from './es/feedback';
import { idCard } from './es/idCard';
import { more } from './es/more';
import { onboarding } from './es/onboarding';
import { reminders } from './es/reminders';
import { schedule } from './es/schedule';
import { settings } from './es/settings';
import { sync } from './es/sync';
import { today } from './es/today';

export const spanishResources: typeof englishResources = {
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
