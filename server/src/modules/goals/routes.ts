import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { goalInputSchema, goalListSchema, goalSchema } from './schemas.ts';
import { createGoal, deleteGoal, listGoals, updateGoal } from './service.ts';

export const goalRoutes = [
  defineRoute({
    method: 'get',
    path: '/goals',
    summary: "List the student's goals, earliest due date first",
    access: 'student',
    response: goalListSchema,
    handle: async ({ context, user }) => ({
      items: await listGoals(context.db, user.id),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/goals',
    summary: 'Create a goal',
    access: 'student',
    body: goalInputSchema,
    status: 201,
    response: goalSchema,
    handle: ({ context, user, body }) => createGoal(context, user.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/goals/:id',
    summary: 'Replace a goal',
    access: 'student',
    params: idParamsSchema,
    body: goalInputSchema,
    response: goalSchema,
    handle: ({ context, user, params, body }) =>
      updateGoal(context, user.id, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/goals/:id',
    summary: 'Delete a goal',
    access: 'student',
    params: idParamsSchema,
    handle: ({ context, user, params }) =>
      deleteGoal(context, user.id, params.id),
  }),
];
