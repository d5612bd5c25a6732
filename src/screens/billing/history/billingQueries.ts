import Big from 'big.js';
import { sumDecimals } from '@domain/decimal';
import { calculateAmountOwed } from '@domain/payments';
import type { Schemas } from '@/backend/types';
import { queryCompletedJobs, summarizePendingJobs } from './completedJobIndex';
import {
  getPendingIdsJson,
  IN_JSON_ARRAY,
  selectStoredJobs,
  type BilledJob,
  type JobHistory,
} from './storedJobs';

export interface UnpaidSummary {
  total: Big;
  jobCount: number;
}

export interface InvoiceEntry {
  invoice: Schemas['Invoice'];
  job: BilledJob;
}

interface BillingFilter {
  /** Null matches every client. */
  clientIds: readonly string[] | null;
  /** Also matches this invoice, whoever its client is. */
  invoiceNumber: number | null;
  limit: number;
}

/** Sums decimal strings exactly. SQL only counts the rows of each distinct amount. */
export function sumAmountCounts(rows: readonly { amount: string; jobCount: number }[]): Big {
  return sumDecimals(rows.map(({ amount, jobCount }) => new Big(amount).times(jobCount)));
}

export async function getUnpaidSummary(history: JobHistory): Promise<UnpaidSummary> {
  const storedRows = await queryCompletedJobs<{ amount: string; jobCount: number }>(
    history,
    `SELECT amount_owed AS amount, count(*) AS jobCount FROM completed_jobs
     WHERE amount_owed <> '0' AND job_id NOT ${IN_JSON_ARRAY} GROUP BY amount_owed`,
    [getPendingIdsJson(history)],
  );
  const pendingRows = summarizePendingJobs(history)
    .filter(({ amountOwed }) => amountOwed !== '0')
    .map(({ amountOwed }) => ({ amount: amountOwed, jobCount: 1 }));
  const rows = [...storedRows, ...pendingRows];
  return {
    total: sumAmountCounts(rows),
    jobCount: rows.reduce((count, row) => count + row.jobCount, 0),
  };
}

const MATCHES_FILTER = `(? OR client_id ${IN_JSON_ARRAY} OR ? IN (SELECT value FROM json_each(invoice_numbers)))`;

/** Returns up to `limit` stored jobs that match `filter`, and the pending jobs that match it. */
async function selectMatchingJobs(
  history: JobHistory,
  { clientIds, invoiceNumber, limit }: BillingFilter,
  query: { condition: string; order: string },
): Promise<BilledJob[]> {
  const rows = await queryCompletedJobs<{ jobId: string }>(
    history,
    `SELECT job_id AS jobId FROM completed_jobs
     WHERE ${query.condition} AND job_id NOT ${IN_JSON_ARRAY} AND ${MATCHES_FILTER}
     ORDER BY ${query.order} LIMIT ?`,
    [
      getPendingIdsJson(history),
      Number(!clientIds),
      JSON.stringify(clientIds),
      invoiceNumber,
      limit,
    ],
  );
  const storedJobs = await selectStoredJobs(
    history.storage,
    rows.map((row) => row.jobId),
  );
  const pendingJobs = history.pendingJobs.filter(
    (job) =>
      !clientIds ||
      clientIds.includes(job.clientId) ||
      job.invoices?.some((invoice) => invoice.number === invoiceNumber),
  );
  return [...storedJobs, ...pendingJobs];
}

/** Returns the completed jobs with an open balance, most recent first. */
export function getUnpaidJobs(jobs: readonly BilledJob[], currency: string): BilledJob[] {
  return jobs
    .filter((job) => calculateAmountOwed(job, currency).gt(0))
    .sort((a, b) => Date.parse(b.completedAt ?? '') - Date.parse(a.completedAt ?? ''));
}

export async function listUnpaidJobs(
  history: JobHistory,
  filter: BillingFilter,
): Promise<BilledJob[]> {
  const query = { condition: "amount_owed <> '0'", order: 'completed_at DESC' };
  const jobs = await selectMatchingJobs(history, filter, query);
  return getUnpaidJobs(jobs, history.shop.currency).slice(0, filter.limit);
}

/** Returns the invoices, void ones included, by descending number. */
export async function listInvoices(
  history: JobHistory,
  filter: BillingFilter,
): Promise<InvoiceEntry[]> {
  const query = {
    condition: "invoice_numbers <> '[]'",
    order: "invoice_numbers ->> '$[#-1]' DESC",
  };
  const jobs = await selectMatchingJobs(history, filter, query);
  return jobs
    .flatMap((job) => (job.invoices ?? []).map((invoice) => ({ invoice, job })))
    .sort((a, b) => b.invoice.number - a.invoice.number)
    .slice(0, filter.limit);
}
