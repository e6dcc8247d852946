import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  standardFiltersSchema,
  standardPageSchema,
  standardSchema,
  targetRequestSchema,
} from './schemas.ts';
import { searchStandards } from './search.ts';
import { createTarget, deleteTarget, updateTarget } from './targets.ts';

export const standardRoutes = [
  defineRoute({
    method: 'get',
    path: '/standards',
    summary: 'Search catalog standards and custom targets by words or code',
    access: 'user',
    query: standardFiltersSchema,
    response: standardPageSchema,
    handle: ({ context, user, query }) =>
      searchStandards(context.db, user, query),
  }),
  defineRoute({
    method: 'post',
    path: '/standards',
    summary: 'Create a custom target',
    access: 'teacher',
    body: targetRequestSchema,
    status: 201,
    response: standardSchema,
    handle: ({ context, user, body }) => createTarget(context, user.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/standards/:id',
    summary: 'Rename a custom target',
    access: 'teacher',
    params: idParamsSchema,
    body: targetRequestSchema,
    response: standardSchema,
    handle: ({ context, user, params, body }) =>
      updateTarget(context, user.id, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/standards/:id',
    summary: 'Delete a custom target',
    access: 'teacher',
    params: idParamsSchema,
    handle: ({ context, user, params }) =>
      deleteTarget(context, user.id, params.id),
  }),
];
