import type Big from 'big.js';
import { JobReportBuilder, type JobReport } from '@domain/jobReport';
import { getInstantRange, isInRange, type Period } from '@domain/periods';
import type { Estimate } from '@/backend/types';
import { IN_JSON_ARRAY } from '@/screens/shared/sqlFragments';
import { sumAmountCounts } from '@/screens/billing/history/billingQueries';
import {
  queryCompletedJobs,
  summarizePendingJobs,
} from '@/screens/billing/history/completedJobIndex';
import {
  getPendingIdsJson,
  JOB_PAGE_SIZE,
  selectStoredJobs,
  type JobHistory,
} from '@/screens/billing/history/storedJobs';

const STORED_JOBS_IN_PERIOD = `completed_jobs WHERE completed_date BETWEEN ? AND ? AND job_id NOT ${IN_JSON_ARRAY}`;

function getPeriodParams(history: JobHistory, { from, to }: Period): string[] {
  return [from, to, getPendingIdsJson(history)];
}

function getPendingJobsInPeriod(
  history: JobHistory,
  { from, to }: Period,
): ReturnType<typeof summarizePendingJobs> {
  return summarizePendingJobs(history).filter(
    ({ completedDate }) => completedDate >= from && completedDate <= to,
  );
}

/** Returns a key that changes whenever the report of `period` can. */
export async function getReportKey(history: JobHistory, period: Period): Promise<string> {
  const rows = await queryCompletedJobs(
    history,
    `SELECT count(*) AS jobCount, max(revision) AS lastRevision FROM ${STORED_JOBS_IN_PERIOD}`,
    getPeriodParams(history, period),
  );
  return JSON.stringify([period, history.shop, rows, getPendingJobsInPeriod(history, period)]);
}

/** Reads the period's jobs in pages, between which the UI runs. Resolves to null once aborted. */
export async function buildJobReport(
  history: JobHistory,
  period: Period,
  signal: AbortSignal,
): Promise<JobReport | null> {
  const builder = new JobReportBuilder(period, history.shop);
  const rows = await queryCompletedJobs<{ jobId: string }>(
    history,
    `SELECT job_id AS jobId FROM ${STORED_JOBS_IN_PERIOD}`,
    getPeriodParams(history, period),
  );
  for (let start = 0; start < rows.length; start += JOB_PAGE_SIZE) {
    if (signal.aborted) return null;
    const ids = rows.slice(start, start + JOB_PAGE_SIZE).map((row) => row.jobId);
    for (const job of await selectStoredJobs(history.storage, ids)) builder.addJob(job);
  }
  for (const job of history.pendingJobs) builder.addJob(job);
  return builder.buildReport();
}

export async function getRevenue(history: JobHistory, period: Period): Promise<Big> {
  const storedRows = await queryCompletedJobs<{ amount: string; jobCount: number }>(
    history,
    `SELECT revenue AS amount, count(*) AS jobCount FROM ${STORED_JOBS_IN_PERIOD} GROUP BY revenue`,
    getPeriodParams(history, period),
  );
  const pendingRows = getPendingJobsInPeriod(history, period).map(({ revenue }) => ({
    amount: revenue,
    jobCount: 1,
  }));
  return sumAmountCounts([...storedRows, ...pendingRows]);
}

type SentEstimate = Pick<Estimate, 'status' | 'validUntil' | 'archivedAt'>;

/** Returns the estimates sent in `period`. `loadedEstimates` has every open one, and overrides SQLite. */
export async function listSentEstimates(
  { storage, shop }: JobHistory,
  loadedEstimates: ReadonlyMap<string, Estimate>,
  period: Period,
): Promise<SentEstimate[]> {
  const range = getInstantRange(period, shop.timeZone);
  // An estimate closes after it is sent, so the index on `closed_at` skips all older ones.
  const closedEstimates = await storage.query<SentEstimate>(
    `SELECT status, data ->> 'validUntil' AS validUntil, data ->> 'archivedAt' AS archivedAt
     FROM records
     WHERE collection = 'estimates' AND closed_at >= ? AND id NOT ${IN_JSON_ARRAY}
       AND data ->> 'sentAt' >= ? AND data ->> 'sentAt' < ?`,
    [range.start, JSON.stringify([...loadedEstimates.keys()]), range.start, range.end],
  );
  const openEstimates = [...loadedEstimates.values()].filter(({ sentAt }) =>
    isInRange(sentAt, range),
  );
  return [...closedEstimates, ...openEstimates];
}
