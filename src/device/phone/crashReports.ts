import type * as Crashlytics from '@react-native-firebase/crashlytics';
import type { CrashReportsAdapter } from '../adapters';
import { isServiceConfigured } from './buildSettings';

/** Keeps the error's type and stack frames. Its message and properties can hold user content. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`A value of type ${typeof error} was thrown.`);
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  const redactedError = new Error(error.name);
  redactedError.stack = [error.name, ...frames].join('\n');
  return redactedError;
}

export function createCrashReportsAdapter(): CrashReportsAdapter {
  if (!isServiceConfigured('firebase')) return { setUserId() {}, recordCrash: console.error };

  // An import would throw in a build without Firebase, which has no native module to bind to.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const library: typeof Crashlytics = require('@react-native-firebase/crashlytics');

  // This call installs a global error handler, which would report messages unredacted.
  const crashlytics = library.getCrashlytics();
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const reportError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => reportError(redactError(error), isFatal));
  }

  return {
    setUserId(userId) {
      library.setUserId(crashlytics, userId ?? '').catch(console.warn);
    },
    recordCrash(error) {
      library.recordError(crashlytics, redactError(error));
    },
  };
}
