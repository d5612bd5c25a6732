import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useMembership } from '@/hooks/useMembership';
import { useSyncState } from '@/hooks/useReplica';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import type { Storage } from '@/storage/storage';
import type { JobHistory } from './storedJobs';

/**
 * A `useStorageQuery` that also runs again after each mutation of a job. A query that reads open
 * jobs must take them from the replica.
 */
export function useJobHistoryQuery<Result>(
  query: (history: JobHistory, signal: AbortSignal) => Promise<Result>,
): Result | undefined {
  const { currency, timeZone } = useMembership().shop;
  const pendingJobs = useSyncState(
    useShallow(({ replica, confirmed }) =>
      [...replica.jobs.values()].filter((job) => job !== confirmed.jobs.get(job.id)),
    ),
  );
  return useStorageQuery(
    useCallback(
      (storage: Storage, signal: AbortSignal) =>
        query({ storage, shop: { currency, timeZone }, pendingJobs }, signal),
      [query, currency, timeZone, pendingJobs],
    ),
  );
}
