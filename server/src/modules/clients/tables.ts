import { pgTable, text } from 'drizzle-orm/pg-core';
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
  },
  defineRecordKeys,
);

export type ClientRow = typeof clients.$inferSelect;
