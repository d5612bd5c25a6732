import type { ComponentType } from 'react';
import type { Database } from '@/storage/database';

export type Unsubscribe = () => void;

/** `blocked` means that the system no longer asks, so only the phone's Settings can grant it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

/** The result of an action that needs a permission or that the user can cancel. Failures throw. */
export type DeviceResult<Value> =
  | { status: 'success'; value: Value }
  | { status: 'cancelled' }
  | { status: 'denied'; canAskAgain: boolean };

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface TokenStorageAdapter {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface LifecycleAdapter {
  /** Calls `listener` with the current state, then on each change. */
  subscribeToConnection(listener: (isConnected: boolean) => void): Unsubscribe;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface PhotoPickerAdapter {
  getCameraPermission(): Promise<PermissionStatus>;
  /** Resolves to the temporary URI of the photo. */
  takePhoto(): Promise<DeviceResult<string>>;
  /** Resolves to the temporary URIs of at most `maxCount` photos. */
  pickPhotos(maxCount: number): Promise<DeviceResult<string[]>>;
  /** Returns the photos of a pick that Android interrupted by killing the activity. */
  recoverPhotos(): Promise<string[]>;
}

/** Photos on the phone, by storage key: those waiting for upload and those downloaded. */
export interface PhotoFilesAdapter {
  /** Resizes the image at `sourceUri` and keeps it as a JPEG that the OS does not evict. */
  savePhoto(storageKey: string, sourceUri: string): Promise<void>;
  downloadPhoto(storageKey: string, url: string, headers: Record<string, string>): Promise<void>;
  /** Returns a URI that an image view can show, or null when the photo is not on the phone. */
  getPhotoUri(storageKey: string): Promise<string | null>;
  appendPhotoToForm(form: FormData, fieldName: string, storageKey: string): Promise<void>;
  listStorageKeys(): Promise<string[]>;
  deletePhoto(storageKey: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<ArrayBuffer>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
}

export interface FilesAdapter {
  pickCsvFile(): Promise<DeviceResult<PickedFile>>;
  /** Downloads `url` to a file and opens the share sheet. Throws as `verifyDownload` does. */
  shareDownload(file: SharedFile, url: string, headers: Record<string, string>): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface CalendarEvent {
  title: string;
  startsAt: Date;
  endsAt: Date;
  location: string | null;
  notes: string;
}

export interface CalendarAdapter {
  /** Updates the event `eventId` if it still exists, else creates one. Resolves to its id. */
  saveEvent(event: CalendarEvent, eventId: string | null): Promise<DeviceResult<string>>;
}

export interface MapViewProps {
  pin: Coordinates | null;
  accessibilityLabel: string;
  /** Makes the map interactive. Without it the map is a static preview. */
  onPinChange?: (pin: Coordinates) => void;
}

export interface LocationAdapter {
  getCurrentLocation(): Promise<DeviceResult<Coordinates>>;
  /** Fills its parent. Null when this build cannot show a map (Android without a Maps key). */
  MapView: ComponentType<MapViewProps> | null;
}

export interface LinksAdapter {
  openSettings(): Promise<void>;
  openMaps(site: { address: string | null; pin: Coordinates | null }): Promise<void>;
  openDialer(phone: string): Promise<void>;
  composeTextMessage(phone: string, body?: string): Promise<void>;
  composeEmail(email: string, subject?: string, body?: string): Promise<void>;
}

/** Presents the platform's picker while mounted. Values are `YYYY-MM-DD` or `HH:mm`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: string;
  labels: { title: string; confirm: string; cancel: string };
  colorScheme: 'light' | 'dark';
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}

export interface FeedbackAdapter {
  playHaptic(kind: 'selection' | 'success' | 'warning'): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
}

export interface CrashReportsAdapter {
  setUserId(userId: string | null): void;
  recordCrash(error: Error): void;
}

export interface RegionSettings {
  locale: string;
  timeZone: string;
  currency: string;
  unitSystem: 'oz' | 'ml';
  uses24HourClock: boolean;
}

/** Everything that the app needs from the phone. The entry point hands it to `<App>`. */
export interface Device {
  appVersion: string;
  createId(): string;
  getRegionSettings(): RegionSettings;
  openDatabase(): Promise<Database>;
  tokenStorage: TokenStorageAdapter;
  lifecycle: LifecycleAdapter;
  photoPicker: PhotoPickerAdapter;
  photoFiles: PhotoFilesAdapter;
  files: FilesAdapter;
  calendar: CalendarAdapter;
  location: LocationAdapter;
  links: LinksAdapter;
  feedback: FeedbackAdapter;
  crashReports: CrashReportsAdapter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
