import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Schemas } from '@/backend/types';
import type { StoredValue } from '@/storage/storedValues';

export interface SavedSession {
  /** Kept when the token expires, so that the same user can resume their queued work. */
  account: Schemas['Account'] | null;
  /** The shop whose data is on this phone. */
  shopId: string | null;
  /** A shop that the user lost with work unsent. The work waits in case access comes back. */
  lostShopId?: string;
}

export const SAVED_SESSION: StoredValue<SavedSession> = {
  key: 'session',
  scope: 'device',
  defaultValue: { account: null, shopId: null },
};

/** Why the phone no longer shows the shop that it had open. */
export type SessionNotice =
  | { kind: 'accessEnded'; shopName: string; unsentCount: number }
  | { kind: 'shopDeleted'; shopName: string }
  | { kind: 'accountDeleted' };

export interface SessionState extends SavedSession {
  token: string | null;
  notice: SessionNotice | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(initialState: Omit<SessionState, 'notice'>): SessionStore {
  return createStore<SessionState>(() => ({ ...initialState, notice: null }));
}
