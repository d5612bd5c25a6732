import { and, between, eq, gte, lt, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { ShopScope } from '../../context.ts';
import { selectRows } from '../../db/records.ts';
import { getInstantRange, type Period } from '../../domain/periods.ts';
import { clients } from '../clients/tables.ts';
import { estimates, type EstimateRow } from '../estimates/tables.ts';
import { invoices, type InvoiceRow } from '../invoices/tables.ts';
import { jobs, type JobRow } from '../jobs/tables.ts';
import { payments, type PaymentRow } from '../payments/tables.ts';

function isInPeriod({ shop }: ShopScope, column: AnyPgColumn, period: Period): SQL | undefined {
  const { start, end } = getInstantRange(period, shop.timeZone);
  return and(gte(column, start), lt(column, end));
}

export function selectCompletedJobs(scope: ShopScope, period: Period): Promise<JobRow[]> {
  return selectRows(scope, jobs, {
    where: isInPeriod(scope, jobs.completedAt, period),
    orderBy: [jobs.completedAt, jobs.id],
  });
}

export function selectSentEstimates(scope: ShopScope, period: Period): Promise<EstimateRow[]> {
  return selectRows(scope, estimates, { where: isInPeriod(scope, estimates.sentAt, period) });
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
