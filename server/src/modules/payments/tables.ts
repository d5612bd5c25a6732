import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { decimal, instant } from '../../db/columns.ts';
import { defineShopKey, defineShopReference, shopColumns } from '../../db/shopTable.ts';
import { PAYMENT_METHODS } from '../../domain/payments.ts';
import { jobs } from '../jobs/tables.ts';

/** A payment is never edited or deleted: one made in error is voided. */
export const payments = pgTable(
  'payments',
  {
    ...shopColumns,
    jobId: uuid().notNull(),
    amount: decimal().notNull(),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    /** A check number, a transfer's reference or the like. */
    reference: text(),
    paidAt: instant().notNull(),
    voidedAt: instant(),
  },
  (table) => [
    defineShopKey(table),
    defineShopReference(table, table.jobId, jobs),
    index().on(table.shopId, table.jobId),
    index().on(table.shopId, table.paidAt),
  ],
);

export type PaymentRow = typeof payments.$inferSelect;
