import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { responseInputSchema, studentResponseSchema } from './schemas.ts';
import { submitResponse } from './service.ts';

export const responseRoutes = [
  defineRoute({
    method: 'post',
    path: '/question-runs/:id/responses',
    summary: "Store or replace the student's answer to an open question",
    access: 'deferred',
    params: idParamsSchema,
    body: responseInputSchema,
    response: studentResponseSchema,
    handle: ({ context, tokenHash, params, body }) =>
      submitResponse(context, tokenHash, params.id, body.answer),
  }),
];
