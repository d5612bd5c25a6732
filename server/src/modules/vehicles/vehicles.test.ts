import { describe, expect, it } from 'vitest';
import {
  createClientWithVehicle,
  createMember,
  createScheduledJob,
  createShop,
  get,
  post,
} from '../../../test/factories.ts';

const tacoma = { make: 'Toyota', model: 'Tacoma' };

describe('POST /vehicles', () => {
  it.each([
    [1899, 422],
    [1900, 201],
    [2031, 201],
    [2032, 422],
  ])('answers the year %i with %i in 2030', async (year, expectedStatus) => {
    const { api } = await createShop();
    const client = await post(api, '/clients', { name: 'Dana' });

    const response = await api.post('/vehicles').send({ ...tacoma, clientId: client.id, year });

    expect(response.status).toBe(expectedStatus);
  });

  it("refuses another shop's client", async () => {
    const { client } = await createClientWithVehicle((await createShop()).api);
    const { api } = await createShop();

    const response = await api.post('/vehicles').send({ ...tacoma, clientId: client.id });

    expect(response.status).toBe(404);
  });

  it('refuses a detailer', async () => {
    const { api, shop } = await createShop();
    const client = await post(api, '/clients', { name: 'Dana' });
    const detailer = await createMember(shop.id, 'detailer');

    const response = await detailer.api.post('/vehicles').send({ ...tacoma, clientId: client.id });

    expect(response.status).toBe(403);
  });
});

describe('PATCH /vehicles/:id', () => {
  it('keeps the fields that the request omits', async () => {
    const { api } = await createShop();
    const { vehicle } = await createClientWithVehicle(api, { plate: 'ABC 123', sizeId: 'truck' });

    const response = await api.patch(`/vehicles/${vehicle.id}`).send({ color: 'Red' });

    expect(response.body).toMatchObject({ color: 'Red', plate: 'ABC 123', sizeId: 'truck' });
  });

  it('refuses a year after next year', async () => {
    const { api } = await createShop();
    const { vehicle } = await createClientWithVehicle(api);

    const response = await api.patch(`/vehicles/${vehicle.id}`).send({ year: 2032 });

    expect(response.body.errors).toEqual([{ field: 'year', message: 'Must be at most 2031' }]);
  });

  it("sends a new plate to the detailer of the vehicle's job", async () => {
    const { api, shop, vehicle, job } = await createScheduledJob();
    const detailer = await createMember(shop.id, 'detailer');
    await api.patch(`/jobs/${job.id}`).send({ assigneeId: detailer.user.id });
    const { cursor } = await get(detailer.api, '/sync');

    await api.patch(`/vehicles/${vehicle.id}`).send({ plate: 'NEW 777' });

    expect((await detailer.api.get('/sync').query({ cursor })).text).toContain('NEW 777');
  });
});

describe('DELETE /vehicles/:id', () => {
  it('removes the vehicle from the list', async () => {
    const { api } = await createShop();
    const { vehicle } = await createClientWithVehicle(api);

    await api.delete(`/vehicles/${vehicle.id}`);

    expect((await get(api, '/vehicles')).items).toEqual([]);
  });

  it('keeps the vehicle on its jobs', async () => {
    const { api, vehicle, job } = await createScheduledJob();

    await api.delete(`/vehicles/${vehicle.id}`).expect(204);

    expect((await get(api, `/jobs/${job.id}`)).vehicle.model).toBe('Tacoma');
  });
});
