import type { Route } from './http/route.ts';
import { accountRoutes } from './modules/accounts/routes.ts';
import { analyticsRoutes } from './modules/analytics/routes.ts';
import { assessmentRoutes } from './modules/assessments/routes.ts';
import { classRoutes } from './modules/classes/routes.ts';
import { flagRoutes } from './modules/flags/routes.ts';
import { goalRoutes } from './modules/goals/routes.ts';
import { healthRoutes } from './modules/health/routes.ts';
import { orgRoutes } from './modules/orgs/routes.ts';
import { responseRoutes } from './modules/responses/routes.ts';
import { sessionQuestionRoutes } from './modules/sessions/questionRoutes.ts';
import { sessionRoutes } from './modules/sessions/routes.ts';
import { standardRoutes } from './modules/standards/routes.ts';

export const routes: Route[] = [
  // Express matches in this order.
  ...responseRoutes,
  ...healthRoutes,
  ...accountRoutes,
  ...classRoutes,
  ...sessionRoutes,
  ...sessionQuestionRoutes,
  ...flagRoutes,
  ...standardRoutes,
  ...assessmentRoutes,
  ...analyticsRoutes,
  ...goalRoutes,
  ...orgRoutes,
];
