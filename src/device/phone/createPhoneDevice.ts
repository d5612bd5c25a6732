import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { Device } from '../adapters';
import { getAppVersion } from './buildSettings';
import { calendar } from './calendar';
import { createCrashReportsAdapter } from './crashReports';
import { openDatabase } from './database';
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker';
import { feedback } from './feedback';
import { files } from './files';
import { createLifecycleAdapter } from './lifecycle';
import { createLinksAdapter } from './links';
import { createLocationAdapter } from './location';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { getRegionSettings } from './regionSettings';
import { tokenStorage } from './tokenStorage';

export function createPhoneDevice(): Device {
  return {
    crashReports: createCrashReportsAdapter(),
    appVersion: getAppVersion(),
    createId: randomUUID,
    getRegionSettings,
    openDatabase,
    tokenStorage,
    lifecycle: createLifecycleAdapter(),
    photoPicker,
    photoFiles,
    files,
    calendar,
    location: createLocationAdapter(),
    links: createLinksAdapter(),
    feedback,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
