import type { ApiClient } from '@/backend/client';
import type { Device } from '@/device/adapters';
import type { Storage } from '@/storage/storage';
import type { StoredValues } from '@/storage/storedValues';
import type { ServerClock } from './serverClock';
import type { SyncStore } from './syncStore';

export interface SyncDependencies {
  api: ApiClient;
  storage: Storage;
  values: StoredValues;
  clock: ServerClock;
  device: Pick<Device, 'createId' | 'lifecycle' | 'photoFiles' | 'crashReports'>;
}

export interface SyncContext extends SyncDependencies {
  store: SyncStore;
}
