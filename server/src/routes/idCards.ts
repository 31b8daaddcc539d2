import type { Route } from '../http/route';

export const idCardRoutes: Route[] = [];
