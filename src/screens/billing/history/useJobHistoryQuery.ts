import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useShallow } from 'zustand/react/shallow';
import { useMembership } from '@/hooks/useMembership';
import { useSyncState } from '@/hooks/useReplica';
import { useRuntime } from '@/hooks/useRuntime';
import type { JobHistory } from './storedJobs';

type JobHistoryQuery<Result> = (history: JobHistory, signal: AbortSignal) => Promise<Result>;

interface JobHistoryAnswer<Result> {
  /** Undefined until the first query ends. It stays while the next one runs. */
  result: Result | undefined;
  /** True while `result` is missing or came from an earlier `query`. */
  isLoading: boolean;
}

/**
 * Runs `query`, which must be a stable function, after each mutation of a job and each pull of a new
 * or closed one. A query that reads open jobs must take them from the replica.
 */
export function useJobHistoryQuery<Result>(
  query: JobHistoryQuery<Result>,
): JobHistoryAnswer<Result> {
  const { storage } = useRuntime();
  const { showBoundary } = useErrorBoundary();
  const { currency, timeZone } = useMembership().shop;
  const historyVersion = useSyncState((state) => state.historyVersion);
  const pendingJobs = useSyncState(
    useShallow(({ replica, confirmed }) =>
      [...replica.jobs.values()].filter((job) => job !== confirmed.jobs.get(job.id)),
    ),
  );
  const [answer, setAnswer] = useState<{ query: unknown; result: Result }>();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    query({ storage, shop: { currency, timeZone }, pendingJobs }, signal).then((result) => {
      if (!signal.aborted) setAnswer({ query, result });
    }, showBoundary);
    return () => controller.abort();
  }, [query, storage, currency, timeZone, historyVersion, pendingJobs, showBoundary]);

  return { result: answer?.result, isLoading: answer?.query !== query };
}
