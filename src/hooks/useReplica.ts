import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { getActiveRecords, type Collection, type RecordOf, type Replica } from '@/sync/replica';
import type { SyncState } from '@/sync/syncStore';
import { useRuntime } from './useRuntime';

/**
 * `selector` must return a stable value: a record, a map or a primitive, not a new array.
 * A screen without the focus gets no updates until it regains it. `freezeOnBlur` is not enough,
 * since it skips the screen directly under the focused one.
 */
export function useSyncState<Value>(selector: (state: SyncState) => Value): Value {
  const { store } = useRuntime().sync;
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      const unsubscribeFromStore = store.subscribe(() => {
        if (!navigation || navigation.isFocused()) onChange();
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromStore();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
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
