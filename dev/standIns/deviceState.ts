import type { Coordinates, DeviceResult, PermissionStatus } from '@/device/adapters';

/**
 * What the stand-ins keep in localStorage, as JSON under `device.<name>`. A test or a developer
 * sets the first four and reads the rest:
 *
 *     localStorage.setItem('device.calendarPermission', '"denied"');
 *     JSON.parse(localStorage.getItem('device.calendarEvents'));
 */
export interface DeviceState {
  cameraPermission: PermissionStatus;
  calendarPermission: PermissionStatus;
  locationPermission: PermissionStatus;
  currentLocation: Coordinates;
  /** By event id, with ISO 8601 instants. */
  calendarEvents: Record<
    string,
    { title: string; startsAt: string; endsAt: string; location: string | null; notes: string }
  >;
  /** URLs that a phone would open, oldest first. Settings is `app-settings:`. */
  openedLinks: string[];
  sharedTexts: string[];
  token: string | null;
}

const initialState: DeviceState = {
  cameraPermission: 'granted',
  calendarPermission: 'granted',
  locationPermission: 'granted',
  currentLocation: { lat: 30.2672, lng: -97.7431 },
  calendarEvents: {},
  openedLinks: [],
  sharedTexts: [],
  token: null,
};

export function getStorageKey(name: keyof DeviceState): string {
  return `device.${name}`;
}

export function parseState<Name extends keyof DeviceState>(
  name: Name,
  json: string | null,
): DeviceState[Name] {
  return json === null ? initialState[name] : JSON.parse(json);
}

export function readState<Name extends keyof DeviceState>(name: Name): DeviceState[Name] {
  return parseState(name, localStorage.getItem(getStorageKey(name)));
}

export function writeState<Name extends keyof DeviceState>(
  name: Name,
  value: DeviceState[Name],
): void {
  localStorage.setItem(getStorageKey(name), JSON.stringify(value));
}

/** Runs `action` unless the stored permission is `denied` or `blocked`. */
export async function runWithPermission<Value>(
  name: 'cameraPermission' | 'calendarPermission' | 'locationPermission',
  action: () => Promise<DeviceResult<Value>>,
): Promise<DeviceResult<Value>> {
  const permission = readState(name);
  if (permission === 'denied' || permission === 'blocked') {
    return { status: 'denied', canAskAgain: permission === 'denied' };
  }
  return action();
}
