import type { Route } from '../http/route';

export const joinCodeRoutes: Route[] = [];
