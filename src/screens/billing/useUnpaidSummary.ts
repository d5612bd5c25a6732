import { getUnpaidSummary, type UnpaidSummary } from './history/billingQueries';
import { useJobHistoryQuery } from './history/useJobHistoryQuery';

/** Returns what is owed on completed jobs, queued payments included, or undefined while it loads. */
export function useUnpaidSummary(): UnpaidSummary | undefined {
  return useJobHistoryQuery(getUnpaidSummary);
}
