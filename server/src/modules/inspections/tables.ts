import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { defineShopKey, defineShopReference, shopColumns } from '../../db/shopTable.ts';
import { jobs } from '../jobs/tables.ts';

export const inspections = pgTable(
  'inspections',
  {
    ...shopColumns,
    jobId: uuid().notNull(),
    signedAt: instant(),
  },
  (table) => [
    defineShopKey(table),
    defineShopReference(table, table.jobId, jobs),
    index().on(table.shopId, table.jobId),
  ],
);
