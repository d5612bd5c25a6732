import { randomUUID } from 'node:crypto';
import type {
  Device,
  PhotoFilesAdapter,
  TokenStorageAdapter,
  Unsubscribe,
} from '@/device/adapters';
import { createTestDatabase } from './createTestDatabase';

export interface FakeDevice extends Device {
  setConnected(isConnected: boolean): void;
  setForeground(isForeground: boolean): void;
}

/** An 8 by 8 pixel JPEG, uploaded as the content of every photo. */
const jpegBase64 =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAB//EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AKoAwKz/2Q==';

interface ObservableFlag {
  subscribe(listener: (value: boolean) => void): Unsubscribe;
  setValue(value: boolean): void;
}

function createObservableFlag(): ObservableFlag {
  const listeners = new Set<(value: boolean) => void>();
  let currentValue = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => listeners.delete(listener);
    },
    setValue(value) {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

function createFakeTokenStorage(): TokenStorageAdapter {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}

function createFakePhotoFiles(): PhotoFilesAdapter {
  const uriByStorageKey = new Map<string, string>();
  async function storeUri(storageKey: string, uri: string): Promise<void> {
    uriByStorageKey.set(storageKey, uri);
  }
  return {
    savePhoto: storeUri,
    downloadPhoto: storeUri,
    getPhotoUri: async (storageKey) => uriByStorageKey.get(storageKey) ?? null,
    async appendPhotoToForm(form, fieldName, storageKey) {
      if (!uriByStorageKey.has(storageKey)) throw new Error(`No photo has the key ${storageKey}.`);
      const photo = new Blob([Buffer.from(jpegBase64, 'base64')], { type: 'image/jpeg' });
      form.append(fieldName, photo, 'photo.jpg');
    },
    listStorageKeys: async () => [...uriByStorageKey.keys()],
    async deletePhoto(storageKey) {
      uriByStorageKey.delete(storageKey);
    },
  };
}

async function resolveWithoutEffect(): Promise<void> {}

/**
 * Returns an in-memory device that is connected, in the foreground, and grants every permission.
 * Its database, token and photos persist, so passing it to a second app instance is a restart.
 */
export function createFakeDevice(overrides: Partial<Device> = {}): FakeDevice {
  const connection = createObservableFlag();
  const foreground = createObservableFlag();
  const database = createTestDatabase();
  return {
    appVersion: '1.0.0',
    createId: () => randomUUID(),
    getRegionSettings: () => ({
      locale: 'en-US',
      timeZone: 'America/Chicago',
      currency: 'USD',
      unitSystem: 'oz',
      uses24HourClock: false,
    }),
    openDatabase: async () => database,
    tokenStorage: createFakeTokenStorage(),
    lifecycle: {
      subscribeToConnection: connection.subscribe,
      subscribeToForeground: foreground.subscribe,
    },
    photoPicker: {
      getCameraPermission: async () => 'granted',
      takePhoto: async () => ({ status: 'success', value: 'file:///camera.jpg' }),
      pickPhotos: async () => ({ status: 'success', value: ['file:///library.jpg'] }),
      recoverPhotos: async () => [],
    },
    photoFiles: createFakePhotoFiles(),
    files: {
      pickCsvFile: async () => ({ status: 'cancelled' }),
      shareDownload: resolveWithoutEffect,
      shareText: resolveWithoutEffect,
    },
    calendar: {
      saveEvent: async (_event, eventId) => ({ status: 'success', value: eventId ?? randomUUID() }),
    },
    location: {
      getCurrentLocation: async () => ({ status: 'success', value: { lat: 30.27, lng: -97.74 } }),
      MapView: null,
    },
    links: {
      openSettings: resolveWithoutEffect,
      openMaps: resolveWithoutEffect,
      openDialer: resolveWithoutEffect,
      composeTextMessage: resolveWithoutEffect,
      composeEmail: resolveWithoutEffect,
    },
    feedback: { playHaptic() {}, keepScreenAwake: () => () => {} },
    crashReports: { setUserId() {}, recordCrash() {} },
    DateTimePicker: () => null,
    ...overrides,
    setConnected: connection.setValue,
    setForeground: foreground.setValue,
  };
}
