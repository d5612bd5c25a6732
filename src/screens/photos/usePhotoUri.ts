import { useEffect, useState } from 'react';
import { useDevice } from '@/device/DeviceContext';
import { useRuntime } from '@/hooks/useRuntime';
import { useStoredValue } from '@/hooks/useStoredValue';
import { LAST_SYNCED_AT } from '@/sync/syncStore';
import { loadPhotoUri, type PhotoSize } from './photoCache';

/** Returns undefined while loading, and null while unavailable. It retries after each sync. */
export function usePhotoUri(storageKey: string, size: PhotoSize): string | null | undefined {
  const { api } = useRuntime();
  const { photoFiles } = useDevice();
  const [lastSyncedAt] = useStoredValue(LAST_SYNCED_AT);
  const [result, setResult] = useState<{ storageKey: string; uri: string | null }>();
  const uri = result?.storageKey === storageKey ? result.uri : undefined;
  const hasUri = Boolean(uri);

  useEffect(() => {
    if (hasUri) return undefined;
    let isCurrent = true;
    void loadPhotoUri({ api, photoFiles }, { storageKey, size }).then((loadedUri) => {
      if (isCurrent) setResult({ storageKey, uri: loadedUri });
    });
    return () => {
      isCurrent = false;
    };
  }, [api, photoFiles, storageKey, size, hasUri, lastSyncedAt]);

  return uri;
}
