import { describe, expect, it, vi } from 'vitest';
import { createProduct, createShop, get, post } from '../../test/factories.ts';
import { dependencies } from '../../test/testServer.ts';

/** Sends a request while another connection holds the shop's lock, and commits `statement` first. */
async function sendDuringOtherWrite(shopId, statement, sendRequest) {
  const client = await dependencies.pool.connect();
  await client.query('begin');
  await client.query('update shops set change_seq = change_seq + 1 where id = $1', [shopId]);
  await client.query(statement);
  const response = sendRequest().then((result) => result);
  await vi.waitUntil(async () => {
    const { rowCount } = await dependencies.pool.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount;
  }, 20_000);
  await client.query('commit');
  client.release();
  return response;
}

describe('a pipelined statement that fails', () => {
  it('answers with its own error, not with that of the statements after it', async () => {
    const { api } = await createShop();
    await createProduct(api, { name: 'Soap' });
    const wax = await createProduct(api, { name: 'Wax' });

    const response = await api.patch(`/products/${wax.id}`).send({ name: 'Soap', qtyOnHand: '5' });

    expect(response.body).toMatchObject({ status: 409, code: 'product_duplicate' });
  });

  it('rolls back the whole write', async () => {
    const { api } = await createShop();
    await createProduct(api, { name: 'Soap' });
    const wax = await createProduct(api, { name: 'Wax' });
    const { cursor } = await get(api, '/sync');

    await api.patch(`/products/${wax.id}`).send({ name: 'Soap' }).expect(409);

    expect((await get(api, '/sync')).cursor).toBe(cursor);
  });

  it('leaves the statements that it aborted usable', async () => {
    const { api } = await createShop();
    const { id } = await post(api, '/clients', { name: 'First' });
    const client = { name: 'Second', notes: 'Gate code 12' };
    await api
      .post('/clients')
      .set('Idempotency-Key', 'key')
      .send({ ...client, id })
      .expect(409);

    const response = await api.post('/clients').set('Idempotency-Key', 'key').send(client);

    expect(response.status).toBe(201);
  });
});

describe('a write that waited for another process', () => {
  it('edits the row as that process left it', async () => {
    const { api, shop } = await createShop();
    const product = await createProduct(api, { name: 'Original' });
    const laterEdit = `update products set name = 'Later',
      field_edited_at = '{"name": "2030-06-03T14:00:00.000Z"}' where id = '${product.id}'`;

    const response = await sendDuringOtherWrite(shop.id, laterEdit, () =>
      api
        .patch(`/products/${product.id}`)
        .set('X-Edited-At', '2030-06-03T13:00:00Z')
        .send({ name: 'Earlier' }),
    );

    expect(response.body.name).toBe('Later');
  });

  it("uses the shop's settings as that process left them", async () => {
    const { api, shop } = await createShop();
    const laterEdit = `update shops set name = 'Later',
      field_edited_at = '{"name": "2030-06-03T14:00:00.000Z"}' where id = '${shop.id}'`;

    const response = await sendDuringOtherWrite(shop.id, laterEdit, () =>
      api
        .patch(`/shops/${shop.id}`)
        .set('X-Edited-At', '2030-06-03T13:00:00Z')
        .send({ name: 'Earlier' }),
    );

    expect(response.body.name).toBe('Later');
  });

  it('finds the idempotency key that that process stored', async () => {
    const { api, shop } = await createShop();
    const client = await post(api, '/clients', { name: 'First' });
    const storeKey = `insert into idempotency_keys (shop_id, user_id, key, resource_id)
      values ('${shop.id}', '${shop.ownerId}', 'key', '${client.id}')`;

    const response = await sendDuringOtherWrite(shop.id, storeKey, () =>
      api.post('/clients').set('Idempotency-Key', 'key').send({ name: 'Second' }),
    );

    expect(response.body.name).toBe('First');
  });
});
