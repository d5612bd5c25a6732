import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { Storage } from '@/storage/storage';
import { useSyncState } from './useReplica';
import { useRuntime } from './useRuntime';

/**
 * Returns the latest result of `query` on the phone's SQLite, or undefined before the first.
 * `query` must be a stable function. It runs again when it changes, and when a pull stores a new or
 * closed job or estimate; `signal` then aborts the earlier run.
 */
export function useStorageQuery<Result>(
  query: (storage: Storage, signal: AbortSignal) => Promise<Result>,
): Result | undefined {
  const { storage } = useRuntime();
  const { showBoundary } = useErrorBoundary();
  const historyVersion = useSyncState((state) => state.historyVersion);
  const [result, setResult] = useState<Result>();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    query(storage, signal).then((nextResult) => {
      if (!signal.aborted) setResult(nextResult);
    }, showBoundary);
    return () => controller.abort();
  }, [query, storage, historyVersion, showBoundary]);

  return result;
}
