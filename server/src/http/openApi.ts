import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { limits } from '../limits.ts';
import { serverEventSchemas } from '../realtime/events.ts';
import { apiErrorSchema } from './apiError.ts';
import { csvFileSchema, type Route } from './route.ts';

function describeJson(schema: z.ZodType) {
  return { 'application/json': { schema } };
}

function describeOperation(route: Route): RouteConfig {
  const { method, summary, access, params, query, body, response } = route;
  const content =
    response === csvFileSchema
      ? { 'text/csv': { schema: z.string() } }
      : response && describeJson(response);
  return {
    method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary,
    security: access === 'public' ? [] : [{ bearerToken: [] }],
    request: {
      params,
      query,
      body: body && { required: true, content: describeJson(body) },
    },
    responses: {
      [route.status]: { description: 'Success', content },
      default: { description: 'Error', content: describeJson(apiErrorSchema) },
    },
  };
}

export function createOpenApiDocument(routes: Route[]) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const route of routes) {
    registry.registerPath(describeOperation(route));
  }
  const generator = new OpenApiGeneratorV31(
    [
      ...registry.definitions,
      z.object(serverEventSchemas).meta({ id: 'ServerEvents' }),
    ],
    { sortComponents: 'alphabetically' },
  );
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Bellslip API', version: '1.0.0' },
    'x-limits': limits,
  });
}
