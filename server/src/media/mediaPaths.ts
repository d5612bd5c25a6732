import path from 'node:path';
import type { Config } from '../config.ts';

/** Returns the directory that holds all of one shop's files, and nothing else. */
export function getShopMediaDirectory(config: Config, shopId: string): string {
  return path.resolve(config.MEDIA_DIRECTORY, shopId);
}

export function getPhotoPaths(
  config: Config,
  shopId: string,
  storageKey: string,
): { original: string; thumbnail: string } {
  const directory = getShopMediaDirectory(config, shopId);
  return {
    original: path.join(directory, `${storageKey}.jpg`),
    thumbnail: path.join(directory, `${storageKey}.thumbnail.jpg`),
  };
}
