import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { defineShopKey, defineShopReference, shopColumns } from '../../db/shopTable.ts';
import { jobs } from '../jobs/tables.ts';

export const PHOTO_KINDS = ['before', 'after', 'damage', 'step'] as const;

export const photos = pgTable(
  'photos',
  {
    ...shopColumns,
    /** Null for the photo of an SOP step. */
    jobId: uuid(),
    storageKey: text().notNull(),
    kind: text({ enum: PHOTO_KINDS }).notNull(),
    userId: uuid(),
    takenAt: instant().notNull(),
  },
  (table) => [
    defineShopKey(table),
    defineShopReference(table, table.jobId, jobs),
    index().on(table.shopId, table.jobId),
  ],
);
