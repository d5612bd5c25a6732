import { useEffect } from 'react';
import { showToast } from '@/components/common/showToast';
import type { Device } from '@/device/adapters';
import { useDevice } from '@/device/DeviceContext';
import { useRuntime } from '@/hooks/useRuntime';
import { i18n } from '@/i18n/i18n';
import type { Runtime } from '@/session/runtime';
import { LAST_SYNCED_AT } from '@/sync/syncStore';
import { deleteUnneededPhotos, prefetchPhotos } from './photoCache';
import { recoverJobPhotos } from './photoCapture';
import { getNeededStorageKeys, listOfflinePhotos } from './photos.model';
import { reportCapture } from './reportCapture';

async function restorePhotoFiles(device: Device, { sync, values }: Runtime): Promise<void> {
  const fileKeys = await device.photoFiles.listStorageKeys();
  const { replica, mutations } = sync.store.getState();
  const neededKeys = getNeededStorageKeys(replica, mutations);
  const recovery = recoverJobPhotos({ device, sync, values });
  const recoveredKeys = await reportCapture(recovery, device.crashReports);
  if (recoveredKeys.length > 0) showToast(i18n.t('photos:recovered'));
  await deleteUnneededPhotos(device.photoFiles, fileKeys, neededKeys);
}

/**
 * Mounted once for an open shop. After each sync it downloads the photos that must show offline.
 * On mount it recovers an interrupted pick and deletes unneeded files: only then is it certain that
 * no open editor holds a photo that is not queued yet.
 */
export function usePhotoPrefetch(): void {
  const device = useDevice();
  const runtime = useRuntime();

  useEffect(() => {
    void restorePhotoFiles(device, runtime);
  }, [device, runtime]);

  // A subscription instead of state, so that a pull with no changes renders nothing.
  useEffect(() => {
    const { api, sync, values } = runtime;
    let controller = new AbortController();
    function restartPrefetch(): void {
      controller.abort();
      controller = new AbortController();
      const { download, replica } = sync.store.getState();
      if (download) return;
      const variants = listOfflinePhotos(replica);
      void prefetchPhotos({ api, photoFiles: device.photoFiles }, variants, controller.signal);
    }
    restartPrefetch();
    const unsubscribe = values.store.subscribe((current, previous) => {
      if (current[LAST_SYNCED_AT.key] !== previous[LAST_SYNCED_AT.key]) restartPrefetch();
    });
    return () => {
      unsubscribe();
      controller.abort();
    };
  }, [device, runtime]);
}
