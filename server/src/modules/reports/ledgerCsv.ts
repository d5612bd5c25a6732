import { drainBatches, drainInBatches } from '../../batches.ts';
import type { ShopScope } from '../../context.ts';
import { writeCsv, type CsvColumn } from '../../csv/writeCsv.ts';
import { selectRowsByColumn } from '../../db/records.ts';
import { getLocalDate } from '../../domain/dates.ts';
import { findActiveInvoice } from '../../domain/invoices.ts';
import { toMoneyString } from '../../domain/money.ts';
import { calculateJobBalance } from '../../domain/payments.ts';
import type { Period } from '../../domain/periods.ts';
import { calculateJobProfit } from '../../domain/profit.ts';
import { calculateTotals } from '../../domain/totals.ts';
import { getVehicleTitle } from '../../domain/vehicles.ts';
import { assembleJobs } from '../jobs/loadJobs.ts';
import type { Job } from '../jobs/schemas.ts';
import { jobs } from '../jobs/tables.ts';
import type { ShopRow } from '../shops/tables.ts';
import { selectCompletedJobIds, selectIssuedInvoices, selectReceivedPayments } from './queries.ts';

/** One row of a table, by heading. */
type LedgerRow<Heading extends string> = Record<Heading, string | number | null>;

function writeLedger<Heading extends string>(
  headings: { text: readonly Heading[]; numbers: readonly Heading[] },
  rows: LedgerRow<NoInfer<Heading>>[],
): Promise<string> {
  const createColumn = (
    heading: Heading,
    type: 'text' | 'number',
  ): CsvColumn<LedgerRow<Heading>> => ({
    heading,
    type,
    getValue: (row) => row[heading],
  });
  const textColumns = headings.text.map((heading) => createColumn(heading, 'text'));
  const numberColumns = headings.numbers.map((heading) => createColumn(heading, 'number'));
  return writeCsv([...textColumns, ...numberColumns], rows);
}

const JOB_HEADINGS = {
  text: ['Completed', 'Invoice', 'Client', 'Vehicle', 'Services', 'Job ID', 'Currency'],
  numbers: ['Revenue', 'Tax', 'Total', 'Paid', 'Balance', 'Product cost', 'Labor', 'Profit'],
} as const;

type JobLedgerRow = LedgerRow<(typeof JOB_HEADINGS)['text' | 'numbers'][number]>;

function createJobRow(job: Job, { currency, timeZone }: ShopRow): JobLedgerRow {
  const profit = calculateJobProfit(job, currency);
  const { total, paid, balance } = calculateJobBalance(job, currency);
  return {
    Completed: job.completedAt && getLocalDate(job.completedAt, timeZone),
    Invoice: findActiveInvoice(job.invoices)?.number ?? null,
    Client: job.client.name,
    Vehicle: getVehicleTitle(job.vehicle),
    Services: job.lines.map((line) => line.description).join(', '),
    'Job ID': job.id,
    Currency: currency,
    Revenue: toMoneyString(profit.revenue, currency),
    Tax: toMoneyString(profit.tax, currency),
    Total: toMoneyString(total, currency),
    Paid: toMoneyString(paid, currency),
    Balance: toMoneyString(balance, currency),
    'Product cost': toMoneyString(profit.productCost, currency),
    Labor: toMoneyString(profit.laborCost, currency),
    Profit: toMoneyString(profit.profit, currency),
  };
}

/** One row for each job completed in `period`. The rows add up to the report's totals. */
export async function writeJobsCsv(scope: ShopScope, period: Period): Promise<string> {
  const rows: JobLedgerRow[] = [];
  // Years of whole jobs would take hundreds of megabytes at once.
  for await (const ids of drainBatches(await selectCompletedJobIds(scope, period))) {
    const jobRows = await selectRowsByColumn(scope, jobs, jobs.id, ids, jobs.completedAt);
    for (const job of await assembleJobs(scope, jobRows)) rows.push(createJobRow(job, scope.shop));
  }
  return writeLedger(JOB_HEADINGS, rows);
}

/** Lists void invoices too, so that no number is missing. Their amounts are blank, so sums hold. */
export async function writeInvoicesCsv(scope: ShopScope, period: Period): Promise<string> {
  const rows = await drainInBatches(await selectIssuedInvoices(scope, period), (invoice) => {
    const totals = calculateTotals(invoice, invoice.currency);
    const getAmount = (field: keyof typeof totals): string | null =>
      invoice.voidedAt ? null : toMoneyString(totals[field], invoice.currency);
    return {
      Invoice: invoice.number,
      Issued: invoice.issueDate,
      Due: invoice.dueDate,
      Status: invoice.voidedAt ? 'void' : 'issued',
      Client: invoice.billTo.name,
      'Job ID': invoice.jobId,
      Currency: invoice.currency,
      Subtotal: getAmount('subtotal'),
      Discount: getAmount('discount'),
      'Tax rate %': invoice.taxRate,
      Tax: getAmount('tax'),
      Total: getAmount('total'),
    };
  });
  return writeLedger(
    {
      text: ['Invoice', 'Issued', 'Due', 'Status', 'Client', 'Job ID', 'Currency'],
      numbers: ['Subtotal', 'Discount', 'Tax rate %', 'Tax', 'Total'],
    },
    rows,
  );
}

/** Void payments have a column of their own, so that `Amount` adds up to the money received. */
export async function writePaymentsCsv(scope: ShopScope, period: Period): Promise<string> {
  const { currency, timeZone } = scope.shop;
  const payments = await selectReceivedPayments(scope, period);
  const rows = await drainInBatches(payments, ({ payment, clientName }) => {
    const amount = toMoneyString(payment.amount, currency);
    return {
      Date: getLocalDate(payment.paidAt, timeZone),
      Client: clientName,
      Method: payment.method,
      Reference: payment.reference,
      'Job ID': payment.jobId,
      Currency: currency,
      Amount: payment.voidedAt ? null : amount,
      'Voided amount': payment.voidedAt ? amount : null,
    };
  });
  return writeLedger(
    {
      text: ['Date', 'Client', 'Method', 'Reference', 'Job ID', 'Currency'],
      numbers: ['Amount', 'Voided amount'],
    },
    rows,
  );
}
