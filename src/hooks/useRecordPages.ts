import { useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { HistoryCollection } from '@/sync/recordStorage';
import type { RecordOf } from '@/sync/replica';
import { useReplica } from './useReplica';
import { useRuntime } from './useRuntime';

const PAGE_SIZE = 30;

interface RecordPages<Item> {
  records: Item[];
  loadMore(): void;
}

/** Loads the whole records of `summaries` from SQLite, a page at a time and in their order. */
export function useRecordPages<Name extends HistoryCollection>(
  collection: Name,
  summaries: readonly { id: string }[],
): RecordPages<RecordOf<Name>> {
  const { sync } = useRuntime();
  const { showBoundary } = useErrorBoundary();
  const recordsById = useReplica((replica) => replica[collection]);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const ids = useMemo(() => summaries.slice(0, limit).map(({ id }) => id), [summaries, limit]);

  useEffect(() => {
    sync.loadRecords(collection, ids).catch(showBoundary);
  }, [sync, collection, ids, showBoundary]);

  return {
    records: ids.flatMap((id) => recordsById.get(id) ?? []),
    loadMore() {
      if (summaries.length > limit) setLimit(limit + PAGE_SIZE);
    },
  };
}
