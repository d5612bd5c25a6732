import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { decimal, instant } from '../../db/columns.ts';
import { defineShopKey, defineShopReference, shopColumns } from '../../db/shopTable.ts';
import { jobs } from '../jobs/tables.ts';

export const payments = pgTable(
  'payments',
  {
    ...shopColumns,
    jobId: uuid().notNull(),
    amount: decimal().notNull(),
    paidAt: instant().notNull(),
    voidedAt: instant(),
  },
  (table) => [
    defineShopKey(table),
    defineShopReference(table, table.jobId, jobs),
    index().on(table.shopId, table.jobId),
  ],
);
