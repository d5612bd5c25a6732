import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Job } from '@/backend/types';
import { createSearchIndex } from '@/components/list/searchIndex';
import { useSearch } from '@/components/list/useSearch';
import { useRecordPages } from '@/hooks/useRecordPages';
import { useReplica } from '@/hooks/useReplica';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import type { Storage } from '@/storage/storage';
import { getJobSearchText, listSummaries, selectClosedSummaries } from './jobSearch.model';

interface JobSearch {
  jobs: Job[];
  isLoading: boolean;
  loadMore(): void;
}

/** Searches the jobs of every status. Returns null, and reads no history, while `query` is blank. */
export function useJobSearch(query: string): JobSearch | null {
  const isSearching = query.trim() !== '';
  const closedSummaries = useStorageQuery(
    useCallback(
      async (storage: Storage) => (isSearching ? selectClosedSummaries(storage) : undefined),
      [isSearching],
    ),
  );
  const closedIds = useMemo(() => new Set(closedSummaries?.map(({ id }) => id)), [closedSummaries]);
  // This stays the same when a page of results loads, so the index is not rebuilt.
  const otherJobs = useReplica(
    useShallow((replica) => [...replica.jobs.values()].filter(({ id }) => !closedIds.has(id))),
  );
  const index = useMemo(() => {
    const summaries = closedSummaries ? listSummaries(otherJobs, closedSummaries) : [];
    return createSearchIndex(summaries, getJobSearchText);
  }, [otherJobs, closedSummaries]);
  const matches = useSearch(index, query);
  const { records: jobs, loadMore } = useRecordPages('jobs', matches);
  if (!isSearching) return null;
  return {
    jobs,
    isLoading: !closedSummaries || (matches.length > 0 && jobs.length === 0),
    loadMore,
  };
}
