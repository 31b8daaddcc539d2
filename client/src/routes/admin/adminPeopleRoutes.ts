import type { RouteRegistry } from '../routeRegistry';

export type AdminPeopleParamList = Record<never, undefined>;

export const adminPeopleRoutes: RouteRegistry<AdminPeopleParamList> = {};
