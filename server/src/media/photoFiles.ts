import { mkdir, rm, writeFile } from 'node:fs/promises';
import type { Config } from '../config.ts';
import { getPhotoPaths, getShopMediaDirectory } from './mediaPaths.ts';
import type { PhotoImages } from './normalizePhoto.ts';

/** Resolves once both files are on disk, since the phone may then drop its own copy. */
export async function writePhotoFiles(
  config: Config,
  shopId: string,
  storageKey: string,
  images: PhotoImages,
): Promise<void> {
  const paths = getPhotoPaths(config, shopId, storageKey);
  await mkdir(getShopMediaDirectory(config, shopId), { recursive: true });
  await Promise.all([
    writeFile(paths.original, images.original, { flush: true }),
    writeFile(paths.thumbnail, images.thumbnail, { flush: true }),
  ]);
}

/** Deletes the image and thumbnail of each of `storageKeys`. A missing file is not an error. */
export async function deletePhotoFiles(
  config: Config,
  shopId: string,
  storageKeys: readonly string[],
): Promise<void> {
  const paths = storageKeys.flatMap((key) => Object.values(getPhotoPaths(config, shopId, key)));
  await Promise.all(paths.map((filePath) => rm(filePath, { force: true })));
}
