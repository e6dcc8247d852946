import express from 'express';
import helmet from 'helmet';
import type { AppContext } from './context.ts';
import { ApiError } from './http/apiError.ts';
import { handleError } from './http/errorHandler.ts';
import { createRequestLogger } from './http/requestLogger.ts';
import { createRequestHandler } from './http/route.ts';
import { limits } from './limits.ts';
import { routes } from './routes.ts';

export function createApp(context: AppContext, trustedProxies: string[]) {
  const app = express();
  app.set('trust proxy', trustedProxies);
  app.disable('etag');

  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    // Devices are shared, so no response may stay in an HTTP cache.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({ limit: limits.requestBodyMaxBytes }));

  for (const route of routes) {
    app[route.method](route.path, createRequestHandler(context, route));
  }
  app.use(({ method, path }) => {
    throw new ApiError('notFound', `route ${method} ${path} was not found`);
  });
  app.use(handleError);
  return app;
}
