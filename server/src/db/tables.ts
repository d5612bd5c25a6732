import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { shopColumns } from './shopTable.ts';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    shopId: shopColumns.shopId,
    userId: uuid().notNull(),
    key: text().notNull(),
    resourceId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.shopId, table.userId, table.key] })],
);
