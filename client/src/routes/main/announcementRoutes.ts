import { AnnouncementDetailScreen } from '../../screens/announcements/AnnouncementDetailScreen';
import { AnnouncementsScreen } from '../../screens/announcements/AnnouncementsScreen';
import type { RouteRegistry } from '../routeRegistry';

export type AnnouncementParamList = {
  Announcements: undefined;
  AnnouncementDetail: { announcementId: string };
};

export const announcementRoutes: RouteRegistry<AnnouncementParamList> = {
  Announcements: { component: AnnouncementsScreen, titleKey: 'announcements:title' },
  AnnouncementDetail: { component: AnnouncementDetailScreen, titleKey: 'announcements:detailTitle' },
};
