import type { PhotoFilesAdapter } from '@/device/adapters';
import { calculatePhotoSize, photoJpegQuality } from '@/device/photoSize';
import { downloadBlob } from './fileTransfer';

const cacheName = 'photos';
const objectUrlByStorageKey = new Map<string, string>();

function getCachePath(storageKey: string): string {
  return `/${encodeURIComponent(storageKey)}`;
}

async function writePhoto(storageKey: string, photo: Blob): Promise<void> {
  const cache = await caches.open(cacheName);
  await cache.put(getCachePath(storageKey), new Response(photo));
  objectUrlByStorageKey.delete(storageKey);
}

async function readPhoto(storageKey: string): Promise<Blob | undefined> {
  const response = await caches.match(getCachePath(storageKey), { cacheName });
  return response?.blob();
}

async function convertToJpeg(source: Blob): Promise<Blob> {
  const bitmap = await createImageBitmap(source);
  const { width, height } = calculatePhotoSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: photoJpegQuality });
}

/** Keeps photos in Cache Storage, which survives a reload. */
export const photoFiles: PhotoFilesAdapter = {
  async savePhoto(storageKey, sourceUri) {
    await writePhoto(storageKey, await convertToJpeg(await downloadBlob(sourceUri, {})));
  },

  async downloadPhoto(storageKey, url, headers) {
    await writePhoto(storageKey, await downloadBlob(url, headers));
  },

  async getPhotoUri(storageKey) {
    const photo = await readPhoto(storageKey);
    if (!photo) return null;
    const objectUrl = objectUrlByStorageKey.get(storageKey) ?? URL.createObjectURL(photo);
    objectUrlByStorageKey.set(storageKey, objectUrl);
    return objectUrl;
  },

  async appendPhotoToForm(form, fieldName, storageKey) {
    const photo = await readPhoto(storageKey);
    if (!photo) throw new Error(`No photo has the key ${storageKey}.`);
    form.append(fieldName, photo, 'photo.jpg');
  },

  async listStorageKeys() {
    const cache = await caches.open(cacheName);
    const requests = await cache.keys();
    return requests.map((request) => decodeURIComponent(new URL(request.url).pathname.slice(1)));
  },

  async deletePhoto(storageKey) {
    const cache = await caches.open(cacheName);
    await cache.delete(getCachePath(storageKey));
  },
};
