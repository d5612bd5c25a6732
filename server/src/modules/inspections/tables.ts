import { jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { defineShopKey, defineShopReference, shopColumns } from '../../db/shopTable.ts';
import type { DamageMark, Signature } from '../../domain/inspections.ts';
import { jobs } from '../jobs/tables.ts';

export const inspections = pgTable(
  'inspections',
  {
    ...shopColumns,
    jobId: uuid().notNull(),
    marks: jsonb().$type<DamageMark[]>().notNull(),
    notes: text().notNull(),
    /** When `marks` and `notes` were last edited. A draft replaces only an older one. */
    editedAt: instant().notNull(),
    signerName: text(),
    signature: jsonb().$type<Signature>(),
    signedAt: instant(),
    emailedAt: instant(),
  },
  (table) => [
    defineShopKey(table),
    defineShopReference(table, table.jobId, jobs),
    uniqueIndex('job_already_inspected').on(table.shopId, table.jobId),
  ],
);

export type InspectionRow = typeof inspections.$inferSelect;
