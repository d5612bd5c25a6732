import { integer, json, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { defineShopKey, shopColumns } from '../../db/shopTable.ts';
import { IMPORT_KINDS } from '../../domain/imports.ts';
import type { ImportSummary } from './schemas.ts';

export const importPreviews = pgTable(
  'import_previews',
  {
    ...shopColumns,
    kind: text({ enum: IMPORT_KINDS }).notNull(),
    /** The importer's valid rows as JSON. Emptied on confirmation. */
    pendingRows: text().notNull(),
    errorCount: integer().notNull(),
    /** Set on confirmation. */
    summary: jsonb().$type<ImportSummary>(),
    createdAt: instant().notNull(),
  },
  (table) => [defineShopKey(table)],
);

/** The quantities in one exported or imported inventory file. */
export const quantitySnapshots = pgTable(
  'quantity_snapshots',
  {
    ...shopColumns,
    qtyByProductId: json().$type<Record<string, string>>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [defineShopKey(table)],
);
