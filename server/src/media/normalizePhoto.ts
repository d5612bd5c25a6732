import { Mutex } from 'async-mutex';
import sharp, { type Metadata } from 'sharp';
import { LIMITS } from '../domain/limits.ts';
import { Problem } from '../http/problem.ts';

export interface PhotoImages {
  original: Buffer;
  thumbnail: Buffer;
}

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
/** A progressive or interlaced image is decoded whole, and glibc keeps that memory per thread. */
const MAX_PROGRESSIVE_PIXELS = 5_000_000;
const MAX_DIMENSION = 2048;
const THUMBNAIL_DIMENSION = 640;

// Each image is read once, and one at a time, so memory does not grow with parallel uploads.
sharp.cache(false);
const decodeMutex = new Mutex();

/** libvips reports these causes only in its message. */
const RESOURCE_ERROR_PATTERN = /memory|bad_alloc|allocat|thread|too many open files/i;

function refuseInvalidImage(error?: unknown): never {
  // A lack of resources must stay a 500, which the phone retries. It drops a refused photo.
  if (error instanceof Error && RESOURCE_ERROR_PATTERN.test(error.message)) throw error;
  throw new Problem(422, 'photo_invalid', 'photo is not a complete JPEG, PNG or WebP image.');
}

function assertAcceptable({ format, width, height, isProgressive }: Metadata): void {
  if (!ACCEPTED_FORMATS.includes(format)) refuseInvalidImage();
  const maxPixels = isProgressive ? MAX_PROGRESSIVE_PIXELS : LIMITS.photoPixels;
  if (width * height > maxPixels) {
    const detail = `photo has ${width}x${height} pixels; the limit is ${maxPixels}.`;
    throw new Problem(413, 'photo_too_many_pixels', detail);
  }
}

function encodeJpeg(input: string | Buffer, maxDimension: number): Promise<Buffer> {
  // failOn's default, `warning`, refuses the slightly nonstandard JPEGs of some phone cameras.
  // optimiseCoding would hold the whole output in memory.
  return sharp(input, { failOn: 'error', autoOrient: true })
    .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ optimiseCoding: false })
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
