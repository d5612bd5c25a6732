import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Role } from '@domain/permissions';
import type { Shop } from '@/backend/types';
import type { StoredValue } from '@/storage/storedValues';
import type { Mutation } from './mutation';
import { getMutationDefinition } from './mutations/registry';
import { EMPTY_REPLICA, mergeChanges, type Replica } from './replica';

export interface PullState {
  cursor: string | null;
  role: Role | null;
  /** Set until a pull from zero has received its last page. */
  download: { receivedCount: number; totalCount: number } | null;
}

export const PULL_STATE: StoredValue<PullState> = {
  key: 'sync.pullState',
  scope: 'shop',
  defaultValue: { cursor: null, role: null, download: null },
};

export const LAST_SYNCED_AT: StoredValue<string | null> = {
  key: 'sync.lastSyncedAt',
  scope: 'shop',
  defaultValue: null,
};

export interface SyncState extends Pick<PullState, 'role' | 'download'> {
  /** The records as the server last sent them. */
  confirmed: Replica;
  /** What screens show: `confirmed` with the pending and acknowledged mutations applied. */
  replica: Replica;
  mutations: Mutation[];
  /** False while the large collections are still loading from SQLite. */
  isLoaded: boolean;
  /** Incremented when a pull stores a new or closed job or estimate, so that SQLite queries rerun. */
  historyVersion: number;
  /** Why the last sync failed: a problem code, or `offline`. Null after a success. */
  errorCode: string | null;
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(): SyncStore {
  return createStore<SyncState>(() => ({
    confirmed: EMPTY_REPLICA,
    replica: EMPTY_REPLICA,
    mutations: [],
    role: null,
    download: null,
    isLoaded: false,
    historyVersion: 0,
    errorCode: null,
  }));
}

export function getShop(replica: Replica): Shop | undefined {
  return [...replica.shops.values()][0];
}

export function applyMutation(replica: Replica, mutation: Mutation): Replica {
  const shop = getShop(replica);
  if (!shop || mutation.state === 'rejected') return replica;
  const { type, payload, userId, editedAt } = mutation;
  const changes = getMutationDefinition(type).apply(payload, { replica, shop, userId, editedAt });
  return mergeChanges(replica, changes);
}

/** Sets `changes` and derives `replica` again, in one update. */
export function setStateAndReplay(store: SyncStore, changes: Partial<SyncState>): void {
  const { confirmed, mutations } = { ...store.getState(), ...changes };
  store.setState({ ...changes, replica: mutations.reduce(applyMutation, confirmed) });
}
