import type { Route } from '../http/route';

export const schoolRoutes: Route[] = [];
