import { useStore } from 'zustand';
import { getActiveRecords, type Collection, type RecordOf, type Replica } from '@/sync/replica';
import type { SyncState } from '@/sync/syncStore';
import { useRuntime } from './useRuntime';

/** `selector` must return a stable value: a record, a map or a primitive, not a new array. */
export function useSyncState<Value>(selector: (state: SyncState) => Value): Value {
  return useStore(useRuntime().sync.store, selector);
}

/** `selector` must return a stable value: a record, a map or a primitive, not a new array. */
export function useReplica<Value>(selector: (replica: Replica) => Value): Value {
  return useSyncState((state) => selector(state.replica));
}

/** Returns a record, archived or not. For a job or an estimate, see `useHistoryRecord`. */
export function useRecord<Name extends Collection>(
  collection: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  return useReplica((replica) => (id ? replica[collection].get(id) : undefined));
}

/** Returns the records that are not archived, in no particular order. */
export function useActiveRecords<Name extends Exclude<Collection, 'shops'>>(
  collection: Name,
): RecordOf<Name>[] {
  return useReplica((replica) => getActiveRecords<RecordOf<Name>>(replica[collection]));
}

/** True while `collection` is empty only because it has not been read or downloaded yet. */
export function useIsLoading(collection: Collection): boolean {
  return useSyncState(
    ({ isLoaded, download, replica }) =>
      (!isLoaded || download !== null) && replica[collection].size === 0,
  );
}

/** True while a mutation that mentions the record `id` has not reached the server. */
export function useIsPending(id: string): boolean {
  return useSyncState(({ mutations }) =>
    mutations.some(
      ({ state, payload }) => state === 'pending' && JSON.stringify(payload).includes(id),
    ),
  );
}
