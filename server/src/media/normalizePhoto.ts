import { Mutex } from 'async-mutex';
import sharp, { type Metadata } from 'sharp';
import { LIMITS } from '../domain/limits.ts';
import { Problem } from '../http/problem.ts';

export interface PhotoImages {
  original: Buffer;
  thumbnail: Buffer;
}

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_DIMENSION = 2048;
const THUMBNAIL_DIMENSION = 640;

// Each image is read once, and one at a time, so memory does not grow with parallel uploads.
sharp.cache(false);
const decodeMutex = new Mutex();

function refuseInvalidImage(): never {
  throw new Problem(422, 'photo_invalid', 'photo is not a complete JPEG, PNG or WebP image.');
}

function assertAcceptable({ format, width, height }: Metadata): void {
  if (!ACCEPTED_FORMATS.includes(format)) refuseInvalidImage();
  if (width * height > LIMITS.photoPixels) {
    const detail = `photo has ${width}x${height} pixels; the limit is ${LIMITS.photoPixels}.`;
    throw new Problem(413, 'photo_too_many_pixels', detail);
  }
}

function encodeJpeg(input: string | Buffer, maxDimension: number): Promise<Buffer> {
  // The default, `warning`, refuses the slightly nonstandard JPEGs of some phone cameras.
  return sharp(input, { failOn: 'error', autoOrient: true })
    .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

/** Returns the image at `filePath` as upright JPEGs without metadata, or throws a problem. */
export async function normalizePhoto(filePath: string): Promise<PhotoImages> {
  const header = sharp(filePath, { limitInputPixels: false });
  assertAcceptable(await header.metadata().catch(refuseInvalidImage));
  return decodeMutex.runExclusive(async () => {
    const original = await encodeJpeg(filePath, MAX_DIMENSION).catch(refuseInvalidImage);
    return { original, thumbnail: await encodeJpeg(original, THUMBNAIL_DIMENSION) };
  });
}
