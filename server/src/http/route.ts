import type { Request, Response } from 'express';
import { z } from 'zod';
import type { AppContext } from '../context.ts';
import {
  authenticateToken,
  hashSecret,
  parseBearerToken,
  requireRole,
  type AuthenticatedUser,
} from './authentication.ts';
import { parseInput } from './validation.ts';

/** What each kind of access tells the handler about the caller. */
interface Callers {
  public: { clientAddress: string };
  /** Either role. */
  user: { user: AuthenticatedUser };
  teacher: { user: AuthenticatedUser };
  student: { user: AuthenticatedUser };
  /** The handler must check the token, its expiry and the role in its own query. */
  deferred: { tokenHash: string };
}

type Access = keyof Callers;

/** As a route's `response`, makes it a CSV download. */
export const csvFileSchema = z.object({
  filename: z.string(),
  content: z.string(),
});

interface RouteDefinition<
  RouteAccess extends Access = Access,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Result extends z.ZodType = z.ZodType,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax: `/classes/:id`. */
  path: string;
  summary: string;
  access: RouteAccess;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Defaults to 200, or to 204 without a `response`. */
  status?: 200 | 201 | 204;
  /** Properties that this schema does not declare are never sent. */
  response?: Result;
  handle(
    request: Callers[RouteAccess] & {
      context: AppContext;
      params: z.output<Params>;
      query: z.output<Query>;
      body: z.output<Body>;
    },
  ): Promise<NoInfer<z.input<Result>>>;
}

/** A route with its type parameters erased, so that all routes fit in one list. */
export interface Route extends Omit<RouteDefinition, 'handle'> {
  status: 200 | 201 | 204;
  handle(request: {
    context: AppContext;
    params: unknown;
    query: unknown;
    body: unknown;
  }): Promise<unknown>;
}

/** Declares a route once: its schemas validate requests, type `handle` and produce openapi.json. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType = z.ZodVoid,
>(
  definition: RouteDefinition<RouteAccess, Params, Query, Body, Result>,
): Route {
  return { status: definition.response ? 200 : 204, ...definition };
}

async function identifyCaller(
  context: AppContext,
  access: Access,
  request: Request,
): Promise<Callers[Access]> {
  if (access === 'public') {
    return { clientAddress: request.ip ?? 'disconnected' };
  }
  const token = parseBearerToken(request.headers.authorization);
  if (access === 'deferred') {
    return { tokenHash: hashSecret(token) };
  }
  const user = await authenticateToken(context, token);
  if (access !== 'user') {
    requireRole(user.role, access);
  }
  return { user };
}

function sendResult(route: Route, response: Response, result: unknown) {
  response.status(route.status);
  if (route.response === csvFileSchema) {
    const { filename, content } = csvFileSchema.parse(result);
    response.attachment(filename).type('text/csv').send(content);
  } else if (route.response) {
    response.json(route.response.parse(result));
  } else {
    response.end();
  }
}

export function createRequestHandler(context: AppContext, route: Route) {
  return async (request: Request, response: Response) => {
    const result = await route.handle({
      ...(await identifyCaller(context, route.access, request)),
      context,
      params: route.params ? parseInput(route.params, request.params) : {},
      query: route.query ? parseInput(route.query, request.query) : {},
      body: route.body && parseInput(route.body, request.body ?? {}),
    });
    sendResult(route, response, result);
  };
}
