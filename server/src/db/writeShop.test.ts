import { describe, expect, it } from 'vitest';
import { createMember, createProduct, createShop, get, post } from '../../test/factories.ts';
import { clock } from '../../test/testServer.ts';

function receiveStock(api, productId, key) {
  return api
    .post('/stock-movements')
    .set('Idempotency-Key', key)
    .send({ productId, reason: 'restock', delta: '10' });
}

function renameClient(api, client, name, editedAt) {
  return api.patch(`/clients/${client.id}`).set('X-Edited-At', editedAt).send({ name });
}

describe('Idempotency-Key', () => {
  it('applies simultaneous retries once', async () => {
    const { api } = await createShop();
    const product = await createProduct(api, { qtyOnHand: '0' });

    await Promise.all(
      Array.from({ length: 10 }, () => receiveStock(api, product.id, 'key').expect(201)),
    );

    expect((await get(api, `/products/${product.id}`)).qtyOnHand).toBe('10');
  });

  it('answers a retry with the resource as it now is', async () => {
    const { api } = await createShop();
    const createClient = () =>
      api.post('/clients').set('Idempotency-Key', 'key').send({ name: 'First' });
    const { body: client } = await createClient();
    await api.patch(`/clients/${client.id}`).send({ name: 'Second' });

    expect((await createClient()).body).toMatchObject({ id: client.id, name: 'Second' });
  });

  it('keeps the keys of two users apart', async () => {
    const { api, shop } = await createShop();
    const manager = await createMember(shop.id, 'manager');
    const product = await createProduct(api, { qtyOnHand: '0' });

    await receiveStock(api, product.id, 'key');
    await receiveStock(manager.api, product.id, 'key');

    expect((await get(api, `/products/${product.id}`)).qtyOnHand).toBe('20');
  });

  it('does not use up the key of a refused write', async () => {
    const { api } = await createShop();
    const productId = '00000000-0000-4000-8000-000000000001';
    await receiveStock(api, productId, 'key').expect(404);
    await createProduct(api, { id: productId, qtyOnHand: '0' });

    await receiveStock(api, productId, 'key');

    expect((await get(api, `/products/${productId}`)).qtyOnHand).toBe('10');
  });
});

describe('X-Edited-At', () => {
  it('keeps the later edit when the earlier one arrives last', async () => {
    const { api } = await createShop();
    const client = await post(api, '/clients', { name: 'Original' });
    await renameClient(api, client, 'Later', '2030-06-03T14:00:00Z');

    const response = await renameClient(api, client, 'Earlier', '2030-06-03T13:00:00Z');

    expect(response.body.name).toBe('Later');
  });

  it("is capped at the server's time, so a clock in the future cannot win forever", async () => {
    const { api } = await createShop();
    const client = await post(api, '/clients', { name: 'Original' });
    await renameClient(api, client, 'Future', '2040-01-01T00:00:00Z');
    clock.advance(1000);

    const response = await renameClient(api, client, 'Now', '2030-06-03T15:00:01Z');

    expect(response.body.name).toBe('Now');
  });
});
