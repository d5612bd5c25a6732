import { and, between, eq, gte, isNull, lt, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { ShopScope } from '../../context.ts';
import { isAnyOf, selectRows } from '../../db/records.ts';
import { getInstantRange, type Period } from '../../domain/periods.ts';
import type { CostedJob } from '../../domain/profit.ts';
import type { StockedProduct } from '../../domain/stockValue.ts';
import type { SentEstimate } from '../../domain/winRate.ts';
import { clients } from '../clients/tables.ts';
import { estimates } from '../estimates/tables.ts';
import { invoices, type InvoiceRow } from '../invoices/tables.ts';
import { jobs } from '../jobs/tables.ts';
import { payments, type PaymentRow } from '../payments/tables.ts';
import { products, type ProductRow } from '../products/tables.ts';

function isInPeriod({ shop }: ShopScope, column: AnyPgColumn, period: Period): SQL | undefined {
  const { start, end } = getInstantRange(period, shop.timeZone);
  return and(gte(column, start), lt(column, end));
}

export async function selectCompletedJobIds(scope: ShopScope, period: Period): Promise<string[]> {
  const rows = await scope.db
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(eq(jobs.shopId, scope.shop.id), isInPeriod(scope, jobs.completedAt, period)))
    .orderBy(jobs.completedAt, jobs.id);
  return rows.map((row) => row.id);
}

/** Leaves out the checklists, which are most of a job's bytes. */
export async function selectCostedJobs(scope: ShopScope, period: Period): Promise<CostedJob[]> {
  const { startedAt, completedAt, lines, usages, discount, taxRate, laborRate } = jobs;
  return scope.db
    .select({ startedAt, completedAt, lines, usages, discount, taxRate, laborRate })
    .from(jobs)
    .where(and(eq(jobs.shopId, scope.shop.id), isInPeriod(scope, completedAt, period)))
    .orderBy(completedAt, jobs.id);
}

export async function selectSentEstimates(
  scope: ShopScope,
  period: Period,
): Promise<SentEstimate[]> {
  const { status, validUntil, clientReply, archivedAt } = estimates;
  return scope.db
    .select({ status, validUntil, clientReply, archivedAt })
    .from(estimates)
    .where(and(eq(estimates.shopId, scope.shop.id), isInPeriod(scope, estimates.sentAt, period)));
}

export async function selectStockedProducts({ db, shop }: ShopScope): Promise<StockedProduct[]> {
  const { containerSize, costPerContainer, qtyOnHand } = products;
  return db
    .select({ containerSize, costPerContainer, qtyOnHand })
    .from(products)
    .where(and(eq(products.shopId, shop.id), isNull(products.archivedAt)));
}

/** Returns the name and the unit of each product in `ids`, archived or not. */
export async function selectProductLabels(
  { db, shop }: ShopScope,
  ids: string[],
): Promise<Pick<ProductRow, 'id' | 'name' | 'unit'>[]> {
  return db
    .select({ id: products.id, name: products.name, unit: products.unit })
    .from(products)
    .where(and(eq(products.shopId, shop.id), isAnyOf(products.id, ids)));
}

export function selectIssuedInvoices(scope: ShopScope, period: Period): Promise<InvoiceRow[]> {
  return selectRows(scope, invoices, {
    where: between(invoices.issueDate, period.from, period.to),
    orderBy: [invoices.number],
  });
}

export function selectReceivedPayments(
  scope: ShopScope,
  period: Period,
): Promise<{ payment: PaymentRow; clientName: string }[]> {
  return scope.db
    .select({ payment: payments, clientName: clients.name })
    .from(payments)
    .innerJoin(jobs, and(eq(jobs.shopId, payments.shopId), eq(jobs.id, payments.jobId)))
    .innerJoin(clients, and(eq(clients.shopId, jobs.shopId), eq(clients.id, jobs.clientId)))
    .where(and(eq(payments.shopId, scope.shop.id), isInPeriod(scope, payments.paidAt, period)))
    .orderBy(payments.paidAt, payments.id);
}
