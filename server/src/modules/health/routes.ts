import { z } from 'zod';
import { Problem } from '../../http/problem.ts';
import { definePublicRoute } from '../../http/route.ts';

export const healthRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the server reaches its database',
    response: z.object({ status: z.literal('ok') }),
    async handler({ context }) {
      await context.pool.query('select 1').catch(() => {
        throw new Problem(503, 'database_unavailable', 'The database does not answer.');
      });
      return { status: 'ok' as const };
    },
  }),
];
