import type { CalendarDate } from '@bellpack/domain/time/calendarDate';

import { ClubDetailScreen } from '../../screens/clubs/ClubDetailScreen';
import { ClubInboxScreen } from '../../screens/clubs/ClubInboxScreen';
import { ClubMembersScreen } from '../../screens/clubs/ClubMembersScreen';
import { ClubThreadScreen } from '../../screens/clubs/ClubThreadScreen';
import { ContactClubScreen } from '../../screens/clubs/ContactClubScreen';
import { EditClubScreen } from '../../screens/clubs/EditClubScreen';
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

export const clubRoutes: RouteRegistry<ClubParamList> = {
  ClubDetail: { component: ClubDetailScreen, titleKey: 'clubs:detail.title' },
  ClubInbox: { component: ClubInboxScreen, titleKey: 'clubs:inbox.title' },
  ClubMembers: { component: ClubMembersScreen, titleKey: 'clubs:members.title' },
  ClubThread: { component: ClubThreadScreen, titleKey: 'clubs:thread.title' },
  ContactClub: { component: ContactClubScreen, titleKey: 'clubs:contact.title' },
  EditClub: { component: EditClubScreen, titleKey: 'clubs:form.editTitle' },
  Events: { component: EventsScreen, titleKey: 'common:tabs.events' },
  EventDetail: { component: EventDetailScreen, titleKey: 'events:detail.title' },
};
