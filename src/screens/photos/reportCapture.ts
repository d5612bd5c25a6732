import { showToast } from '@/components/common/showToast';
import type { CrashReportsAdapter } from '@/device/adapters';
import { i18n } from '@/i18n/i18n';
import type { CaptureResult } from './photoCapture';

/** Tells the user if any part of `capture` fails, and resolves to the keys of the saved photos. */
export async function reportCapture(
  capture: Promise<CaptureResult>,
  crashReports: CrashReportsAdapter,
): Promise<string[]> {
  const { storageKeys, errors } = await capture.catch((error: unknown): CaptureResult => ({
    storageKeys: [],
    errors: [error],
  }));
  if (errors.length > 0) showToast(i18n.t('photos:captureFailed'), 'error');
  if (errors[0] instanceof Error) crashReports.recordCrash(errors[0]);
  return storageKeys;
}
