import type { RouteRegistry } from '../routeRegistry';

export type AdminCalendarParamList = {
  SchoolSettings: undefined;
  SetupChecklist: undefined;
  AuditLog: undefined;
};

export const adminCalendarRoutes: Partial<RouteRegistry<AdminCalendarParamList>> = {};
