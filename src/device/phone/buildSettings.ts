import Constants from 'expo-constants';

/** The optional services that app.config.ts records in `extra`. */
type OptionalService = 'firebase' | 'googleMaps';

export function isServiceConfigured(service: OptionalService): boolean {
  return Constants.expoConfig?.extra?.configuredServices?.[service] === true;
}

export function getAppVersion(): string {
  const version = Constants.expoConfig?.version;
  if (!version) throw new Error('The app manifest has no version.');
  return version;
}
