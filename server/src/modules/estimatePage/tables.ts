import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineShopKey, defineShopReference, shopColumns } from '../../db/shopTable.ts';
import { estimates } from '../estimates/tables.ts';

/** One row per email sent. Only the email holds the token itself. */
export const estimateLinks = pgTable(
  'estimate_links',
  {
    ...shopColumns,
    tokenHash: text().notNull().unique(),
    estimateId: uuid().notNull(),
    revision: integer().notNull(),
  },
  (table) => [
    defineShopKey(table),
    defineShopReference(table, table.estimateId, estimates),
    index().on(table.shopId, table.estimateId),
  ],
);

export type EstimateLinkRow = typeof estimateLinks.$inferSelect;
