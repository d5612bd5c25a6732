import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { defineRecordKeys, recordColumns } from '../../db/shopTable.ts';

export const clients = pgTable(
  'clients',
  {
    ...recordColumns,
    name: text().notNull(),
    email: text(),
    phone: text(),
    address: text(),
    preferences: text().notNull(),
    erasedAt: instant(),
  },
  defineRecordKeys,
);

export type ClientRow = typeof clients.$inferSelect;
