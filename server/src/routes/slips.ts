import type { Route } from '../http/route';

export const slipRoutes: Route[] = [];
