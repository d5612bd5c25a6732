import { rm } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { createMember, createShop, get, post } from '../../../test/factories.ts';
import {
  createPopulatedShop,
  findTablesContaining,
  listShopFiles,
} from '../../../test/populatedShop.ts';
import { clock, dependencies, inbox } from '../../../test/testServer.ts';
import { getShopMediaDirectory } from '../../media/mediaPaths.ts';
import { purgeDueShops } from '../../tasks/purgeDueShops.ts';

const WEEK_MS = 7 * 86_400_000;

/** Has a manager request the deletion, which leaves the owner's session open. */
async function closeShop(shopId: string) {
  const manager = await createMember(shopId, 'manager');
  await post(manager.api, `/shops/${shopId}/deletion`);
  return manager;
}

it('closes the shop to its members at once', async () => {
  const { api, shop } = await createShop();

  await closeShop(shop.id);

  expect((await api.get('/sync')).body.code).toBe('shop_closed');
});

it("ends the requester's session", async () => {
  const manager = await closeShop((await createShop()).shop.id);

  expect((await manager.api.get('/me')).status).toBe(401);
});

it("emails the owner the purge time in the shop's time zone", async () => {
  const { user, shop } = await createShop();

  await closeShop(shop.id);

  expect(inbox.getEmails(user.email)[0]?.text).toMatch(/Monday, June 10, 2030 at 10:00\sAM/);
});

it('leaves the shop open when its owner cannot be emailed', async () => {
  const { api, shop } = await createShop();
  inbox.setRefusing(true);

  await api.post(`/shops/${shop.id}/deletion`).expect(502);

  expect((await api.get('/sync')).status).toBe(200);
});

it('lists the closed shop for its owner only', async () => {
  const { api, shop } = await createShop();
  const detailer = await createMember(shop.id, 'detailer');

  await closeShop(shop.id);

  expect(await get(api, '/me')).toMatchObject({
    memberships: [],
    closedShops: [{ shopName: 'Shine Works', purgeAt: '2030-06-10T15:00:00.000Z' }],
  });
  expect(await get(detailer.api, '/me')).toMatchObject({ memberships: [], closedShops: [] });
});

it('keeps a shop whose deletion the owner cancelled', async () => {
  const { api, shop } = await createShop();
  await closeShop(shop.id);

  await api.delete(`/shops/${shop.id}/deletion`).expect(200);
  clock.advance(WEEK_MS);
  await purgeDueShops(dependencies);

  expect((await api.get('/sync')).status).toBe(200);
});

it('refuses a cancellation by a manager', async () => {
  const { shop } = await createShop();
  const manager = await createMember(shop.id, 'manager');
  await closeShop(shop.id);

  expect((await manager.api.delete(`/shops/${shop.id}/deletion`)).status).toBe(404);
});

it('refuses a cancellation once the purge is due', async () => {
  const { api, shop } = await createShop();
  await closeShop(shop.id);
  clock.advance(WEEK_MS);

  expect((await api.delete(`/shops/${shop.id}/deletion`)).status).toBe(404);
});

it('purges nothing before seven days have passed', async () => {
  const { shop } = await createShop();
  await closeShop(shop.id);
  clock.advance(WEEK_MS - 1);

  await purgeDueShops(dependencies);

  expect(await findTablesContaining(shop.id)).toContain('shops');
});

it('leaves no row in any table and no file of a purged shop', async () => {
  const { shop } = await createPopulatedShop();
  await closeShop(shop.id);
  clock.advance(WEEK_MS);

  await purgeDueShops(dependencies);

  expect(await findTablesContaining(shop.id)).toEqual([]);
  expect(listShopFiles(shop.id)).toEqual([]);
});

it("leaves another shop's rows and files alone", async () => {
  const { api, shop } = await createPopulatedShop();
  const page = await get(api, '/sync');
  await closeShop((await createShop()).shop.id);
  clock.advance(WEEK_MS);

  await purgeDueShops(dependencies);

  expect(await get(api, '/sync')).toEqual(page);
  expect(listShopFiles(shop.id)).toHaveLength(4);
});

it('finishes a purge that stopped after deleting the files', async () => {
  const { shop } = await createPopulatedShop();
  await closeShop(shop.id);
  clock.advance(WEEK_MS);
  await rm(getShopMediaDirectory(dependencies.config, shop.id), { recursive: true });

  await purgeDueShops(dependencies);

  expect(await findTablesContaining(shop.id)).toEqual([]);
});

it('cascades the deletion of a shop to every table with a shop_id', async () => {
  const { rows } = await dependencies.pool.query(`
    select table_name from information_schema.columns
    where table_schema = 'public' and column_name = 'shop_id'
    except
    select conrelid::regclass::text from pg_constraint
    where confrelid = 'shops'::regclass and confdeltype = 'c'`);

  expect(rows).toEqual([]);
});
