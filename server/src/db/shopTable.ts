import {
  bigint,
  foreignKey,
  index,
  jsonb,
  primaryKey,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
  type IndexBuilder,
  type PrimaryKeyBuilder,
} from 'drizzle-orm/pg-core';
import { shops } from '../modules/shops/tables.ts';
import { instant } from './columns.ts';
import type { FieldEditTimes } from './fieldEdits.ts';

/** The columns of every table that belongs to a shop. Deleting the shop deletes its rows. */
export const shopColumns = {
  shopId: uuid()
    .notNull()
    .references(() => shops.id, { onDelete: 'cascade' }),
  id: uuid().notNull(),
};

/** The columns of a record that phones replicate. */
export const recordColumns = {
  ...shopColumns,
  changeSeq: bigint({ mode: 'number' }).notNull(),
  fieldEditedAt: jsonb().$type<FieldEditTimes>().notNull().default({}),
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),
  archivedAt: instant(),
};

export interface ShopColumns {
  shopId: AnyPgColumn;
  id: AnyPgColumn;
}

export interface RecordColumns extends ShopColumns {
  changeSeq: AnyPgColumn;
  createdAt: AnyPgColumn;
  archivedAt: AnyPgColumn;
}

export function defineShopKey(table: ShopColumns): PrimaryKeyBuilder {
  return primaryKey({ columns: [table.shopId, table.id] });
}

/** Returns a record table's primary key and the indexes that sync and lists read by. */
export function defineRecordKeys(table: RecordColumns): (PrimaryKeyBuilder | IndexBuilder)[] {
  return [
    defineShopKey(table),
    index().on(table.shopId, table.changeSeq, table.id),
    index().on(table.shopId, table.createdAt, table.id),
  ];
}

/** Returns a composite foreign key, which keeps the reference in `column` inside the shop. */
export function defineShopReference(
  table: ShopColumns,
  column: AnyPgColumn,
  target: ShopColumns,
): ForeignKeyBuilder {
  return foreignKey({
    columns: [table.shopId, column],
    foreignColumns: [target.shopId, target.id],
  });
}
