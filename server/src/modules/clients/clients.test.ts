import { describe, expect, it } from 'vitest';
import {
  createClientWithVehicle,
  createMember,
  createScheduledJob,
  createShop,
  get,
  post,
} from '../../../test/factories.ts';

describe('POST /clients', () => {
  it('stores a name with markup and accents unchanged', async () => {
    const { api } = await createShop();

    const client = await post(api, '/clients', { name: '<b>Zoë & Łukasz</b>' });

    expect((await get(api, `/clients/${client.id}`)).name).toBe('<b>Zoë & Łukasz</b>');
  });

  it('stores the email address in lower case', async () => {
    const { api } = await createShop();

    const client = await post(api, '/clients', { name: 'Dana', email: ' Dana@Client.example ' });

    expect(client.email).toBe('dana@client.example');
  });

  it.each([
    ['a blank name', { name: ' ' }, 'name'],
    ['a name of 81 characters', { name: 'a'.repeat(81) }, 'name'],
    ['a malformed email address', { name: 'Dana', email: 'dana@' }, 'email'],
  ])('refuses %s', async (_title, body, expectedField) => {
    const { api } = await createShop();

    const response = await api.post('/clients').send(body);

    expect([response.status, response.body.errors[0].field]).toEqual([422, expectedField]);
  });
});

describe('PATCH /clients/:id', () => {
  it('keeps the latest edit of each field', async () => {
    const { api } = await createShop();
    const path = `/clients/${(await post(api, '/clients', { name: 'Dana' })).id}`;
    await api.patch(path).set('X-Edited-At', '2030-06-03T14:30:00Z').send({ name: 'Later' });

    const response = await api
      .patch(path)
      .set('X-Edited-At', '2030-06-03T14:00:00Z')
      .send({ name: 'Earlier', phone: '555 010 0199' });

    expect(response.body).toMatchObject({ name: 'Later', phone: '555 010 0199' });
  });

  it("sends new preferences to the detailer of the client's job", async () => {
    const { api, shop, client, job } = await createScheduledJob();
    const detailer = await createMember(shop.id, 'detailer');
    await api.patch(`/jobs/${job.id}`).send({ assigneeId: detailer.user.id });
    const { cursor } = await get(detailer.api, '/sync');

    await api.patch(`/clients/${client.id}`).send({ preferences: 'No fragrance' });

    expect((await detailer.api.get('/sync').query({ cursor })).text).toContain('No fragrance');
  });
});

describe('DELETE /clients/:id', () => {
  it('removes the client and their vehicles from the lists', async () => {
    const { api } = await createShop();
    const { client } = await createClientWithVehicle(api);

    await api.delete(`/clients/${client.id}`);

    expect((await get(api, '/clients')).items).toEqual([]);
    expect((await get(api, '/vehicles')).items).toEqual([]);
  });

  it("keeps the client's name on their jobs", async () => {
    const { api, client, job } = await createScheduledJob();

    await api.delete(`/clients/${client.id}`).expect(204);

    expect((await get(api, `/jobs/${job.id}`)).client.name).toBe('Test Client');
  });
});

describe('access to clients', () => {
  it('is closed to a detailer', async () => {
    const { shop } = await createShop();
    const detailer = await createMember(shop.id, 'detailer');

    expect((await detailer.api.get('/clients')).status).toBe(403);
  });

  it('is closed to another shop', async () => {
    const { client } = await createClientWithVehicle((await createShop()).api);
    const otherShop = await createShop();

    expect((await otherShop.api.get(`/clients/${client.id}`)).status).toBe(404);
  });
});
