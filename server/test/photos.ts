import sharp from 'sharp';
import type { Api } from './testServer.ts';

export function createImage({ width = 80, height = 60, background = 'red' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export const JPEG = await createImage().jpeg().toBuffer();

export function uploadPhoto(api: Api, fields: Record<string, string>, image = JPEG) {
  return api
    .post('/photos')
    .field({ kind: 'before', ...fields })
    .attach('photo', image, 'photo.jpg');
}

export function uploadStepPhoto(api: Api, fields: Record<string, string> = {}) {
  return api.post('/sop-photos').field(fields).attach('photo', JPEG, 'photo.jpg');
}
