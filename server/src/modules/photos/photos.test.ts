import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import {
  createMember,
  createScheduledJob,
  createShop,
  get,
  post,
} from '../../../test/factories.ts';
import { signedInspection } from '../../../test/inspections.ts';
import { assignNewDetailer } from '../../../test/jobFactories.ts';
import { createImage, uploadPhoto, uploadStepPhoto } from '../../../test/photos.ts';
import { dependencies } from '../../../test/testServer.ts';
import { getShopMediaDirectory } from '../../media/mediaPaths.ts';

async function createJobWithPhoto() {
  const fixture = await createScheduledJob();
  const { body } = await uploadPhoto(fixture.api, { jobId: fixture.job.id }).expect(201);
  return { ...fixture, storageKey: body.storageKey };
}

describe('POST /photos', () => {
  it('lists the photo on its job under the id that the client chose', async () => {
    const { api, job } = await createScheduledJob();
    const id = randomUUID();

    await uploadPhoto(api, { id, jobId: job.id, kind: 'after' }).set(
      'X-Edited-At',
      '2030-06-03T09:00:00Z',
    );

    expect((await get(api, `/jobs/${job.id}`)).photos).toMatchObject([
      { id, storageKey: id, kind: 'after', takenAt: '2030-06-03T09:00:00.000Z' },
    ]);
  });

  it('sends the job to other phones again', async () => {
    const { api, job } = await createScheduledJob();
    const { cursor } = await get(api, '/sync');

    const { body } = await uploadPhoto(api, { jobId: job.id });

    const response = await api.get('/sync').query({ cursor });
    expect(response.text).toContain(body.storageKey);
  });

  it('stores one photo for simultaneous retries with one id', async () => {
    const { api, job } = await createScheduledJob();
    const fields = { id: randomUUID(), jobId: job.id };

    await Promise.all(Array.from({ length: 5 }, () => uploadPhoto(api, fields).expect(201)));

    expect((await get(api, `/jobs/${job.id}`)).photos).toHaveLength(1);
  });

  it('answers a repeated Idempotency-Key with the first storage key', async () => {
    const { api, job } = await createScheduledJob();
    const first = await uploadPhoto(api, { jobId: job.id }).set('Idempotency-Key', 'upload-1');

    const retry = await uploadPhoto(api, { jobId: job.id }).set('Idempotency-Key', 'upload-1');

    expect(retry.body).toEqual({ storageKey: first.body.storageKey });
  });

  it('keeps the stored image when another image claims its id', async () => {
    const { api, job, storageKey } = await createJobWithPhoto();
    const storedImage = await get(api, `/photos/${storageKey}`);
    const otherImage = await createImage({ background: 'blue' }).jpeg().toBuffer();

    const { body } = await uploadPhoto(api, { id: storageKey, jobId: job.id }, otherImage);

    expect(body.code).toBe('id_taken');
    expect(await get(api, `/photos/${storageKey}`)).toEqual(storedImage);
  });

  it('accepts a late photo from a former assignee of a cancelled job', async () => {
    const { api, job, detailer } = await assignNewDetailer(await createJobWithPhoto());
    await api.patch(`/jobs/${job.id}`).send({ assigneeId: null }).expect(200);
    await post(api, `/jobs/${job.id}/cancel`);

    await uploadPhoto(detailer.api, { jobId: job.id }).expect(201);
  });

  it('refuses a detailer who was never assigned to the job', async () => {
    const { shop, job } = await createScheduledJob();
    const detailer = await createMember(shop.id, 'detailer');

    await uploadPhoto(detailer.api, { jobId: job.id }).expect(404);
  });
});

describe('GET /photos/:key', () => {
  it('serves a JPEG to the assigned detailer', async () => {
    const { detailer, storageKey } = await assignNewDetailer(await createJobWithPhoto());

    await detailer.api.get(`/photos/${storageKey}`).expect('Content-Type', 'image/jpeg');
  });

  it('gives 404 to a detailer who is not assigned', async () => {
    const { shop, storageKey } = await createJobWithPhoto();
    const detailer = await createMember(shop.id, 'detailer');

    await detailer.api.get(`/photos/${storageKey}`).expect(404);
  });

  it('gives 404 to another shop', async () => {
    const { storageKey } = await createJobWithPhoto();
    const otherOwner = await createShop();

    await otherOwner.api.get(`/photos/${storageKey}`).expect(404);
  });
});

describe('DELETE /photos/:key', () => {
  it('removes the photo from its job and its files from the disk', async () => {
    const { api, shop, job, storageKey } = await createJobWithPhoto();

    await api.delete(`/photos/${storageKey}`).expect(204);

    expect((await get(api, `/jobs/${job.id}`)).photos).toEqual([]);
    expect(await readdir(getShopMediaDirectory(dependencies.config, shop.id))).toEqual([]);
  });

  it('refuses the assigned detailer', async () => {
    const { detailer, storageKey } = await assignNewDetailer(await createJobWithPhoto());

    await detailer.api.delete(`/photos/${storageKey}`).expect(403);
  });

  it('refuses a damage photo once the inspection is signed', async () => {
    const { api, job } = await createScheduledJob();
    const { storageKey } = (await uploadPhoto(api, { jobId: job.id, kind: 'damage' })).body;
    await post(api, `/jobs/${job.id}/inspection/sign`, signedInspection);

    const { body } = await api.delete(`/photos/${storageKey}`);

    expect(body.code).toBe('inspection_signed');
  });

  it('refuses a step photo, which a job checklist may show', async () => {
    const { api } = await createShop();
    const { storageKey } = (await uploadStepPhoto(api)).body;

    const { body } = await api.delete(`/photos/${storageKey}`);

    expect(body.code).toBe('photo_in_use');
  });
});

describe('POST /sop-photos', () => {
  it('stores a photo that every detailer can read', async () => {
    const { api, shop } = await createShop();
    const detailer = await createMember(shop.id, 'detailer');
    const id = randomUUID();

    await uploadStepPhoto(api, { id }).expect(201);

    await detailer.api.get(`/photos/${id}`).expect(200);
  });

  it('refuses a detailer', async () => {
    const { shop } = await createShop();
    const detailer = await createMember(shop.id, 'detailer');

    await uploadStepPhoto(detailer.api).expect(403);
  });
});
