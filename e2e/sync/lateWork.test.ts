import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import { createOwner } from '../support/accounts.ts';
import { createDraftEstimate, createProduct, createScheduledJob } from '../support/records.ts';
import { startTestBackend } from '../support/testBackend.ts';
import { createPhone } from './phone.ts';

const HOUR_MS = 3_600_000;
const schedule = { scheduledAt: '2030-06-04T14:00:00.000Z', assigneeId: null };

const backend = await startTestBackend();
after(() => backend.stop());

/** Returns a shop with a sent estimate for 150, and a phone that has just synced it. */
async function createShopWithPhone() {
  const owner = await createOwner(backend);
  const records = await createDraftEstimate(owner.api);
  await owner.api.post(`/estimates/${records.estimate.id}/mark-sent`);
  const phone = await createPhone(owner, backend.url);
  return { ...records, api: owner.api, shop: owner.shop, phone, mutate: phone.runtime.sync.mutate };
}

function getErrorCodes(phone) {
  return phone.getMutations().map(({ errorCode }) => errorCode);
}

describe('an estimate accepted offline', () => {
  it('is booked at the price that the client accepted', async () => {
    const { api, estimate, service, phone, mutate } = await createShopWithPhone();
    await mutate('acceptEstimate', { id: estimate.id, ...schedule });
    await api.patch(`/estimates/${estimate.id}`, {
      lines: [{ serviceItemId: service.id, unitPrice: '300' }],
    });

    await phone.sync();

    assert.equal((await api.get(`/jobs/${estimate.id}`)).lines[0].unitPrice, '150');
  });

  it('keeps the work done on it when another phone accepted first', async () => {
    const { api, estimate, phone, mutate } = await createShopWithPhone();
    await mutate('acceptEstimate', { id: estimate.id, ...schedule });
    await mutate('runJobAction', { id: estimate.id, action: 'start' });
    const { jobId } = await api.post(`/estimates/${estimate.id}/accept`, schedule);

    await phone.sync();

    assert.equal((await api.get(`/jobs/${jobId}`)).status, 'in_progress');
  });
});

it('keeps the rates, recipe, costs and steps of the time when a job was booked offline', async () => {
  const { api, shop, estimate, service, product, sop, phone, mutate } = await createShopWithPhone();
  const id = randomUUID();
  const { clientId, vehicleId, lines } = estimate;
  const details = { address: null, lat: null, lng: null, notes: '', discount: '0' };
  await mutate('createJob', { id, clientId, vehicleId, lines, ...schedule, ...details });
  await api.patch(`/shops/${shop.id}`, { taxRate: '10' });
  await api.patch(`/services/${service.id}`, { recipeLines: [] });
  await api.patch(`/products/${product.id}`, { costPerContainer: '128' });
  await api.patch(`/sops/${sop.id}`, { steps: [] });

  await phone.sync();

  const { taxRate, usages, sops } = await api.get(`/jobs/${id}`);
  assert.deepEqual(
    [taxRate, usages[0].concentratePlanned, usages[0].unitCost, sops[0].steps.length],
    ['0', '2', '0.5', 2],
  );
});

it('refuses an amount that was entered before the unit changed', async () => {
  const owner = await createOwner(backend);
  const product = await createProduct(owner.api);
  const phone = await createPhone(owner, backend.url);
  await phone.runtime.sync.mutate('receiveStock', {
    id: randomUUID(),
    productId: product.id,
    delta: '128',
  });
  await owner.api.patch(`/products/${product.id}`, {
    unit: 'each',
    containerSize: '1',
    qtyOnHand: '2',
    reorderLevel: '0',
  });

  await phone.sync();

  assert.deepEqual(getErrorCodes(phone), ['unit_changed']);
});

it('keeps an edit made after the clock was set back and the app restarted', async () => {
  const owner = await createOwner(backend);
  const { job, product } = await createScheduledJob(owner.api);
  const phone = await createPhone(owner, backend.url, HOUR_MS);
  const setUsage = (concentrateUsed) =>
    phone.runtime.sync.mutate('setUsage', {
      jobId: job.id,
      productId: product.id,
      concentrateUsed,
    });
  await setUsage('5');
  await phone.sync();
  phone.network.getFault = () => 'lostRequest';
  phone.clock.skewMs = 0;
  await phone.killDuringSync(1);

  await setUsage('9');
  phone.network.getFault = () => undefined;
  await phone.sync();

  assert.equal((await owner.api.get(`/jobs/${job.id}`)).usages[0].concentrateUsed, '9');
});
