import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { decimal, instant } from '../../db/columns.ts';
import { defineShopKey, defineShopReference, shopColumns } from '../../db/shopTable.ts';
import { MOVEMENT_REASONS } from '../../domain/stock.ts';
import { jobs } from '../jobs/tables.ts';
import { products } from '../products/tables.ts';

/** The ledger: a product's `qtyOnHand` always equals the sum of its deltas. */
export const stockMovements = pgTable(
  'stock_movements',
  {
    ...shopColumns,
    productId: uuid().notNull(),
    delta: decimal().notNull(),
    reason: text({ enum: MOVEMENT_REASONS }).notNull(),
    /** Set when the movement is a count. */
    countedQty: decimal(),
    jobId: uuid(),
    userId: uuid(),
    at: instant().notNull(),
  },
  (table) => [
    defineShopKey(table),
    defineShopReference(table, table.productId, products),
    defineShopReference(table, table.jobId, jobs),
    index().on(table.shopId, table.productId, table.at, table.id),
    index().on(table.shopId, table.at, table.id),
  ],
);

export type StockMovementRow = typeof stockMovements.$inferSelect;
