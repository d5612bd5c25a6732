import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { defineRecordKeys, recordColumns } from '../../db/shopTable.ts';
import type { SopStep } from '../../domain/jobs.ts';

export const sops = pgTable(
  'sops',
  {
    ...recordColumns,
    title: text().notNull(),
    category: text().notNull(),
    steps: jsonb().$type<SopStep[]>().notNull(),
  },
  defineRecordKeys,
);

export type SopRow = typeof sops.$inferSelect;
