import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient, type ApiClient, type ApiClientOptions } from '@/backend/client';
import type { Device } from '@/device/adapters';
import { openStorage, type Storage } from '@/storage/storage';
import { loadStoredValues, type StoredValues } from '@/storage/storedValues';
import { createServerClock, type ServerClock } from '@/sync/serverClock';
import { createSyncEngine, type SyncEngine } from '@/sync/syncEngine';
import { createSession, type Session } from './session';
import { createSessionStore, SAVED_SESSION } from './sessionStore';

export interface ConnectionState {
  /** The phone reports a network. */
  isConnected: boolean;
  /** The last request got a reply from the API. */
  isReachable: boolean;
}

/** The app without its screens. */
export interface Runtime {
  api: ApiClient;
  storage: Storage;
  values: StoredValues;
  clock: ServerClock;
  connection: StoreApi<ConnectionState>;
  sync: SyncEngine;
  session: Session;
}

export interface RuntimeOptions extends Pick<ApiClientOptions, 'apiUrl' | 'httpAdapter'> {
  device: Device;
  getPhoneTimeMs?: () => number;
}

/** Opens the phone's database and loads the saved session. It sends no request. */
export async function createRuntime(options: RuntimeOptions): Promise<Runtime> {
  const { device, apiUrl, httpAdapter, getPhoneTimeMs = Date.now } = options;
  const storage = await openStorage(await device.openDatabase());
  const values = await loadStoredValues(storage);
  const clock = createServerClock(values, getPhoneTimeMs);
  const sessionStore = createSessionStore({
    ...values.getValue(SAVED_SESSION),
    token: await device.tokenStorage.getToken(),
  });

  const connection = createStore<ConnectionState>(() => ({ isConnected: true, isReachable: true }));
  device.lifecycle.subscribeToConnection((isConnected) => {
    if (isConnected !== connection.getState().isConnected) {
      connection.setState({ isConnected, isReachable: true });
    }
  });

  const api = createApiClient({
    apiUrl,
    httpAdapter,
    getCredentials: sessionStore.getState,
    onReply(serverTime, roundTripMs) {
      connection.setState({ isReachable: serverTime !== null });
      if (serverTime) void clock.recordServerTime(serverTime, roundTripMs);
    },
  });

  function getUserId(): string {
    const { account } = sessionStore.getState();
    if (!account) throw new Error('A write needs a signed-in user.');
    return account.user.id;
  }

  const sync = await createSyncEngine({ api, storage, values, clock, device, getUserId });
  const session = createSession({ store: sessionStore, api, sync, values, device });
  return { api, storage, values, clock, connection, sync, session };
}
