import { Mutex } from 'async-mutex';
import type { ApiClient } from '@/backend/client';
import { ApiError, ignoreRequestError } from '@/backend/errors';
import { createRequest } from '@/backend/request';
import type { Schemas } from '@/backend/types';
import type { Device } from '@/device/adapters';
import type { StoredValues } from '@/storage/storedValues';
import { ACCESS_ERROR_CODES } from '@/sync/push';
import type { SyncEngine } from '@/sync/syncEngine';
import type { SyncState } from '@/sync/syncStore';
import {
  SAVED_SESSION,
  type SavedSession,
  type SessionNotice,
  type SessionStore,
} from './sessionStore';

type Account = Schemas['Account'];

export interface Session {
  store: SessionStore;
  /** Starts syncing the saved shop, if the phone is signed in. */
  resume(): Promise<void>;
  /** Signing in as another user removes the previous user's data, unsent work included. */
  signIn(result: Schemas['SignInResult']): Promise<void>;
  /** Fetches the account, and clears the open shop if the user is no longer in it. */
  refreshAccount(): Promise<void>;
  /** Replaces the open shop. Resolves to false, and keeps it, while it has unsent work. */
  openShop(shopId: string): Promise<boolean>;
  /** Removes the token and all of the shop's data from the phone. */
  signOut(notice?: SessionNotice): Promise<void>;
}

interface SessionDependencies {
  store: SessionStore;
  api: ApiClient;
  sync: SyncEngine;
  values: StoredValues;
  device: Pick<Device, 'tokenStorage' | 'crashReports'>;
}

/** Counts the writes that exist only on this phone: those waiting and those refused. */
export function countUnsentChanges({ mutations }: SyncState): number {
  return mutations.filter(({ state }) => state !== 'acknowledged').length;
}

function getActiveShopIds(account: Account): string[] {
  return account.memberships
    .filter(({ status }) => status === 'active')
    .map(({ shopId }) => shopId);
}

export function createSession({ store, api, sync, values, device }: SessionDependencies): Session {
  // A stale account that arrived after a newer one would look like lost access.
  const accountMutex = new Mutex();

  /** The phone holds one user's view of one shop, so a change of either clears it first. */
  async function saveSession(session: SavedSession, notice: SessionNotice | null): Promise<void> {
    const previous = store.getState();
    const userId = session.account?.user.id ?? null;
    if (previous.account?.user.id !== userId || previous.shopId !== session.shopId) {
      const isSameUser = previous.account?.user.id === userId;
      const isAccessBack = isSameUser && session.shopId === previous.lostShopId;
      await sync.clear({ keepsUnsentWork: isAccessBack || session.lostShopId !== undefined });
    }
    await values.setValue(SAVED_SESSION, session);
    store.setState({ lostShopId: undefined, ...session, notice });
    device.crashReports.setUserId(userId);
  }

  async function applyAccount(account: Account): Promise<void> {
    const previous = store.getState();
    const activeShopIds = getActiveShopIds(account);
    const isSameUser = previous.account?.user.id === account.user.id;
    if (!isSameUser) return saveSession({ account, shopId: activeShopIds[0] ?? null }, null);

    const { shopId, lostShopId, notice } = previous;
    if (lostShopId) {
      return activeShopIds.includes(lostShopId)
        ? saveSession({ account, shopId: lostShopId }, null)
        : saveSession({ account, shopId: null, lostShopId }, notice);
    }
    // After a notice the user picks the next shop, so that none opens in its place unannounced.
    if (!shopId)
      return saveSession({ account, shopId: notice ? null : (activeShopIds[0] ?? null) }, notice);
    if (activeShopIds.includes(shopId)) return saveSession({ account, shopId }, null);

    const lostMembership = previous.account?.memberships.find((item) => item.shopId === shopId);
    const shopName = lostMembership?.shopName ?? '';
    const unsentCount = countUnsentChanges(sync.store.getState());
    return saveSession(
      { account, shopId: null, lostShopId: unsentCount > 0 ? shopId : undefined },
      { kind: 'accessEnded', shopName, unsentCount },
    );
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

  async function fetchAccount(apply: (account: Account) => Promise<void>): Promise<void> {
    await accountMutex.runExclusive(async () => {
      const { token } = store.getState();
      // The user can sign out while the request is under way.
      const isCurrent = (): boolean => store.getState().token === token;
      try {
        const account = await api.send(createRequest('get', '/me', {}));
        if (isCurrent()) await apply(account);
      } catch (error) {
        if (error instanceof ApiError && error.status === 401 && isCurrent()) await forgetToken();
        throw error;
      }
      startSync();
    });
  }

  function refreshAccount(): Promise<void> {
    return fetchAccount(applyAccount);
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
    async openShop(shopId) {
      let hasUnsentWork = false;
      await fetchAccount((account) => {
        hasUnsentWork =
          store.getState().shopId !== null && countUnsentChanges(sync.store.getState()) > 0;
        const canOpen = !hasUnsentWork && getActiveShopIds(account).includes(shopId);
        return canOpen ? saveSession({ account, shopId }, null) : applyAccount(account);
      });
      return !hasUnsentWork;
    },
    async signOut(notice) {
      // Signing out works offline too: the server's session then expires unused.
      void api.send(createRequest('post', '/auth/logout', {})).catch(ignoreRequestError);
      const signedOut = { account: null, shopId: null };
      // One update, so that no screen takes the missing token for an expired session.
      store.setState({ ...signedOut, token: null, notice: notice ?? null });
      await forgetToken();
      await sync.clear();
      await saveSession(signedOut, notice ?? null);
    },
  };
}
