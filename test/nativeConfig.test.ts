import { execFileSync } from 'node:child_process';
import path from 'node:path';

const projectRoot = path.resolve(__dirname, '..');
const serviceSettings = {
  GOOGLE_SERVICES_JSON: './google-services.json',
  GOOGLE_MAPS_ANDROID_API_KEY: 'maps-key',
  GOOGLE_SERVICE_INFO_PLIST: './GoogleService-Info.plist',
};

/** `introspect` runs the config plugins on the native templates in memory, and writes no file. */
function readConfig(type: 'introspect' | 'public', settings = {}) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', type, '--json'],
    {
      cwd: projectRoot,
      env: {
        NODE_ENV: 'test',
        PATH: process.env.PATH,
        EXPO_OFFLINE: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        ...settings,
      },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  return JSON.parse(output);
}

describe('a build without optional services', () => {
  const config = readConfig('introspect');
  const { ios, android } = config._internal.modResults;

  function listAndroidPermissions({ isRemoved }: { isRemoved: boolean }) {
    const elements: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
    return elements
      .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
      .map(({ $: attributes }) => attributes['android:name']?.replace('android.permission.', ''))
      .sort();
  }

  it('describes only the iOS permissions that the app uses', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSCameraUsageDescription',
      // expo-dev-client's, to find the bundler. It removes the key from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it("keeps no library's default permission text", () => {
    expect(JSON.stringify(ios.infoPlist)).not.toContain('Allow $(PRODUCT_NAME)');
  });

  it('requests only the Android permissions that the app uses', () => {
    // CAMERA comes from expo-image-picker's own manifest when Gradle merges them.
    expect(listAndroidPermissions({ isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'READ_CALENDAR',
      'VIBRATE',
      'WRITE_CALENDAR',
    ]);
  });

  it('removes the unused Android permissions that libraries add', () => {
    expect(listAndroidPermissions({ isRemoved: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('keeps the database out of Android backups', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('leaves out the Firebase plugins', () => {
    expect(config.plugins).not.toContain('@react-native-firebase/app');
  });

  it('tells the app that no service is configured', () => {
    expect(config.extra.configuredServices).toEqual({ firebase: false, googleMaps: false });
  });
});

describe('a build with optional services', () => {
  const config = readConfig('public', serviceSettings);

  it('includes the Crashlytics plugin', () => {
    expect(config.plugins).toContain('@react-native-firebase/crashlytics');
  });

  it('tells the app that both services are configured', () => {
    expect(config.extra.configuredServices).toEqual({ firebase: true, googleMaps: true });
  });
});

it('refuses a production build whose API URL is not HTTPS', () => {
  const settings = { EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_API_URL: 'http://localhost' };

  expect(() => readConfig('public', settings)).toThrow('needs an https:// URL');
});
