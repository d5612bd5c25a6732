import { useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import {
  getClosedAt,
  selectClosedRecordKeys,
  type ClosedRecordFilter,
  type HistoryCollection,
} from '@/sync/recordStorage';
import type { RecordOf } from '@/sync/replica';
import { useActiveRecords, useRecord, useSyncState } from './useReplica';
import { useRuntime } from './useRuntime';

const PAGE_SIZE = 30;

/** Returns a job or an estimate, loading it from SQLite if it is closed. */
export function useHistoryRecord<Name extends HistoryCollection>(
  collection: Name,
  id: string | null | undefined,
): { record: RecordOf<Name> | undefined; isLoading: boolean } {
  const { sync } = useRuntime();
  const { showBoundary } = useErrorBoundary();
  const record = useRecord(collection, id);
  const missingAtVersion = useSyncState((state) => (record ? null : state.historyVersion));
  const [searchedId, setSearchedId] = useState<string>();
  useEffect(() => {
    if (!id || missingAtVersion === null) return;
    sync.loadRecords(collection, [id]).then(() => setSearchedId(id), showBoundary);
  }, [sync, collection, id, missingAtVersion, showBoundary]);
  return { record, isLoading: Boolean(id) && !record && searchedId !== id };
}

export interface ClosedRecords<Item> {
  /** Most recently closed first. */
  records: Item[];
  isLoading: boolean;
  hasMore: boolean;
  loadMore(): void;
}

/** Pages closed jobs or estimates from SQLite, together with those closed by pending mutations. */
export function useClosedRecords<Name extends HistoryCollection>(
  collection: Name,
  { status }: ClosedRecordFilter,
): ClosedRecords<RecordOf<Name>> {
  const { sync, storage } = useRuntime();
  const { showBoundary } = useErrorBoundary();
  const historyVersion = useSyncState((state) => state.historyVersion);
  const loadedRecords = useActiveRecords(collection);
  const [limit, setLimit] = useState(PAGE_SIZE);
  // `oldestClosedAt` is empty when no older record is left in SQLite.
  const [page, setPage] = useState<{ status?: string; limit: number; oldestClosedAt: string }>();

  useEffect(() => {
    async function loadPage(): Promise<void> {
      const keys = await selectClosedRecordKeys(storage, collection, { status }, limit);
      await sync.loadRecords(
        collection,
        keys.map((key) => key.id),
      );
      setPage({ status, limit, oldestClosedAt: keys[limit - 1]?.closedAt ?? '' });
    }
    loadPage().catch(showBoundary);
  }, [sync, storage, collection, status, limit, historyVersion, showBoundary]);

  const oldestClosedAt = page?.status === status ? page?.oldestClosedAt : undefined;
  const records = useMemo(() => {
    if (oldestClosedAt === undefined) return [];
    return loadedRecords
      .filter((record) => !status || record.status === status)
      .map((record) => ({ record, closedAt: getClosedAt(record) ?? '' }))
      .filter(({ closedAt }) => closedAt !== '' && closedAt >= oldestClosedAt)
      .sort((a, b) => (a.closedAt < b.closedAt ? 1 : -1))
      .map(({ record }) => record);
  }, [loadedRecords, status, oldestClosedAt]);

  const hasMore = Boolean(oldestClosedAt);
  return {
    records,
    isLoading: oldestClosedAt === undefined,
    hasMore,
    loadMore() {
      if (hasMore && page) setLimit(page.limit + PAGE_SIZE);
    },
  };
}
