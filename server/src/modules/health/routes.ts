import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the server and its database answer',
    access: 'public',
    response: z.object({ ok: z.boolean() }).meta({ id: 'Health' }),
    async handle({ context }) {
      await context.pool.query('select 1');
      return { ok: true };
    },
  }),
];
