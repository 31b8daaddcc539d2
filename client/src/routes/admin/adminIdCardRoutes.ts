import type { RouteRegistry } from '../routeRegistry';

export type AdminIdCardParamList = Record<never, undefined>;

export const adminIdCardRoutes: RouteRegistry<AdminIdCardParamList> = {};
