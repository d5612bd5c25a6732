import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Schemas } from '@/backend/types';
import type { StoredValue } from '@/storage/storedValues';

export interface SavedSession {
  /** Kept when the token expires, so that the same user can resume their queued work. */
  account: Schemas['Account'] | null;
  /** The shop whose data is on this phone. */
  shopId: string | null;
}

export const SAVED_SESSION: StoredValue<SavedSession> = {
  key: 'session',
  scope: 'device',
  defaultValue: { account: null, shopId: null },
};

export interface SessionState extends SavedSession {
  token: string | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(initialState: SessionState): SessionStore {
  return createStore(() => initialState);
}
