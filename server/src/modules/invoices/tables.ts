import { index, pgTable, integer, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { defineShopKey, defineShopReference, shopColumns } from '../../db/shopTable.ts';
import { jobs } from '../jobs/tables.ts';

export const invoices = pgTable(
  'invoices',
  {
    ...shopColumns,
    jobId: uuid().notNull(),
    number: integer().notNull(),
    issuedAt: instant().notNull(),
    voidedAt: instant(),
  },
  (table) => [
    defineShopKey(table),
    defineShopReference(table, table.jobId, jobs),
    index().on(table.shopId, table.jobId),
  ],
);
