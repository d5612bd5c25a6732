import sharp from 'sharp';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { createScheduledJob, get } from '../../../test/factories.ts';
import { createImage, JPEG, uploadPhoto } from '../../../test/photos.ts';
import type { Api } from '../../../test/testServer.ts';

let api: Api;
let jobId: string;

beforeAll(async () => {
  const fixture = await createScheduledJob();
  api = fixture.api;
  jobId = fixture.job.id;
});

async function uploadAndDownload(image: Buffer<ArrayBuffer>, query = '') {
  const { body } = await uploadPhoto(api, { jobId }, image).expect(201);
  return sharp(await get(api, `/photos/${body.storageKey}${query}`));
}

/** The sensor's left half is black. Orientation 6 means that this half is the top. */
async function createRotatedPhoneJpeg() {
  const leftHalf = await createImage({ width: 40, background: 'black' }).png().toBuffer();
  return createImage({ background: 'white' })
    .composite([{ input: leftHalf, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 16/1 2/1' } })
    .jpeg()
    .toBuffer();
}

describe('a stored photo', () => {
  it('is turned upright by its EXIF orientation', async () => {
    const image = await uploadAndDownload(await createRotatedPhoneJpeg());

    const { data, info } = await image.threshold().raw().toBuffer({ resolveWithObject: true });
    const topRightIndex = (info.width - 1) * info.channels;
    expect(info).toMatchObject({ width: 60, height: 80 });
    expect([data[0], data[topRightIndex], data.at(-1)]).toEqual([0, 0, 255]);
  });

  it('has no location or other metadata', async () => {
    const image = await uploadAndDownload(await createRotatedPhoneJpeg());

    const { exif, xmp, iptc } = await image.metadata();
    expect([exif, xmp, iptc]).toEqual([undefined, undefined, undefined]);
  });

  it.each([
    ['', { width: 2048, height: 1024 }],
    ['?size=thumbnail', { width: 640, height: 320 }],
  ])('is scaled down for the query "%s"', async (query, expectedSize) => {
    const upload = await createImage({ width: 3000, height: 1500 }).jpeg().toBuffer();

    const image = await uploadAndDownload(upload, query);

    expect(await image.metadata()).toMatchObject(expectedSize);
  });

  it.each(['png', 'webp'] as const)('is a JPEG when the upload was %s', async (format) => {
    const image = await uploadAndDownload(await createImage().toFormat(format).toBuffer());

    expect((await image.metadata()).format).toBe('jpeg');
  });
});

describe('a refused upload', () => {
  it.each([
    ['text', Buffer.from('not an image')],
    ['an empty file', Buffer.alloc(0)],
    ['a truncated JPEG', JPEG.subarray(0, -20)],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
  ])('gives photo_invalid for %s', async (_description, file) => {
    const { status, body } = await uploadPhoto(api, { jobId }, file);

    expect([status, body.code]).toEqual([422, 'photo_invalid']);
  });

  it('gives photo_too_large for one byte over 15 MB', async () => {
    const { status, body } = await uploadPhoto(api, { jobId }, Buffer.alloc(15 * 1024 ** 2 + 1));

    expect([status, body.code]).toEqual([413, 'photo_too_large']);
  });

  it('is not given for exactly 15 MB', async () => {
    await uploadPhoto(api, { jobId }, Buffer.concat([JPEG], 15 * 1024 ** 2)).expect(201);
  });

  it('gives photo_too_many_pixels for one row over 50 megapixels', async () => {
    const image = await createImage({ width: 10_000, height: 5001 })
      .jpeg({ optimiseCoding: false })
      .toBuffer();

    const { status, body } = await uploadPhoto(api, { jobId }, image);

    expect([status, body.code]).toEqual([413, 'photo_too_many_pixels']);
  });

  it('gives photo_too_many_pixels for a progressive JPEG over 5 megapixels', async () => {
    const image = await createImage({ width: 2500, height: 2001 })
      .jpeg({ progressive: true })
      .toBuffer();

    const { body } = await uploadPhoto(api, { jobId }, image);

    expect(body.code).toBe('photo_too_many_pixels');
  });

  it('names the photo field when no file is attached', async () => {
    const { body } = await api.post('/photos').field({ jobId, kind: 'before', photo: 'text' });

    expect(body.errors).toEqual([{ field: 'photo', message: 'Must be a file' }]);
  });

  it('names the kind field when a job photo claims to be a step photo', async () => {
    const { body } = await uploadPhoto(api, { jobId, kind: 'step' });

    expect(body.errors).toMatchObject([{ field: 'kind' }]);
  });

  it('gives malformed_body for a multipart body without a boundary', async () => {
    const { status, body } = await api.post('/photos').type('multipart/form-data').send('photo');

    expect([status, body.code]).toEqual([400, 'malformed_body']);
  });
});

it('answers 500, which phones retry, when decoding a photo runs out of memory', async () => {
  const error = new Error('vips_tracked: out of memory -- size == 9MB');
  vi.spyOn(sharp.prototype, 'toBuffer').mockRejectedValueOnce(error);

  expect((await uploadPhoto(api, { jobId })).status).toBe(500);
});
