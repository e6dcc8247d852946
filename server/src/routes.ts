import type { Route } from './http/route.ts';
import { accountRoutes } from './modules/accounts/routes.ts';
import { classRoutes } from './modules/classes/routes.ts';
import { healthRoutes } from './modules/health/routes.ts';

export const routes: Route[] = [
  // Express matches in this order.
  ...healthRoutes,
  ...accountRoutes,
  ...classRoutes,
];
