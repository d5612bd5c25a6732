import { getMentionedIds } from './mutation';
import { selectMutations } from './mutationStorage';
import {
  closeInactiveEstimates,
  selectOpenRecords,
  selectRecordsById,
  type HistoryCollection,
} from './recordStorage';
import { mergeChanges, type Collection, type RecordChanges } from './replica';
import type { SyncContext } from './syncContext';
import { PULL_STATE, setStateAndReplay } from './syncStore';

const SMALL_COLLECTIONS: Collection[] = [
  'shops',
  'members',
  'sops',
  'services',
  'estimates',
  'jobs',
];
const LARGE_COLLECTIONS: Collection[] = ['products', 'clients', 'vehicles'];

function addConfirmedRecords({ store }: SyncContext, records: RecordChanges): void {
  setStateAndReplay(store, { confirmed: mergeChanges(store.getState().confirmed, records) });
}

/** Brings closed jobs or estimates from SQLite into the replica. */
export async function loadRecords(
  context: SyncContext,
  collection: HistoryCollection,
  ids: string[],
): Promise<void> {
  const missingIds = ids.filter((id) => !context.store.getState().confirmed[collection].has(id));
  if (missingIds.length === 0) return;
  const records = await selectRecordsById(context.storage, [collection], missingIds);
  if (records[collection]) addConfirmedRecords(context, records);
}

/** Loads what the first screen needs, which does not grow with the shop. */
export async function loadWorkingSet(context: SyncContext): Promise<void> {
  const { storage, store, values, clock } = context;
  const { role, download } = values.getValue(PULL_STATE);
  const mutations = await selectMutations(storage);
  store.setState({ role, download, mutations });
  await closeInactiveEstimates(storage, clock.getNow());
  addConfirmedRecords(context, await selectOpenRecords(storage, SMALL_COLLECTIONS));
  const mentionedIds = mutations.flatMap(getMentionedIds);
  await loadRecords(context, 'jobs', mentionedIds);
  await loadRecords(context, 'estimates', mentionedIds);
}

export async function loadLargeCollections(context: SyncContext): Promise<void> {
  for (const collection of LARGE_COLLECTIONS) {
    addConfirmedRecords(context, await selectOpenRecords(context.storage, [collection]));
  }
  context.store.setState({ isLoaded: true });
}
