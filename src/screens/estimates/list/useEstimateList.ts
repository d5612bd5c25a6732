import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Estimate } from '@/backend/types';
import { createSearchIndex } from '@/components/list/searchIndex';
import { useRecordPages } from '@/hooks/useRecordPages';
import { useIsLoading, useReplica } from '@/hooks/useReplica';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { useToday } from '@/hooks/useToday';
import {
  filterByStatus,
  getSearchText,
  listSummaries,
  matchesSummary,
  type EstimateSummary,
  type StatusFilter,
} from './estimateList.view';
import { selectClosedSummaries } from './selectClosedSummaries';

interface EstimateList {
  summaries: readonly EstimateSummary[];
  /** The summaries that match the query, of any status. */
  matches: readonly EstimateSummary[];
  /** The loaded pages of the matches that have the chosen status. */
  estimates: Estimate[];
  isLoading: boolean;
  loadMore(): void;
}

/** The result stays the same when a page of closed estimates loads, so no search index is rebuilt. */
function useSummaries(closedSummaries: EstimateSummary[] | undefined): EstimateSummary[] {
  const today = useToday();
  const closedSummariesById = useMemo(
    () => new Map(closedSummaries?.map((summary) => [summary.id, summary])),
    [closedSummaries],
  );
  const differingEstimates = useReplica(
    useShallow(({ estimates }) =>
      [...estimates.values()].filter(
        (estimate) => !matchesSummary(estimate, closedSummariesById.get(estimate.id)),
      ),
    ),
  );
  return useMemo(
    () => listSummaries(differingEstimates, closedSummaries ?? [], today),
    [differingEstimates, closedSummaries, today],
  );
}

function useMatches(summaries: EstimateSummary[], query: string): readonly EstimateSummary[] {
  const clients = useReplica((replica) => replica.clients);
  const vehicles = useReplica((replica) => replica.vehicles);
  const isSearching = query.trim() !== '';
  const index = useMemo(
    () =>
      isSearching
        ? createSearchIndex(summaries, (summary) => getSearchText(summary, { clients, vehicles }))
        : null,
    [isSearching, summaries, clients, vehicles],
  );
  return useMemo(() => index?.search(query) ?? summaries, [index, query, summaries]);
}

/** Searches every estimate of the shop, and loads whole records only for the pages shown. */
export function useEstimateList(query: string, filter: StatusFilter): EstimateList {
  const isDownloading = useIsLoading('estimates');
  const closedSummaries = useStorageQuery(selectClosedSummaries);
  const summaries = useSummaries(closedSummaries);
  const matches = useMatches(summaries, query);
  const listedMatches = useMemo(() => filterByStatus(matches, filter), [matches, filter]);
  const { records: estimates, loadMore } = useRecordPages('estimates', listedMatches);
  return {
    summaries,
    matches,
    estimates,
    isLoading:
      estimates.length === 0 && (isDownloading || !closedSummaries || listedMatches.length > 0),
    loadMore,
  };
}
