import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { defineShopKey, defineShopReference, shopColumns } from '../../db/shopTable.ts';
import { jobs } from '../jobs/tables.ts';

export const comments = pgTable(
  'comments',
  {
    ...shopColumns,
    jobId: uuid().notNull(),
    userId: uuid().notNull(),
    text: text().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    defineShopKey(table),
    defineShopReference(table, table.jobId, jobs),
    index().on(table.shopId, table.jobId),
  ],
);
