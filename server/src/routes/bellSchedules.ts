import type { Route } from '../http/route';

export const bellScheduleRoutes: Route[] = [];
