import { z } from 'zod';
import { limits } from '../limits.ts';
import { serverEventSchemas } from '../realtime/events.ts';
import { apiErrorSchema } from './apiError.ts';
import { csvFileSchema, type Route } from './route.ts';

type JsonSchema = z.core.JSONSchema.BaseSchema;
type Components = Record<string, JsonSchema>;

/** Describes the properties of `schema`, and adds each schema with an `id` to `components`. */
function convertObject(schema: z.ZodObject, components: Components) {
  const converted = z.toJSONSchema(z.object(schema.shape), {
    io: 'input',
    unrepresentable: 'any',
    override({ zodSchema, jsonSchema }) {
      if (zodSchema instanceof z.ZodDate) {
        Object.assign(jsonSchema, { type: 'string', format: 'date-time' });
      }
      if (jsonSchema.format) {
        delete jsonSchema.pattern;
      }
      // openapi-typescript would make a property with a default required.
      delete jsonSchema.default;
    },
  });
  const {
    $defs,
    properties = {},
    required = [],
  }: JsonSchema = JSON.parse(
    JSON.stringify(converted).replaceAll('#/$defs/', '#/components/schemas/'),
  );
  Object.assign(components, $defs);
  return { properties, required };
}

function describeJson(schema: z.ZodType, components: Components) {
  const { properties } = convertObject(z.object({ schema }), components);
  return { 'application/json': properties };
}

function describeParameters(
  location: 'path' | 'query',
  schema: z.ZodObject = z.object(),
  components: Components,
) {
  const { properties, required } = convertObject(schema, components);
  return Object.entries(properties).map(([name, propertySchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: propertySchema,
  }));
}

function describeOperation(route: Route, components: Components) {
  const { summary, access, params, query, body, response } = route;
  const content =
    response === csvFileSchema
      ? { 'text/csv': { schema: { type: 'string' } } }
      : response && describeJson(response, components);
  return {
    summary,
    security: access === 'public' ? [] : [{ bearerToken: [] }],
    parameters: [
      ...describeParameters('path', params, components),
      ...describeParameters('query', query, components),
    ],
    requestBody: body && {
      required: true,
      content: describeJson(body, components),
    },
    responses: {
      [route.status]: { description: 'Success', content },
      default: {
        description: 'Error',
        content: describeJson(apiErrorSchema, components),
      },
    },
  };
}

export function createOpenApiDocument(routes: Route[]) {
  const components: Components = {};
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    const operation = describeOperation(route, components);
    paths[path] = { ...paths[path], [route.method]: operation };
  }
  components.ServerEvents = {
    type: 'object',
    ...convertObject(z.object(serverEventSchemas), components),
  };
  const sortedComponents = Object.entries(components).sort(([a], [b]) =>
    a < b ? -1 : 1,
  );
  return {
    openapi: '3.1.0',
    info: { title: 'Bellslip API', version: '1.0.0' },
    'x-limits': limits,
    paths,
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      schemas: Object.fromEntries(sortedComponents),
    },
  };
}
