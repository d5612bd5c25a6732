import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '@/device/DeviceContext';
import { useRuntime } from '@/hooks/useRuntime';
import { capturePhotos, type JobPhotoTarget, type PhotoSource } from './photoCapture';
import { reportCapture } from './reportCapture';

export interface PhotoCapture {
  /** While true, hide the camera button and show `CameraDeniedBanner`. */
  isCameraDenied: boolean;
  /**
   * Resolves to the storage keys of the new photos: none if the user cancelled. Photos with a
   * `target` are queued for that job. A null `target` gives one photo that is only on the phone.
   */
  addPhotos(source: PhotoSource, target: JobPhotoTarget | null): Promise<string[]>;
}

export function usePhotoCapture(): PhotoCapture {
  const device = useDevice();
  const { sync, values } = useRuntime();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const refreshPermission = useCallback(async () => {
    const status = await device.photoPicker.getCameraPermission();
    setIsCameraDenied(status === 'denied' || status === 'blocked');
  }, [device]);

  // The user grants the permission in Settings, while the app is in the background.
  useEffect(
    () =>
      device.lifecycle.subscribeToForeground((isForeground) => {
        if (isForeground) void refreshPermission();
      }),
    [device, refreshPermission],
  );

  async function addPhotos(source: PhotoSource, target: JobPhotoTarget | null): Promise<string[]> {
    const capture = capturePhotos({ device, sync, values }, source, target);
    const storageKeys = await reportCapture(capture, device.crashReports);
    await refreshPermission();
    return storageKeys;
  }

  return { isCameraDenied, addPhotos };
}
