import { getFirstRow } from '../../db/database.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  flagBatchInputSchema,
  flagInputSchema,
  flagListSchema,
  flagPageSchema,
  flagQuerySchema,
  flagSchema,
  flagUpdateSchema,
} from './schemas.ts';
import { createFlags, deleteFlag, listFlags, updateFlag } from './service.ts';

export const flagRoutes = [
  defineRoute({
    method: 'get',
    path: '/classes/:id/flags',
    summary: "List a class's flags, newest first",
    access: 'teacher',
    params: idParamsSchema,
    query: flagQuerySchema,
    response: flagPageSchema,
    handle: ({ context, user, params, query }) =>
      listFlags(context, user.id, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/classes/:id/flags',
    summary: 'Flag a student for intervention',
    access: 'teacher',
    params: idParamsSchema,
    body: flagInputSchema,
    status: 201,
    response: flagSchema,
    async handle({ context, user, params, body }) {
      const input = { studentIds: [body.studentId], note: body.note };
      return getFirstRow(await createFlags(context, user.id, params.id, input));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/classes/:id/flags/batch',
    summary: 'Flag several students with one note',
    access: 'teacher',
    params: idParamsSchema,
    body: flagBatchInputSchema,
    status: 201,
    response: flagListSchema,
    handle: async ({ context, user, params, body }) => ({
      items: await createFlags(context, user.id, params.id, body),
    }),
  }),
  defineRoute({
    method: 'patch',
    path: '/flags/:id',
    summary: "Edit a flag's note, or resolve or reopen it",
    access: 'teacher',
    params: idParamsSchema,
    body: flagUpdateSchema,
    response: flagSchema,
    handle: ({ context, user, params, body }) =>
      updateFlag(context, user.id, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/flags/:id',
    summary: 'Delete a flag that was added by mistake',
    access: 'teacher',
    params: idParamsSchema,
    handle: ({ context, user, params }) =>
      deleteFlag(context, user.id, params.id),
  }),
];
