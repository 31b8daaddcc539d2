import type { RouteRegistry } from '../routeRegistry';

export type SupportParamList = {
  Feedback: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export const supportRoutes: Partial<RouteRegistry<SupportParamList>> = {};
