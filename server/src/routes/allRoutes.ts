import type { Route } from '../http/route';
import { announcementRoutes } from './announcements';
import { authRoutes } from './auth';
import { bellScheduleRoutes } from './bellSchedules';
import { calendarRoutes } from './calendar';
import { clubRoutes } from './clubs';
import { courseRoutes } from './courses';
import { deviceRoutes } from './devices';
import { eventRoutes } from './events';
import { feedbackRoutes } from './feedback';
import { idCardRoutes } from './idCards';
import { importRoutes } from './imports';
import { joinCodeRoutes } from './joinCodes';
import { memberRoutes } from './members';
import { membershipRoutes } from './memberships';
import { rosterRoutes } from './roster';
import { schoolRoutes } from './schools';
import { slipRoutes } from './slips';
import { syncRoutes } from './sync';

export const allRoutes: Route[] = [
  ...announcementRoutes,
  ...authRoutes,
  ...bellScheduleRoutes,
  ...calendarRoutes,
  ...clubRoutes,
  ...courseRoutes,
  ...deviceRoutes,
  ...eventRoutes,
  ...feedbackRoutes,
  ...idCardRoutes,
  ...importRoutes,
  ...joinCodeRoutes,
  ...memberRoutes,
  ...membershipRoutes,
  ...rosterRoutes,
  ...schoolRoutes,
  ...slipRoutes,
  ...syncRoutes,
];
