import type { CalendarDate } from '@bellpack/domain/time/calendarDate';

import type { RouteRegistry } from '../routeRegistry';

export type ClubParamList = {
  ClubDetail: { clubId: string };
  ClubThread: { threadId: string };
  ClubInbox: undefined;
  Events: undefined;
  EventDetail: { eventId: string; date?: CalendarDate };
};

export const clubRoutes: Partial<RouteRegistry<ClubParamList>> = {};
