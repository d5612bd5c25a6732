import { integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { decimal } from '../../db/columns.ts';
import { defineRecordKeys, defineShopReference, recordColumns } from '../../db/shopTable.ts';
import type { RecipeLine, SizeOverride } from '../../domain/services.ts';
import { sops } from '../sops/tables.ts';

export const services = pgTable(
  'services',
  {
    ...recordColumns,
    name: text().notNull(),
    price: decimal().notNull(),
    durationMin: integer().notNull(),
    sopId: uuid(),
    recipeLines: jsonb().$type<RecipeLine[]>().notNull(),
    sizeOverrides: jsonb().$type<SizeOverride[]>().notNull(),
    repeatIntervalDays: integer(),
  },
  (table) => [...defineRecordKeys(table), defineShopReference(table, table.sopId, sops)],
);

export type ServiceRow = typeof services.$inferSelect;
