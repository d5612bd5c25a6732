import { expect, it } from 'vitest';
import { createClientWithVehicle, createScheduledJob, get, post } from '../../../test/factories.ts';
import {
  createPopulatedShop,
  findTablesContaining,
  listShopFiles,
} from '../../../test/populatedShop.ts';
import { clock } from '../../../test/testServer.ts';

it("leaves the client's personal data in no table", async () => {
  const { api, client } = await createPopulatedShop('marisol');

  await post(api, `/clients/${client.id}/erase`);

  expect(await findTablesContaining('marisol')).toEqual([]);
});

it("deletes the files of the client's photos and keeps the SOP's", async () => {
  const { api, shop, client, stepPhoto } = await createPopulatedShop();

  await post(api, `/clients/${client.id}/erase`);

  const { storageKey } = stepPhoto;
  expect(listShopFiles(shop.id)).toEqual([`${storageKey}.jpg`, `${storageKey}.thumbnail.jpg`]);
});

it("keeps the job's prices and payments", async () => {
  const { api, client, job } = await createPopulatedShop();

  await post(api, `/clients/${client.id}/erase`);

  expect(await get(api, `/jobs/${job.id}`)).toMatchObject({
    lines: [{ unitPrice: '150' }],
    payments: [{ amount: '50' }],
    invoices: [{ number: 1, billTo: { name: 'Erased client' } }],
  });
});

it("syncs the erased job to the detailer's phone", async () => {
  const { api, client, detailer } = await createPopulatedShop();
  const { cursor } = await get(detailer.api, '/sync');

  await post(api, `/clients/${client.id}/erase`);

  expect((await get(detailer.api, `/sync?cursor=${cursor}`)).changes.jobs).toMatchObject([
    { client: { name: 'Erased client' }, address: null, photos: [], comments: [] },
  ]);
});

it('ignores an edit that a phone queued before the erasure', async () => {
  const { api, client } = await createPopulatedShop();
  clock.set('2030-06-03T17:00:00Z');
  await post(api, `/clients/${client.id}/erase`);

  const response = await api
    .patch(`/clients/${client.id}`)
    .set('X-Edited-At', '2030-06-03T16:00:00Z')
    .send({ phone: '555 0100' });

  expect(response.body.phone).toBe(null);
});

it('keeps a payment that arrives after the erasure, without its reference', async () => {
  const { api, client, job } = await createPopulatedShop();
  await post(api, `/clients/${client.id}/erase`);

  const payment = await post(api, `/jobs/${job.id}/payments`, {
    amount: '25',
    method: 'transfer',
    reference: 'From Marisol Vega',
  });

  expect(payment).toMatchObject({ amount: '25', reference: null });
});

it('leaves other clients alone', async () => {
  const { api, client } = await createPopulatedShop();
  const other = await createClientWithVehicle(api);

  await post(api, `/clients/${client.id}/erase`);

  expect((await get(api, '/clients')).items).toEqual([other.client]);
});

it('erases nothing while the client has an open job', async () => {
  const { api, client } = await createScheduledJob();

  const response = await api.post(`/clients/${client.id}/erase`);

  expect(response.body.code).toBe('client_has_open_jobs');
  expect((await get(api, `/clients/${client.id}`)).name).toBe('Test Client');
});
