import { describe, expect, it } from 'vitest';
import { createDraftEstimate, createStartedJob, get, post } from '../../../test/factories.ts';
import { scratchMark } from '../../../test/inspections.ts';
import { uploadPhoto, uploadStepPhoto } from '../../../test/photos.ts';
import { listShopFiles } from '../../../test/populatedShop.ts';
import { clock, dependencies } from '../../../test/testServer.ts';
import { MILLISECONDS_PER_DAY } from '../../domain/dates.ts';
import { deleteUnusedPhotos } from './unusedPhotos.ts';

/** Runs the task now and after `dayCount` days. A request halfway keeps the session alive. */
async function runTaskOverDays(api, dayCount: number) {
  await deleteUnusedPhotos(dependencies);
  clock.advance((dayCount / 2) * MILLISECONDS_PER_DAY);
  await get(api, '/me');
  clock.advance((dayCount / 2) * MILLISECONDS_PER_DAY);
  await deleteUnusedPhotos(dependencies);
}

function setStepPhoto(api, sop, photoKey: string | null) {
  const steps = [{ text: 'Rinse', photoKey }];
  return api.patch(`/sops/${sop.id}`).send({ steps }).expect(200);
}

async function createSopWithPhoto() {
  const fixture = await createDraftEstimate();
  const { storageKey } = (await uploadStepPhoto(fixture.api).expect(201)).body;
  await setStepPhoto(fixture.api, fixture.sop, storageKey);
  return { ...fixture, storageKey };
}

async function createJobWithPhoto(kind: string) {
  const fixture = await createStartedJob();
  const upload = await uploadPhoto(fixture.api, { jobId: fixture.job.id, kind }).expect(201);
  return { ...fixture, storageKey: upload.body.storageKey };
}

describe('a step photo', () => {
  it('is deleted more than 60 days after its step lost it', async () => {
    const { api, shop, sop } = await createSopWithPhoto();
    await setStepPhoto(api, sop, null);

    await runTaskOverDays(api, 61);

    expect(listShopFiles(shop.id)).toEqual([]);
  });

  it('stays for 60 days after its step lost it, however old it is', async () => {
    const { api, shop, sop } = await createSopWithPhoto();
    await runTaskOverDays(api, 61);
    await setStepPhoto(api, sop, null);

    await runTaskOverDays(api, 60);

    expect(listShopFiles(shop.id)).toHaveLength(2);
  });

  it('stays when a late write uses it again', async () => {
    const { api, shop, sop, storageKey } = await createSopWithPhoto();
    await setStepPhoto(api, sop, null);
    await runTaskOverDays(api, 59);
    await setStepPhoto(api, sop, storageKey);

    await runTaskOverDays(api, 61);

    expect(listShopFiles(shop.id)).toHaveLength(2);
  });

  it("stays while a job's copy of the step has it", async () => {
    const { api, shop, sop, service, client, vehicle } = await createSopWithPhoto();
    await post(api, '/jobs', {
      clientId: client.id,
      vehicleId: vehicle.id,
      lines: [{ serviceItemId: service.id }],
      scheduledAt: '2030-06-04T14:00:00Z',
    });
    await setStepPhoto(api, sop, null);

    await runTaskOverDays(api, 61);

    expect(listShopFiles(shop.id)).toHaveLength(2);
  });
});

describe('a photo of a job', () => {
  it('leaves phones when it shows damage and no mark has it', async () => {
    const { api, job } = await createJobWithPhoto('damage');
    const { cursor } = await get(api, '/sync');

    await runTaskOverDays(api, 61);

    const { changes } = await get(api, `/sync?cursor=${cursor}`);
    expect(changes.jobs).toMatchObject([{ id: job.id, photos: [] }]);
  });

  it('stays while a mark has it', async () => {
    const { api, shop, job, storageKey } = await createJobWithPhoto('damage');
    const marks = [{ ...scratchMark, photoKeys: [storageKey] }];
    await api.put(`/jobs/${job.id}/inspection`).send({ marks }).expect(200);

    await runTaskOverDays(api, 61);

    expect(listShopFiles(shop.id)).toHaveLength(2);
  });

  it('stays without a mark when it is a before photo', async () => {
    const { api, shop } = await createJobWithPhoto('before');

    await runTaskOverDays(api, 61);

    expect(listShopFiles(shop.id)).toHaveLength(2);
  });
});
