import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { defineShopKey, defineShopReference, shopColumns } from '../../db/shopTable.ts';
import { JOB_PHOTO_KINDS } from '../../domain/photos.ts';
import { jobs } from '../jobs/tables.ts';

export const PHOTO_KINDS = [...JOB_PHOTO_KINDS, 'step'] as const;

export const photos = pgTable(
  'photos',
  {
    ...shopColumns,
    /** Null for the photo of an SOP step. */
    jobId: uuid(),
    /** Equals `id`, so that a phone can refer to a photo before it uploads. */
    storageKey: text().notNull(),
    /** SHA-256 of the stored image. It tells a retry from another photo with the same `id`. */
    checksum: text().notNull(),
    kind: text({ enum: PHOTO_KINDS }).notNull(),
    userId: uuid(),
    takenAt: instant().notNull(),
    /** When a step or damage photo was first found with no step or mark that refers to it. */
    unusedSince: instant(),
  },
  (table) => [
    defineShopKey(table),
    defineShopReference(table, table.jobId, jobs),
    index().on(table.shopId, table.jobId),
  ],
);

export type PhotoRow = typeof photos.$inferSelect;
