import { describe, expect, it } from 'vitest';
import { listItems } from '../../../test/csvImports.ts';
import { createMember, createProduct, createShop, get, post } from '../../../test/factories.ts';

async function findByName(api, path, name) {
  return (await listItems(api, path)).find((item) => item.name === name);
}

async function countRecords(api) {
  const paths = ['/products', '/sops', '/services'];
  return Promise.all(paths.map(async (path) => (await listItems(api, path)).length));
}

async function createShopWithKit(fields = {}) {
  const owner = await createShop(fields);
  await post(owner.api, '/starter-kit');
  return owner;
}

describe('the starter kit', () => {
  it('adds 22 products, 10 SOPs and 10 services', async () => {
    const { api } = await createShopWithKit();

    expect(await countRecords(api)).toEqual([22, 10, 10]);
  });

  it('invents no stock on hand', async () => {
    const { api } = await createShopWithKit();

    const products = await listItems(api, '/products');
    expect(new Set(products.map((product) => product.qtyOnHand))).toEqual(new Set(['0']));
    expect(await listItems(api, '/stock-movements')).toEqual([]);
  });

  it('gives each service a recipe and an SOP whose steps add up to its duration', async () => {
    const { api } = await createShopWithKit();

    for (const service of await listItems(api, '/services')) {
      const { steps } = await get(api, `/sops/${service.sopId}`);
      const stepMinutes = steps.reduce((sum, step) => sum + step.minutes, 0);
      expect([service.name, stepMinutes]).toEqual([service.name, service.durationMin]);
      expect(service.recipeLines).not.toEqual([]);
    }
  });

  it('creates records that the editors can save unchanged', async () => {
    const { api } = await createShopWithKit();

    for (const path of ['/products', '/sops', '/services']) {
      for (const record of await listItems(api, path)) {
        const response = await api.patch(`${path}/${record.id}`).send(record);
        expect(response.status, response.text).toBe(200);
      }
    }
  });

  it('uses round amounts in ml in a metric shop', async () => {
    const { api } = await createShopWithKit({ unitSystem: 'ml' });

    const product = await findByName(api, '/products', 'Carpet and Fabric Cleaner');
    const service = await findByName(api, '/services', 'Carpet and Seat Extraction');
    expect(product).toMatchObject({ unit: 'ml', containerSize: '4000', isUnitLocked: true });
    expect(service.recipeLines).toMatchObject([
      { productId: product.id, rtuAmount: '1200', dilutionN: '6' },
    ]);
  });

  it('prices larger vehicles higher', async () => {
    const { api } = await createShopWithKit();

    const service = await findByName(api, '/services', 'Interior Detail');
    expect(service.sizeOverrides.map(({ price }) => price)).toEqual(['215', '235', '250']);
  });

  it('leaves prices at 0 in a currency that dollar figures do not suit', async () => {
    const { api } = await createShopWithKit({ currency: 'JPY' });

    expect((await findByName(api, '/services', 'Interior Detail')).price).toBe('0');
  });

  it('adds each record once for simultaneous requests', async () => {
    const { api } = await createShop();

    await Promise.all([post(api, '/starter-kit'), post(api, '/starter-kit')]);

    expect(await countRecords(api)).toEqual([22, 10, 10]);
  });

  it('does not add a renamed record again', async () => {
    const { api } = await createShopWithKit();
    const service = await findByName(api, '/services', 'Leather Care');
    await api.patch(`/services/${service.id}`).send({ name: 'Leather Spa' }).expect(200);

    await post(api, '/starter-kit');

    expect(await countRecords(api)).toEqual([22, 10, 10]);
  });

  it('adds a deleted record again', async () => {
    const { api } = await createShopWithKit();
    const service = await findByName(api, '/services', 'Leather Care');
    await api.delete(`/services/${service.id}`).expect(204);

    await post(api, '/starter-kit');

    expect(await countRecords(api)).toEqual([22, 10, 10]);
  });

  it("uses the shop's product of the same name, in its own unit and with its stock", async () => {
    const { api } = await createShop();
    const product = await createProduct(api, { name: 'DEGREASER', sku: 'D-1', unit: 'ml' });

    await post(api, '/starter-kit');

    const service = await findByName(api, '/services', 'Engine Bay Clean');
    expect(service.recipeLines[0]).toMatchObject({ productId: product.id, rtuAmount: '600' });
    expect(await get(api, `/products/${product.id}`)).toMatchObject({
      qtyOnHand: '256',
      costPerContainer: '64',
    });
  });

  it('leaves a product out of recipes if the shop counts what the kit measures', async () => {
    const { api } = await createShop();
    await createProduct(api, { name: 'Degreaser', unit: 'each' });

    await post(api, '/starter-kit');

    expect((await findByName(api, '/services', 'Engine Bay Clean')).recipeLines).toHaveLength(1);
  });

  it('is refused to a detailer', async () => {
    const { shop } = await createShop();
    const detailer = await createMember(shop.id, 'detailer');

    expect((await detailer.api.post('/starter-kit')).status).toBe(403);
  });
});
