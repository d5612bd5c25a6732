import { randomUUID } from 'expo-crypto';
import type {
  CalendarAdapter,
  CrashReportsAdapter,
  Device,
  TokenStorageAdapter,
} from '@/device/adapters';
import { openDatabase } from '@/device/phone/database';
import { createLifecycleAdapter } from '@/device/phone/lifecycle';
import { createLinksAdapter } from '@/device/phone/links';
import { getRegionSettings } from '@/device/phone/regionSettings';
import { version } from '../../package.json';
import { DateTimePicker } from './DateTimePicker';
import { readState, runWithPermission, writeState } from './deviceState';
import { files } from './files';
import { MapView } from './MapView';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import './page.css';

const tokenStorage: TokenStorageAdapter = {
  getToken: async () => readState('token'),
  setToken: async (token) => writeState('token', token),
  deleteToken: async () => writeState('token', null),
};

const calendar: CalendarAdapter = {
  saveEvent: (event, eventId) =>
    runWithPermission('calendarPermission', async () => {
      const events = readState('calendarEvents');
      const id = eventId !== null && eventId in events ? eventId : randomUUID();
      const times = { startsAt: event.startsAt.toISOString(), endsAt: event.endsAt.toISOString() };
      writeState('calendarEvents', { ...events, [id]: { ...event, ...times } });
      return { status: 'success', value: id };
    }),
};

/** A crash shows as an uncaught error: in the browser's console, and as a failure of any test. */
const crashReports: CrashReportsAdapter = {
  setUserId() {},
  recordCrash: (error) => reportError(error),
};

async function recordLink(url: string): Promise<void> {
  writeState('openedLinks', [...readState('openedLinks'), url]);
  console.info(`A phone would open ${url}`);
}

/** The device of the browser preview. `DeviceState` lists what a test can set and read. */
export function createBrowserDevice(): Device {
  return {
    appVersion: version,
    createId: randomUUID,
    getRegionSettings,
    openDatabase,
    tokenStorage,
    lifecycle: createLifecycleAdapter(),
    photoPicker,
    photoFiles,
    files,
    calendar,
    location: {
      getCurrentLocation: () =>
        runWithPermission('locationPermission', async () => ({
          status: 'success',
          value: readState('currentLocation'),
        })),
      MapView,
    },
    links: createLinksAdapter({
      openURL: recordLink,
      openSettings: () => recordLink('app-settings:'),
    }),
    // A browser has no haptics, and the preview has no reason to keep a screen on.
    feedback: { playHaptic() {}, keepScreenAwake: () => () => {} },
    crashReports,
    DateTimePicker,
  };
}
