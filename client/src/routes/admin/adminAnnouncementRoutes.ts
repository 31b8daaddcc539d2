import type { RouteRegistry } from '../routeRegistry';

export type AdminAnnouncementParamList = Record<never, undefined>;

export const adminAnnouncementRoutes: RouteRegistry<AdminAnnouncementParamList> = {};
