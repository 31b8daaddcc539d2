import type { RouteRegistry } from '../routeRegistry';

export type AdminImportParamList = {
  Import: { kind: 'roster' | 'bells' | 'calendar' | 'photos' };
  PrintSlips: undefined;
};

export const adminImportRoutes: Partial<RouteRegistry<AdminImportParamList>> = {};
