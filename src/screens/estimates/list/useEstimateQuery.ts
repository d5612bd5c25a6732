import { useCallback } from 'react';
import { useReplica } from '@/hooks/useReplica';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { useToday } from '@/hooks/useToday';
import type { Storage } from '@/storage/storage';
import type { EstimateHistory } from './estimateQueries';

/** A `useStorageQuery` that also runs again when an estimate in the replica changes. */
export function useEstimateQuery<Result>(
  query: (history: EstimateHistory) => Promise<Result>,
): Result | undefined {
  const loadedEstimates = useReplica((replica) => replica.estimates);
  const today = useToday();
  return useStorageQuery(
    useCallback(
      (storage: Storage) => query({ storage, loadedEstimates, today }),
      [query, loadedEstimates, today],
    ),
  );
}
