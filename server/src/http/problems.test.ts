import { describe, expect, it } from 'vitest';
import {
  createClientWithVehicle,
  createProduct,
  createShop,
  get,
  post,
} from '../../test/factories.ts';
import { createApi } from '../../test/testServer.ts';

describe('a refusal', () => {
  it('is sent as problem details', async () => {
    const response = await createApi()
      .get('/products')
      .expect('Content-Type', /^application\/problem\+json/);

    expect(response.body).toEqual({
      type: 'about:blank',
      title: 'Unauthorized',
      status: 401,
      code: 'unauthenticated',
      detail: 'The bearer token is missing or expired.',
    });
  });

  it('names each invalid field', async () => {
    const { api } = await createShop();

    const response = await api.post('/clients').send({ name: ' ', email: 'nobody' });

    expect(response.body.errors.map(({ field }) => field)).toEqual(['name', 'email']);
  });

  it.each([
    ['malformed JSON', '{"name":', 'malformed_body'],
    ['a body over 1 MB', JSON.stringify({ name: 'a'.repeat(1024 * 1024) }), 'body_too_large'],
    [
      'text over 5,000 characters',
      JSON.stringify({ name: 'A', preferences: 'a'.repeat(5001) }),
      'text_too_long',
    ],
    ['over 20,000 array items', JSON.stringify({ a: [Array(20_000).fill({})] }), 'body_too_large'],
    ['NUL in text', JSON.stringify({ name: 'A\0' }), 'validation_failed'],
    ['a lone surrogate', JSON.stringify({ name: 'A\ud800' }), 'validation_failed'],
  ])('of %s has its own code', async (_title, body, code) => {
    const { api } = await createShop();

    expect((await api.post('/clients').type('json').send(body)).body.code).toBe(code);
  });

  it('of an id that is in use is a conflict', async () => {
    const { api } = await createShop();
    const { id } = await post(api, '/clients', { name: 'First' });

    expect((await api.post('/clients').send({ id, name: 'Second' })).body).toMatchObject({
      status: 409,
      code: 'id_taken',
    });
  });

  it("of another shop's record is a 404", async () => {
    const product = await createProduct((await createShop()).api);
    const { api } = await createShop();

    expect((await api.get(`/products/${product.id}`)).body.code).toBe('not_found');
  });

  it("of a reference to another shop's record is a 404", async () => {
    const { client } = await createClientWithVehicle((await createShop()).api);
    const { api } = await createShop();

    const response = await api
      .post('/vehicles')
      .send({ clientId: client.id, make: 'Kia', model: 'Rio' });

    expect(response.body.code).toBe('not_found');
  });
});

describe('a list', () => {
  it('pages through records that were created at the same instant', async () => {
    const { api } = await createShop();
    for (const name of ['A', 'B', 'C']) await post(api, '/clients', { name });

    const first = await get(api, '/clients?limit=2');
    const second = await get(api, `/clients?limit=2&cursor=${first.nextCursor}`);

    expect([...first.items, ...second.items].map(({ name }) => name).sort()).toEqual([
      'A',
      'B',
      'C',
    ]);
  });
});
