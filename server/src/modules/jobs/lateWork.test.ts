import { expect, it } from 'vitest';
import {
  createMember,
  createScheduledJob,
  createStartedJob,
  get,
  post,
} from '../../../test/factories.ts';
import { uploadPhoto } from '../../../test/photos.ts';
import { clock } from '../../../test/testServer.ts';

async function createErasedJob() {
  const { api, job, client } = await createStartedJob();
  await post(api, `/jobs/${job.id}/complete`);
  await post(api, `/clients/${client.id}/erase`);
  return { api, job };
}

it('flags a recount when usage is corrected after a later count', async () => {
  const { api, job, product } = await createStartedJob();
  await post(api, `/jobs/${job.id}/complete`);
  clock.advance(60_000);
  await post(api, '/stock-movements', {
    productId: product.id,
    reason: 'adjust',
    countedQty: '236',
  });
  clock.advance(60_000);

  await api.put(`/jobs/${job.id}/usage/${product.id}`).send({ concentrateUsed: '20' });

  expect((await get(api, `/products/${product.id}`)).needsRecount).toBe(true);
});

it("gives a former assignee only the job's status for a retried start", async () => {
  const { api, job, shop } = await createScheduledJob();
  const detailer = await createMember(shop.id, 'detailer');
  const startJob = () => detailer.api.post(`/jobs/${job.id}/start`).set('Idempotency-Key', 'start');
  await api.patch(`/jobs/${job.id}`).send({ assigneeId: detailer.user.id });
  await startJob();
  await api.patch(`/jobs/${job.id}`).send({ assigneeId: null });

  expect((await startJob()).body).toEqual({ id: job.id, status: 'in_progress' });
});

it("refuses a comment on an erased client's job", async () => {
  const { api, job } = await createErasedJob();

  const response = await api.post(`/jobs/${job.id}/comments`).send({ text: 'Gate code 1234' });

  expect(response.body.code).toBe('client_erased');
});

it("refuses a photo on an erased client's job", async () => {
  const { api, job } = await createErasedJob();

  expect((await uploadPhoto(api, { jobId: job.id })).body.code).toBe('client_erased');
});
