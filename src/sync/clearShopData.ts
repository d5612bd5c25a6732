import { getMentionedIds } from './mutation';
import { withoutMutations } from './mutationQueue';
import { createDeleteStatement } from './mutationStorage';
import { DELETE_ALL_RECORDS } from './recordStorage';
import type { SyncContext } from './syncContext';

/** Removes the shop's records and values, and every mutation and photo that is not kept. */
export async function clearShopData(
  { store, values, device }: SyncContext,
  keepsUnsentWork: boolean,
): Promise<void> {
  const { mutations } = store.getState();
  const kept = mutations.filter(({ state }) => keepsUnsentWork && state !== 'acknowledged');
  const deletes = withoutMutations(mutations, kept).map(createDeleteStatement);
  await values.clearShopValues([DELETE_ALL_RECORDS, ...deletes]);
  store.setState({ ...store.getInitialState(), mutations: kept, isLoaded: true });

  const keptStorageKeys = new Set(kept.flatMap(getMentionedIds));
  for (const storageKey of await device.photoFiles.listStorageKeys()) {
    if (!keptStorageKeys.has(storageKey)) await device.photoFiles.deletePhoto(storageKey);
  }
}
