import type { RouteRegistry } from '../routeRegistry';

export type AdminClubParamList = Record<never, undefined>;

export const adminClubRoutes: RouteRegistry<AdminClubParamList> = {};
