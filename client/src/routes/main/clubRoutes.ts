import type { CalendarDate } from '@bellpack/domain/time/calendarDate';

import { ClubDetailScreen } from '../../screens/clubs/ClubDetailScreen';
import { EventDetailScreen } from '../../screens/events/EventDetailScreen';
import { EventsScreen } from '../../screens/events/EventsScreen';
import type { RouteRegistry } from '../routeRegistry';

export type ClubParamList = {
  ClubDetail: { clubId: string };
  ClubMembers: { clubId: string };
  /** Without parameters, an admin creates a club. */
  EditClub: { clubId: string } | undefined;
  ContactClub: { clubId: string };
  ClubThread: { threadId: string };
  ClubInbox: { clubId: string } | undefined;
  Events: undefined;
  /** `date` is any date of the event. It allows loading an event that is not cached. */
  EventDetail: { eventId: string; date?: CalendarDate };
};

export const clubRoutes: Partial<RouteRegistry<ClubParamList>> = {
  ClubDetail: { component: ClubDetailScreen, titleKey: 'clubs:detail.title' },
  Events: { component: EventsScreen, titleKey: 'common:tabs.events' },
  EventDetail: { component: EventDetailScreen, titleKey: 'events:detail.title' },
};
