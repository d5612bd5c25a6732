import type { ApiClient } from '@/backend/client';
import { createRequest } from '@/backend/request';
import type { PhotoFilesAdapter } from '@/device/adapters';

export type PhotoSize = 'original' | 'thumbnail';

export interface PhotoVariant {
  storageKey: string;
  size: PhotoSize;
}

export interface PhotoCacheDependencies {
  api: Pick<ApiClient, 'getDownload'>;
  photoFiles: PhotoFilesAdapter;
}

const THUMBNAIL_SUFFIX = '.thumbnail';

/** Several views can ask for one photo at once. They share its download. */
const downloadsByFileKey = new Map<string, Promise<boolean>>();

function getFileKey({ storageKey, size }: PhotoVariant): string {
  return size === 'original' ? storageKey : storageKey + THUMBNAIL_SUFFIX;
}

/** Resolves to false when there is no connection, or the photo has not been uploaded yet. */
function downloadPhoto(
  { api, photoFiles }: PhotoCacheDependencies,
  variant: PhotoVariant,
): Promise<boolean> {
  const fileKey = getFileKey(variant);
  const runningDownload = downloadsByFileKey.get(fileKey);
  if (runningDownload) return runningDownload;

  const { url, headers } = api.getDownload(
    createRequest('get', '/photos/{key}', {
      params: { key: variant.storageKey },
      query: { size: variant.size },
    }),
  );
  const download = photoFiles
    .downloadPhoto(fileKey, url, headers)
    .then(
      () => true,
      () => false,
    )
    .finally(() => downloadsByFileKey.delete(fileKey));
  downloadsByFileKey.set(fileKey, download);
  return download;
}

/** Returns the photo's local URI, after downloading it if needed, or null if it is unavailable. */
export async function loadPhotoUri(
  dependencies: PhotoCacheDependencies,
  variant: PhotoVariant,
): Promise<string | null> {
  const { photoFiles } = dependencies;
  const fileKey = getFileKey(variant);
  const localUri =
    (await photoFiles.getPhotoUri(fileKey)) ?? (await photoFiles.getPhotoUri(variant.storageKey));
  if (localUri) return localUri;
  return (await downloadPhoto(dependencies, variant)) ? photoFiles.getPhotoUri(fileKey) : null;
}

/** Downloads, one at a time, those of `variants` that are not on the phone. */
export async function prefetchPhotos(
  dependencies: PhotoCacheDependencies,
  variants: readonly PhotoVariant[],
  signal: AbortSignal,
): Promise<void> {
  const fileKeys = new Set(await dependencies.photoFiles.listStorageKeys());
  for (const variant of variants) {
    if (signal.aborted) return;
    if (fileKeys.has(variant.storageKey) || fileKeys.has(getFileKey(variant))) continue;
    await downloadPhoto(dependencies, variant);
  }
}

/** Deletes those of `fileKeys` that hold a photo outside `neededStorageKeys`. */
export async function deleteUnneededPhotos(
  photoFiles: PhotoFilesAdapter,
  fileKeys: readonly string[],
  neededStorageKeys: ReadonlySet<string>,
): Promise<void> {
  for (const fileKey of fileKeys) {
    const storageKey = fileKey.replace(THUMBNAIL_SUFFIX, '');
    if (!neededStorageKeys.has(storageKey)) await photoFiles.deletePhoto(fileKey);
  }
}
