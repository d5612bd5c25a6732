import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { Storage } from '@/storage/storage';
import { useSyncState } from './useReplica';
import { useRuntime } from './useRuntime';

/**
 * Returns the result of `query` on the phone's SQLite, or undefined until it has one. The query
 * must be a stable function; it runs again when a pull stores a new or closed job or estimate.
 */
export function useStorageQuery<Result>(
  query: (storage: Storage) => Promise<Result>,
): Result | undefined {
  const { storage } = useRuntime();
  const { showBoundary } = useErrorBoundary();
  const historyVersion = useSyncState((state) => state.historyVersion);
  const [answer, setAnswer] = useState<{ query: unknown; result: Result }>();
  useEffect(() => {
    let isCurrent = true;
    query(storage).then((result) => isCurrent && setAnswer({ query, result }), showBoundary);
    return () => {
      isCurrent = false;
    };
  }, [query, storage, historyVersion, showBoundary]);
  return answer?.query === query ? answer.result : undefined;
}
