import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { decimal, instant } from '../../db/columns.ts';
import { defineShopKey, defineShopReference, shopColumns } from '../../db/shopTable.ts';
import { MOVEMENT_REASONS } from '../../domain/stock.ts';
import { PRODUCT_UNITS } from '../../domain/units.ts';
import { jobs } from '../jobs/tables.ts';
import { products } from '../products/tables.ts';

/** The ledger: a product's `qtyOnHand` always equals the sum of its deltas. */
export const stockMovements = pgTable(
  'stock_movements',
  {
    ...shopColumns,
    productId: uuid().notNull(),
    delta: decimal().notNull(),
    /** The product's unit at the time, so that a later unit change does not relabel the history. */
    unit: text({ enum: PRODUCT_UNITS }).notNull(),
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
