import { defineRoute } from '../../http/route.ts';
import { syncPageSchema, syncQuerySchema } from './schemas.ts';
import { pullChanges } from './service.ts';

export const syncRoutes = [
  defineRoute({
    method: 'get',
    path: '/sync',
    summary: 'Get the changes and tombstones since a cursor, filtered by role',
    permission: 'shop:read',
    query: syncQuerySchema,
    response: syncPageSchema,
    handler: ({ context, query }) => pullChanges(context, query),
  }),
];
