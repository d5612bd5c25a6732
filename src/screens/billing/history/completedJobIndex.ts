import { Mutex } from 'async-mutex';
import { getLocalDate } from '@domain/dates';
import { calculateAmountOwed } from '@domain/payments';
import { calculateTotals } from '@domain/totals';
import type { SqlValue } from '@/storage/database';
import type { Storage } from '@/storage/storage';
import { JOB_PAGE_SIZE, selectStoredJobs, type BilledJob, type JobHistory } from './storedJobs';

/**
 * `completed_jobs` is a cache with one small row for each completed job in `records`, so that no
 * query parses every job's JSON. Triggers give a stored job a blank row with a new `revision`, and
 * `queryCompletedJobs` fills blank rows by the domain's rules. `settings` holds the currency and
 * the time zone that a row was filled with.
 */
const FILL_ROWS = `
  UPDATE completed_jobs SET
    settings = ?,
    completed_at = value ->> 'completedAt',
    completed_date = value ->> 'completedDate',
    client_id = value ->> 'clientId',
    vehicle_id = value ->> 'vehicleId',
    revenue = value ->> 'revenue',
    amount_owed = value ->> 'amountOwed',
    service_ids = value -> 'serviceIds',
    invoice_numbers = value -> 'invoiceNumbers'
  FROM json_each(?) WHERE revision = value ->> 'revision'`;

interface JobSummary {
  completedAt: string;
  /** In the shop's time zone. */
  completedDate: string;
  clientId: string;
  vehicleId: string;
  revenue: string;
  amountOwed: string;
  serviceIds: string[];
  invoiceNumbers: number[];
}

/** Returns what the index holds about `job`, or null when the job is not completed. */
function summarizeJob(job: BilledJob, shop: JobHistory['shop']): JobSummary | null {
  if (job.completedAt === null) return null;
  return {
    completedAt: job.completedAt,
    completedDate: getLocalDate(job.completedAt, shop.timeZone),
    clientId: job.clientId,
    vehicleId: job.vehicleId,
    revenue: calculateTotals(job, shop.currency).netTotal.toFixed(),
    amountOwed: calculateAmountOwed(job, shop.currency).toFixed(),
    serviceIds: job.lines.flatMap((line) => line.serviceItemId ?? []),
    invoiceNumbers: (job.invoices ?? []).map((invoice) => invoice.number),
  };
}

/** Returns the completed jobs among the pending ones, each with what the index would hold. */
export function summarizePendingJobs(history: JobHistory): (JobSummary & { job: BilledJob })[] {
  return history.pendingJobs.flatMap((job) => {
    const summary = summarizeJob(job, history.shop);
    return summary ? { ...summary, job } : [];
  });
}

/** Fills one page of blank or outdated rows. Returns false when there was none. */
async function fillPage({ storage, shop }: JobHistory): Promise<boolean> {
  const settings = `${shop.currency} ${shop.timeZone}`;
  // Unlike `settings IS NOT ?`, this condition can use the index.
  const rows = await storage.query<{ revision: number; jobId: string }>(
    `SELECT revision, job_id AS jobId FROM completed_jobs
     WHERE settings IS NULL OR settings < ? OR settings > ? LIMIT ?`,
    [settings, settings, JOB_PAGE_SIZE],
  );
  if (rows.length === 0) return false;

  // A job that a pull replaces meanwhile has a new revision, so this write misses it.
  const revisionsByJobId = new Map(rows.map(({ jobId, revision }) => [jobId, revision]));
  const jobs = await selectStoredJobs(storage, [...revisionsByJobId.keys()]);
  const values = jobs.map((job) => ({
    ...summarizeJob(job, shop),
    revision: revisionsByJobId.get(job.id),
  }));
  await storage.write([{ sql: FILL_ROWS, params: [settings, JSON.stringify(values)] }]);
  return true;
}

const mutexesByStorage = new WeakMap<Storage, Mutex>();

/** Brings `completed_jobs` up to date, then runs a query on it. */
export function queryCompletedJobs<Row>(
  history: JobHistory,
  sql: string,
  params: SqlValue[],
): Promise<Row[]> {
  const { storage } = history;
  const mutex = mutexesByStorage.get(storage) ?? new Mutex();
  mutexesByStorage.set(storage, mutex);
  return mutex.runExclusive(async () => {
    let hasMore = true;
    while (hasMore) hasMore = await fillPage(history);
    return storage.query<Row>(sql, params);
  });
}
