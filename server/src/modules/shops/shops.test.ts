import { expect, it } from 'vitest';
import { createShop, get, post } from '../../../test/factories.ts';
import { clock } from '../../../test/testServer.ts';

const REGION = { currency: 'EUR', unitSystem: 'ml', timeZone: 'Europe/Berlin' };

it("makes the shop's creator its owner", async () => {
  const { api } = await createShop();

  const { memberships } = await get(api, '/me');

  expect(memberships).toMatchObject([{ shopName: 'Shine Works', role: 'owner', status: 'active' }]);
});

it.each([{ name: ' ' }, { currency: 'XXZ' }, { timeZone: 'Mars/Olympus' }, { taxRate: '101' }])(
  'refuses the setting %o',
  async (patch) => {
    const { api, shop } = await createShop();

    const response = await api.patch(`/shops/${shop.id}`).send(patch);

    expect(response.body.errors).toMatchObject([{ field: Object.keys(patch)[0] }]);
  },
);

it('syncs changed settings', async () => {
  const { api, shop } = await createShop();
  const { cursor } = await get(api, '/sync');

  await api.patch(`/shops/${shop.id}`).send({ taxRate: '8.25' }).expect(200);

  const page = await get(api, `/sync?cursor=${cursor}`);
  expect(page.changes.shops).toMatchObject([{ name: 'Shine Works', taxRate: '8.25' }]);
});

it('requires X-Shop-Id from a user in two shops', async () => {
  const { api } = await createShop();
  await post(api, '/shops', { name: 'Second Bay', ...REGION });

  expect((await api.get('/products')).body.code).toBe('shop_required');
});

it('pages the activity feed newest first', async () => {
  const { api, shop } = await createShop();
  clock.advance(1000);
  await api.patch(`/shops/${shop.id}`).send({ name: 'Gloss Works' }).expect(200);

  const firstPage = await get(api, '/activity?limit=1');
  const secondPage = await get(api, `/activity?limit=1&cursor=${firstPage.nextCursor}`);

  expect(firstPage.items).toMatchObject([{ type: 'shop.updated', label: 'Gloss Works' }]);
  expect(secondPage).toMatchObject({ items: [{ type: 'shop.created' }], nextCursor: null });
});
