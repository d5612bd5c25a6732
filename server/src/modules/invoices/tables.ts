import { isNull } from 'drizzle-orm';
import { date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { decimal, instant } from '../../db/columns.ts';
import { defineShopKey, defineShopReference, shopColumns } from '../../db/shopTable.ts';
import type { InvoiceLine, InvoiceParty, InvoiceVehicle } from '../../domain/invoices.ts';
import { jobs } from '../jobs/tables.ts';

/** Everything but `sentAt` and `voidedAt` is frozen when the invoice is issued. */
export const invoices = pgTable(
  'invoices',
  {
    ...shopColumns,
    jobId: uuid().notNull(),
    number: integer().notNull(),
    issuedAt: instant().notNull(),
    /** The three dates are in the shop's time zone at issue. */
    issueDate: date().notNull(),
    dueDate: date().notNull(),
    serviceDate: date().notNull(),
    seller: jsonb().$type<InvoiceParty>().notNull(),
    billTo: jsonb().$type<InvoiceParty>().notNull(),
    vehicle: jsonb().$type<InvoiceVehicle>().notNull(),
    currency: text().notNull(),
    lines: jsonb().$type<InvoiceLine[]>().notNull(),
    discount: decimal().notNull(),
    taxRate: decimal().notNull(),
    /** The sum of the job's payments at issue. */
    amountPaid: decimal().notNull(),
    notes: text().notNull(),
    sentAt: instant(),
    voidedAt: instant(),
  },
  (table) => [
    defineShopKey(table),
    defineShopReference(table, table.jobId, jobs),
    index().on(table.shopId, table.jobId),
    index().on(table.shopId, table.issueDate),
    uniqueIndex('invoice_number_taken').on(table.shopId, table.number),
    uniqueIndex('job_invoiced').on(table.shopId, table.jobId).where(isNull(table.voidedAt)),
  ],
);

export type InvoiceRow = typeof invoices.$inferSelect;
