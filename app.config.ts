import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const applicationId = 'com.glossbay.app';

const androidFirebaseFile = process.env.GOOGLE_SERVICES_JSON;
const iosFirebaseFile = process.env.GOOGLE_SERVICE_INFO_PLIST;
const googleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

if (Boolean(androidFirebaseFile) !== Boolean(iosFirebaseFile)) {
  throw new Error('Set both GOOGLE_SERVICES_JSON and GOOGLE_SERVICE_INFO_PLIST, or neither.');
}
const hasFirebase = Boolean(androidFirebaseFile);

const isStandaloneBuild = ['preview', 'production'].includes(process.env.EAS_BUILD_PROFILE ?? '');
if (isStandaloneBuild && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error('A preview or production build needs an https:// URL in EXPO_PUBLIC_API_URL.');
}

// Each plugin adds every permission that its module could use, unless it is set to `false`.
const permissionPlugins: ExpoConfig['plugins'] = [
  [
    'expo-image-picker',
    {
      cameraPermission: 'Take before and after photos of a job, and photos for procedure steps.',
      photosPermission: 'Add photos from your library to a job or a procedure step.',
      microphonePermission: false,
    },
  ],
  [
    'expo-calendar',
    {
      calendarPermission: 'Add a job to your calendar, and update it when the job moves.',
      remindersPermission: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: 'Pin a job site to where you are, so your team can find it.',
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
];

const config: ExpoConfig = {
  name: 'Glossbay',
  slug: 'glossbay',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    googleServicesFile: iosFirebaseFile,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    googleServicesFile: androidFirebaseFile,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#f97316',
    },
    // A restored backup would copy client records and replay an old mutation queue.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ...permissionPlugins,
    ...(hasFirebase ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : []),
    [
      'expo-build-properties',
      {
        // Below Android 10, the camera needs WRITE_EXTERNAL_STORAGE.
        android: { minSdkVersion: 29 },
        ios: hasFirebase ? { useFrameworks: 'dynamic' } : {},
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: '#0f172a' },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    ['react-native-share', { ios: [], android: [] }],
  ],
  extra: {
    configuredServices: { firebase: hasFirebase, googleMaps: Boolean(googleMapsApiKey) },
    eas: { projectId: process.env.EAS_PROJECT_ID },
  },
};

export default config;
