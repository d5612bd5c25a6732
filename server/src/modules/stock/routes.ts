import { eq } from 'drizzle-orm';
import { listLogEntries } from '../../db/pages.ts';
import { idInput, pageQuerySchema } from '../../http/inputSchemas.ts';
import { createPageSchema } from '../../http/outputSchemas.ts';
import { defineRoute } from '../../http/route.ts';
import { newStockMovementSchema, stockMovementSchema } from './schemas.ts';
import { createStockMovement } from './service.ts';
import { stockMovements } from './tables.ts';

export const stockRoutes = [
  defineRoute({
    method: 'get',
    path: '/stock-movements',
    summary: 'List stock movements, newest first',
    permission: 'product:read',
    query: pageQuerySchema.extend({ productId: idInput.optional() }),
    response: createPageSchema(stockMovementSchema),
    handler({ context, query }) {
      const where = query.productId ? eq(stockMovements.productId, query.productId) : undefined;
      return listLogEntries(context, stockMovements, query, where);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/stock-movements',
    summary: 'Receive, count or adjust stock',
    permission: 'product:manage',
    status: 201,
    body: newStockMovementSchema,
    response: stockMovementSchema,
    handler: ({ context, body }) => createStockMovement(context, body),
  }),
];
