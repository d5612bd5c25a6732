import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineShopKey, recordColumns, shopColumns } from '../../db/shopTable.ts';

export const TOMBSTONE_COLLECTIONS = ['jobs'] as const;

/** A record that left one user's view. Deleted records need none: they sync as archived. */
export const tombstones = pgTable(
  'tombstones',
  {
    ...shopColumns,
    changeSeq: recordColumns.changeSeq,
    collection: text({ enum: TOMBSTONE_COLLECTIONS }).notNull(),
    recordId: uuid().notNull(),
    userId: uuid().notNull(),
  },
  (table) => [defineShopKey(table), index().on(table.shopId, table.changeSeq, table.id)],
);
