import { Mutex } from 'async-mutex';
import { ApiError, isRequestError } from '@/backend/errors';
import type { Unsubscribe } from '@/device/adapters';
import { clearShopData } from './clearShopData';
import { loadLargeCollections, loadRecords, loadWorkingSet } from './loadReplica';
import type { Mutation } from './mutation';
import { dismissMutation, enqueueMutation, retryMutation } from './mutationQueue';
import type { MutationPayload, MutationType } from './mutations/registry';
import { pullChanges } from './pull';
import { pushPhotos, pushRecords } from './push';
import type { HistoryCollection } from './recordStorage';
import { createRetryLoop } from './retryLoop';
import type { SyncContext, SyncDependencies } from './syncContext';
import { createSyncStore, type SyncStore } from './syncStore';

const POLL_INTERVAL_MS = 10_000;

export interface SyncEngine {
  store: SyncStore;
  /** Queues a write. It resolves once the write is stored on the phone and shown. */
  mutate<Type extends MutationType>(type: Type, payload: MutationPayload<Type>): Promise<void>;
  retryMutation(mutation: Mutation): Promise<void>;
  dismissMutation(mutation: Mutation): Promise<void>;
  loadRecords(collection: HistoryCollection, ids: string[]): Promise<void>;
  /** Pushes the record lane, then pulls. Throws an `ApiError` or a `ConnectionError`. */
  syncRecords(): Promise<void>;
  /** Pushes the photo lane. Throws an `ApiError` or a `ConnectionError`. */
  syncPhotos(): Promise<void>;
  /** Calls `listener` with the `errorCode` of each failed sync. */
  onError(listener: (errorCode: string) => void): void;
  /** Starts syncing in the background. */
  start(): void;
  stop(): void;
  /** Stops, then removes the shop's data from the phone: all of it, or all but the unsent work. */
  clear(options?: { keepsUnsentWork: boolean }): Promise<void>;
}

export async function createSyncEngine(
  dependencies: SyncDependencies & { getUserId(): string },
): Promise<SyncEngine> {
  const { device } = dependencies;
  const store = createSyncStore();
  const context: SyncContext = { ...dependencies, store };
  const mutexes = { queue: new Mutex(), records: new Mutex(), photos: new Mutex() };
  let abortController = new AbortController();
  const errorListeners: ((errorCode: string) => void)[] = [];
  let subscriptions: Unsubscribe[] = [];

  await loadWorkingSet(context);
  const loading = loadLargeCollections(context);

  async function syncRecords(): Promise<void> {
    const { signal } = abortController;
    await mutexes.records.runExclusive(async () => {
      try {
        await loading;
        await pushRecords(context, signal);
        if (hasPendingPhotos()) photoLoop.requestRun();
        await pullChanges(context, signal);
        if (store.getState().errorCode) store.setState({ errorCode: null });
      } catch (error) {
        const errorCode = error instanceof ApiError ? error.code : 'offline';
        if (!signal.aborted) {
          store.setState({ errorCode });
          errorListeners.forEach((listener) => listener(errorCode));
        }
        throw error;
      }
    });
  }

  async function syncPhotos(): Promise<void> {
    if (!hasPendingPhotos()) return;
    const { signal } = abortController;
    await mutexes.photos.runExclusive(() => pushPhotos(context, signal));
  }

  function hasPendingPhotos(): boolean {
    return store.getState().mutations.some((m) => m.lane === 'photos' && m.state === 'pending');
  }

  async function attemptSync(sync: () => Promise<void>): Promise<boolean> {
    try {
      await sync();
      return true;
    } catch (error) {
      if (!isRequestError(error) && error instanceof Error) device.crashReports.recordCrash(error);
      return false;
    }
  }

  const recordLoop = createRetryLoop(() => attemptSync(syncRecords), POLL_INTERVAL_MS);
  const photoLoop = createRetryLoop(() => attemptSync(syncPhotos), POLL_INTERVAL_MS);
  const loops = [recordLoop, photoLoop];

  async function changeQueue(change: () => Promise<void>): Promise<void> {
    await loading;
    await mutexes.queue.runExclusive(change);
    loops.forEach((loop) => loop.requestRun());
  }

  function start(): void {
    if (subscriptions.length > 0) return;
    store.setState({ errorCode: null });
    let isInForeground = false;
    subscriptions = [
      device.lifecycle.subscribeToConnection((isConnected) => {
        if (isConnected && isInForeground) loops.forEach((loop) => loop.restart());
      }),
      device.lifecycle.subscribeToForeground((isForeground) => {
        isInForeground = isForeground;
        loops.forEach((loop) => (isForeground ? loop.restart() : loop.pause()));
      }),
    ];
  }

  function stop(): void {
    subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    loops.forEach((loop) => loop.pause());
    abortController.abort();
    abortController = new AbortController();
  }

  async function clear({ keepsUnsentWork } = { keepsUnsentWork: false }): Promise<void> {
    stop();
    await Promise.all([loading, ...Object.values(mutexes).map((mutex) => mutex.waitForUnlock())]);
    await clearShopData(context, keepsUnsentWork);
  }

  return {
    store,
    mutate: (type, payload) =>
      changeQueue(() =>
        enqueueMutation(context, { type, payload, userId: dependencies.getUserId() }),
      ),
    retryMutation: (mutation) => changeQueue(() => retryMutation(context, mutation)),
    dismissMutation: (mutation) => changeQueue(() => dismissMutation(context, mutation)),
    loadRecords: (collection, ids) => loadRecords(context, collection, ids),
    syncRecords,
    syncPhotos,
    onError: (listener) => errorListeners.push(listener),
    start,
    stop,
    clear,
  };
}
