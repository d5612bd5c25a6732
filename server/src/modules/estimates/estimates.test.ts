import { describe, expect, it } from 'vitest';
import {
  createClientWithVehicle,
  createDraftEstimate,
  createMember,
  createScheduledJob,
  createSentEstimate,
  createShop,
  get,
  post,
} from '../../../test/factories.ts';
import { clock, type Api } from '../../../test/testServer.ts';

async function createEstimateInput(api: Api, fields: object = {}) {
  const { client, vehicle } = await createClientWithVehicle(api);
  const lines = [{ description: 'Pet hair', qty: 3, unitPrice: '33.33' }];
  return { clientId: client.id, vehicleId: vehicle.id, lines, ...fields };
}

describe('creating an estimate', () => {
  it('numbers simultaneous estimates without a gap or a repeat', async () => {
    const { api } = await createShop();
    const input = await createEstimateInput(api);

    const created = await Promise.all([1, 2, 3, 4, 5].map(() => post(api, '/estimates', input)));

    expect(created.map(({ number }) => number).sort()).toEqual([1, 2, 3, 4, 5]);
  });

  it('starts each shop at number 1', async () => {
    await createDraftEstimate();

    const { estimate } = await createDraftEstimate();

    expect(estimate.number).toBe(1);
  });

  it('does not reuse the number of a deleted estimate', async () => {
    const { api, estimate } = await createDraftEstimate();
    await api.delete(`/estimates/${estimate.id}`).expect(204);

    const nextEstimate = await post(api, '/estimates', await createEstimateInput(api));

    expect(nextEstimate.number).toBe(2);
  });

  it("counts 30 days of validity from the date in the shop's time zone", async () => {
    clock.set('2030-06-04T03:00:00Z');

    const { estimate } = await createDraftEstimate();

    expect(estimate.validUntil).toBe('2030-07-03');
  });

  it("takes the shop's tax rate", async () => {
    const { api, shop } = await createShop();
    await api.patch(`/shops/${shop.id}`).send({ taxRate: '8.25' }).expect(200);

    const estimate = await post(api, '/estimates', await createEstimateInput(api));

    expect(estimate.taxRate).toBe('8.25');
  });

  it('allows a discount equal to the subtotal', async () => {
    const { api } = await createShop();
    const input = await createEstimateInput(api, { discount: '99.99' });

    const response = await api.post('/estimates').send(input);

    expect(response.status).toBe(201);
  });

  it.each([
    ['a discount over the subtotal', { discount: '100' }, 'discount_over_subtotal'],
    ['a negative discount', { discount: '-1' }, 'validation_failed'],
    ['no lines', { lines: [] }, 'validation_failed'],
    ['a custom line without a price', { lines: [{ description: 'Travel' }] }, 'validation_failed'],
  ])('refuses %s', async (_name, fields, expectedCode) => {
    const { api } = await createShop();

    const response = await api.post('/estimates').send(await createEstimateInput(api, fields));

    expect(response.body).toMatchObject({ status: 422, code: expectedCode });
  });
});

describe('editing an estimate', () => {
  it('returns a sent estimate to draft', async () => {
    const { api, estimate } = await createSentEstimate();

    const response = await api.patch(`/estimates/${estimate.id}`).send({ discount: '10' });

    expect(response.body).toMatchObject({ status: 'draft', sentAt: null, discount: '10' });
  });

  it('keeps an estimate sent when the patch changes nothing', async () => {
    const { api, estimate } = await createSentEstimate();

    const response = await api.patch(`/estimates/${estimate.id}`).send({ lines: estimate.lines });

    expect(response.body.status).toBe('sent');
  });

  it('refuses lines that fall below the saved discount', async () => {
    const { api, estimate } = await createDraftEstimate();
    await api.patch(`/estimates/${estimate.id}`).send({ discount: '100' }).expect(200);

    const lines = [{ description: 'Travel', unitPrice: '20' }];
    const response = await api.patch(`/estimates/${estimate.id}`).send({ lines });

    expect(response.body.code).toBe('discount_over_subtotal');
  });

  it('refuses an edit to an accepted estimate', async () => {
    const { api, estimate } = await createScheduledJob();

    const response = await api.patch(`/estimates/${estimate.id}`).send({ discount: '10' });

    expect(response.body).toMatchObject({ status: 409, code: 'estimate_already_accepted' });
  });
});

describe('vehicle sizes', () => {
  /** The service costs 150, or 200 with 1.5 times the product on a truck. */
  async function createCarEstimateAndTruck() {
    const fixture = await createDraftEstimate();
    const { api, service, client } = fixture;
    const sizeOverrides = [{ sizeId: 'truck', price: '200', durationMin: 180, usageFactor: '1.5' }];
    await api.patch(`/services/${service.id}`).send({ sizeOverrides }).expect(200);
    const truckInput = { clientId: client.id, make: 'Ford', model: 'F-150', sizeId: 'truck' };
    return { ...fixture, truck: await post(api, '/vehicles', truckInput) };
  }

  it("prices a new line for the vehicle's size", async () => {
    const { api, service, client, truck } = await createCarEstimateAndTruck();

    const estimate = await post(api, '/estimates', {
      clientId: client.id,
      vehicleId: truck.id,
      lines: [{ serviceItemId: service.id }],
    });

    expect(estimate.lines[0].unitPrice).toBe('200');
  });

  it('reprices the lines when the vehicle changes size', async () => {
    const { api, estimate, truck } = await createCarEstimateAndTruck();

    const response = await api.patch(`/estimates/${estimate.id}`).send({ vehicleId: truck.id });

    expect(response.body.lines[0].unitPrice).toBe('200');
  });

  it('keeps an overridden price when the vehicle changes size', async () => {
    const { api, estimate, truck } = await createCarEstimateAndTruck();
    const lines = [{ ...estimate.lines[0], unitPrice: '120' }];
    await api.patch(`/estimates/${estimate.id}`).send({ lines }).expect(200);

    const response = await api.patch(`/estimates/${estimate.id}`).send({ vehicleId: truck.id });

    expect(response.body.lines[0].unitPrice).toBe('120');
  });

  it("reserves concentrate by the size's usage factor", async () => {
    const { api, estimate, truck, product } = await createCarEstimateAndTruck();
    await api.patch(`/estimates/${estimate.id}`).send({ vehicleId: truck.id }).expect(200);
    await post(api, `/estimates/${estimate.id}/mark-sent`);

    await post(api, `/estimates/${estimate.id}/accept`, { scheduledAt: '2030-06-04T14:00:00Z' });

    expect((await get(api, `/products/${product.id}`)).qtyReserved).toBe('3');
  });
});

describe('access', () => {
  it('refuses the PDF to a detailer', async () => {
    const { shop, estimate } = await createDraftEstimate();
    const detailer = await createMember(shop.id, 'detailer');

    const response = await detailer.api.get(`/estimates/${estimate.id}/pdf`);

    expect(response.status).toBe(403);
  });

  it("does not find another shop's estimate", async () => {
    const { estimate } = await createDraftEstimate();
    const otherOwner = await createShop();

    const response = await otherOwner.api.post(`/estimates/${estimate.id}/send`);

    expect(response.status).toBe(404);
  });
});
