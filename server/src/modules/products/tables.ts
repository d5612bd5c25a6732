import { isNull } from 'drizzle-orm';
import { boolean, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { decimal, instant } from '../../db/columns.ts';
import { defineRecordKeys, recordColumns } from '../../db/shopTable.ts';
import { PRODUCT_UNITS } from '../../domain/units.ts';

export const products = pgTable(
  'products',
  {
    ...recordColumns,
    sku: text(),
    name: text().notNull(),
    /** The result of `getProductIdentityKey`, which does not depend on the database's locale. */
    identityKey: text().notNull(),
    category: text().notNull(),
    brand: text(),
    containerSize: decimal().notNull(),
    unit: text({ enum: PRODUCT_UNITS }).notNull(),
    costPerContainer: decimal().notNull(),
    reorderLevel: decimal().notNull(),
    defaultDilutionN: decimal(),
    qtyOnHand: decimal().notNull().default('0'),
    qtyReserved: decimal().notNull().default('0'),
    needsRecount: boolean().notNull().default(false),
    lastCountedAt: instant(),
    isUnitLocked: boolean().notNull().default(false),
  },
  (table) => [
    ...defineRecordKeys(table),
    uniqueIndex('product_duplicate')
      .on(table.shopId, table.identityKey)
      .where(isNull(table.archivedAt)),
  ],
);

export type ProductRow = typeof products.$inferSelect;
