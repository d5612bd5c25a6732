import { date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { decimal, instant } from '../../db/columns.ts';
import { defineRecordKeys, defineShopReference, recordColumns } from '../../db/shopTable.ts';
import { ESTIMATE_STATUSES, type ClientReply, type EstimateLine } from '../../domain/estimates.ts';
import { clients } from '../clients/tables.ts';
import { vehicles } from '../vehicles/tables.ts';

export const estimates = pgTable(
  'estimates',
  {
    ...recordColumns,
    number: integer().notNull(),
    /** Incremented by every edit. An emailed link opens only the revision that it was sent for. */
    revision: integer().notNull().default(1),
    clientId: uuid().notNull(),
    vehicleId: uuid().notNull(),
    /** Never `expired`: `getEstimateStatus` derives that. */
    status: text({ enum: ESTIMATE_STATUSES }).notNull(),
    lines: jsonb().$type<EstimateLine[]>().notNull(),
    discount: decimal().notNull(),
    taxRate: decimal().notNull(),
    notes: text().notNull(),
    validUntil: date().notNull(),
    sentAt: instant(),
    clientReply: jsonb().$type<ClientReply>(),
    jobId: uuid(),
  },
  (table) => [
    ...defineRecordKeys(table),
    defineShopReference(table, table.clientId, clients),
    defineShopReference(table, table.vehicleId, vehicles),
    uniqueIndex('estimate_number_taken').on(table.shopId, table.number),
    index().on(table.shopId, table.clientId),
    index().on(table.shopId, table.sentAt),
  ],
);

export type EstimateRow = typeof estimates.$inferSelect;
