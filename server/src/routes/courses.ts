import type { Route } from '../http/route';

export const courseRoutes: Route[] = [];
