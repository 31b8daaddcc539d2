import type { RouteRegistry } from '../routeRegistry';

export type AnnouncementParamList = {
  Announcements: undefined;
  AnnouncementDetail: { announcementId: string };
};

export const announcementRoutes: Partial<RouteRegistry<AnnouncementParamList>> = {};
