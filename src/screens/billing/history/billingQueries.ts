import Big from 'big.js';
import { sumDecimals } from '@domain/decimal';
import { calculateAmountOwed } from '@domain/payments';
import type { Schemas } from '@/backend/types';
import { IN_JSON_ARRAY } from '@/screens/shared/sqlFragments';
import type { DocumentSearch } from '@/screens/shared/useDocumentSearch';
import { queryCompletedJobs, summarizePendingJobs } from './completedJobIndex';
import { getPendingIdsJson, selectStoredJobs, type BilledJob, type JobHistory } from './storedJobs';

export interface UnpaidSummary {
  total: Big;
  jobCount: number;
}

export interface InvoiceEntry {
  invoice: Schemas['Invoice'];
  job: BilledJob;
}

interface BillingFilter {
  /** Null matches every job. */
  search: DocumentSearch | null;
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

const MATCHES_SEARCH = `(vehicle_id ${IN_JSON_ARRAY} OR ? IN (SELECT value FROM json_each(invoice_numbers)))`;

function matchesSearch(job: BilledJob, { vehicleIds, number }: DocumentSearch): boolean {
  const invoiceNumbers = (job.invoices ?? []).map((invoice) => invoice.number);
  return vehicleIds.includes(job.vehicleId) || (number !== null && invoiceNumbers.includes(number));
}

/** Returns up to `limit` stored jobs that match `search`, and the pending jobs that match it. */
async function selectMatchingJobs(
  history: JobHistory,
  { search, limit }: BillingFilter,
  query: { condition: string; order: string },
): Promise<BilledJob[]> {
  const searchParams = search ? [JSON.stringify(search.vehicleIds), search.number] : [];
  const rows = await queryCompletedJobs<{ jobId: string }>(
    history,
    `SELECT job_id AS jobId FROM completed_jobs
     WHERE ${query.condition} AND job_id NOT ${IN_JSON_ARRAY} AND ${search ? MATCHES_SEARCH : 'TRUE'}
     ORDER BY ${query.order} LIMIT ?`,
    [getPendingIdsJson(history), ...searchParams, limit],
  );
  const storedJobs = await selectStoredJobs(
    history.storage,
    rows.map((row) => row.jobId),
  );
  const pendingJobs = history.pendingJobs.filter((job) => !search || matchesSearch(job, search));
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
