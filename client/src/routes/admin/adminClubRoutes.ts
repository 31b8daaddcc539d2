import { AllClubMessagesScreen } from '../../screens/adminClubs/AllClubMessagesScreen';
import { EditEventScreen } from '../../screens/adminEvents/EditEventScreen';
import type { RouteRegistry } from '../routeRegistry';

export type AdminClubParamList = {
  AllClubMessages: undefined;
  EditEvent: { eventId: string } | undefined;
};

export const adminClubRoutes: RouteRegistry<AdminClubParamList> = {
  AllClubMessages: { component: AllClubMessagesScreen, titleKey: 'adminClubs:allMessages' },
  EditEvent: { component: EditEventScreen, titleKey: 'adminEvents:form.editTitle' },
};
