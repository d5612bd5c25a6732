import type { ApiClient } from '@/backend/client';
import { ApiError, ConnectionError } from '@/backend/errors';
import { createRequest } from '@/backend/request';
import type { Schemas } from '@/backend/types';
import type { Device } from '@/device/adapters';
import type { StoredValues } from '@/storage/storedValues';
import { ACCESS_ERROR_CODES } from '@/sync/push';
import type { SyncEngine } from '@/sync/syncEngine';
import { SAVED_SESSION, type SavedSession, type SessionStore } from './sessionStore';

export interface Session {
  store: SessionStore;
  /** Starts syncing the saved shop, if the phone is signed in. */
  resume(): Promise<void>;
  /** Signing in as another user removes the previous user's data, unsent work included. */
  signIn(result: Schemas['SignInResult']): Promise<void>;
  /** Fetches the account, and opens `preferredShopId` or else a shop that the user is in. */
  refreshAccount(preferredShopId?: string): Promise<void>;
  /** Removes the token and all of the shop's data from the phone. */
  signOut(): Promise<void>;
}

interface SessionDependencies {
  store: SessionStore;
  api: ApiClient;
  sync: SyncEngine;
  values: StoredValues;
  device: Pick<Device, 'tokenStorage' | 'crashReports'>;
}

function selectShopId(account: Schemas['Account'], preferredShopId: string | null): string | null {
  const active = account.memberships.filter(({ status }) => status === 'active');
  return (active.find(({ shopId }) => shopId === preferredShopId) ?? active[0])?.shopId ?? null;
}

function ignoreRequestError(error: unknown): void {
  if (!(error instanceof ApiError || error instanceof ConnectionError)) throw error;
}

export function createSession({ store, api, sync, values, device }: SessionDependencies): Session {
  async function saveSession(session: SavedSession): Promise<void> {
    await values.setValue(SAVED_SESSION, session);
    store.setState(session);
    device.crashReports.setUserId(session.account?.user.id ?? null);
  }

  /** The phone holds one user's view of one shop, so a change of either clears it first. */
  async function applyAccount(
    account: Schemas['Account'],
    preferredShopId?: string,
  ): Promise<void> {
    const previous = store.getState();
    const shopId = selectShopId(account, preferredShopId ?? previous.shopId);
    if (previous.account?.user.id !== account.user.id || previous.shopId !== shopId) {
      await sync.clear();
    }
    await saveSession({ account, shopId });
  }

  function startSync(): void {
    const { token, shopId } = store.getState();
    if (token && shopId) sync.start();
  }

  async function forgetToken(): Promise<void> {
    sync.stop();
    store.setState({ token: null });
    await device.tokenStorage.deleteToken();
  }

  async function refreshAccount(preferredShopId?: string): Promise<void> {
    const { token } = store.getState();
    // The user can sign out while the request is under way.
    const isCurrent = (): boolean => store.getState().token === token;
    try {
      const account = await api.send(createRequest('get', '/me', {}));
      if (isCurrent()) await applyAccount(account, preferredShopId);
    } catch (error) {
      if (error instanceof ApiError && error.status === 401 && isCurrent()) await forgetToken();
      throw error;
    }
    startSync();
  }

  // The account says what is left of the user's access. A failure is retried with the next sync.
  sync.onError((errorCode) => {
    if (ACCESS_ERROR_CODES.includes(errorCode)) void refreshAccount().catch(ignoreRequestError);
  });

  return {
    store,
    refreshAccount,
    async resume() {
      const { token, account } = store.getState();
      if (!token) return;
      device.crashReports.setUserId(account?.user.id ?? null);
      startSync();
      const refreshing = refreshAccount().catch(ignoreRequestError);
      if (!account) await refreshing;
    },
    async signIn({ token, ...account }) {
      await applyAccount(account);
      await device.tokenStorage.setToken(token);
      store.setState({ token });
      startSync();
    },
    async signOut() {
      // Signing out works offline too: the server's session then expires unused.
      void api.send(createRequest('post', '/auth/logout', {})).catch(ignoreRequestError);
      await forgetToken();
      await sync.clear();
      await saveSession({ account: null, shopId: null });
    },
  };
}
