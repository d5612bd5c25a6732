import { describe, expect, it } from 'vitest';
import {
  createClientWithVehicle,
  createMember,
  createProduct,
  createShop,
  createStartedJob,
  get,
  post,
} from '../../../test/factories.ts';

const WASH = { name: 'Wash', price: '119' };

describe('/services', () => {
  it('leaves the recipe alone when only the price changes', async () => {
    const { api } = await createShop();
    const product = await createProduct(api);
    const recipeLines = [{ productId: product.id, rtuAmount: '32', dilutionN: '10' }];
    const service = await post(api, '/services', { ...WASH, recipeLines });

    const { body } = await api.patch(`/services/${service.id}`).send({ price: '129.50' });

    expect(body).toMatchObject({ price: '129.5', recipeLines });
  });

  it.each([
    ['price', { price: '-1' }],
    ['name', { name: ' ' }],
    ['repeatIntervalDays', { repeatIntervalDays: 0 }],
    ['sizeOverrides.0.usageFactor', { sizeOverrides: [{ sizeId: 'suv', usageFactor: '11' }] }],
    ['sizeOverrides', { sizeOverrides: [{ sizeId: 'suv' }, { sizeId: 'suv' }] }],
  ])('names an invalid %s', async (field, fields) => {
    const { api } = await createShop();

    const { body } = await api.post('/services').send({ ...WASH, ...fields });

    expect(body.errors).toMatchObject([{ field }]);
  });

  it('refuses a dilution of a counted product', async () => {
    const { api } = await createShop();
    const towel = await createProduct(api, { unit: 'each' });
    const recipeLines = [{ productId: towel.id, rtuAmount: '2', dilutionN: '10' }];

    await api
      .post('/services')
      .send({ ...WASH, recipeLines })
      .expect(422);
  });

  it("saves nothing when the recipe names another shop's product", async () => {
    const { api } = await createShop();
    const foreignProduct = await createProduct((await createShop()).api);
    const recipeLines = [{ productId: foreignProduct.id, rtuAmount: '2' }];

    await api
      .post('/services')
      .send({ ...WASH, recipeLines })
      .expect(404);

    expect((await get(api, '/services')).items).toEqual([]);
  });

  it('drops a link to an SOP that was deleted while the phone was offline', async () => {
    const { api } = await createShop();
    const sop = await post(api, '/sops', { title: 'Wash' });
    await api.delete(`/sops/${sop.id}`);

    const service = await post(api, '/services', { ...WASH, sopId: sop.id });

    expect(service.sopId).toBeNull();
  });

  it('is closed to a detailer', async () => {
    const { shop } = await createShop();
    const { api } = await createMember(shop.id, 'detailer');

    await api.get('/services').expect(403);
  });

  it('frees the products of a deleted service for deletion', async () => {
    const { api } = await createShop();
    const product = await createProduct(api);
    const recipeLines = [{ productId: product.id, rtuAmount: '2' }];
    const service = await post(api, '/services', { ...WASH, recipeLines });

    await api.delete(`/services/${service.id}`).expect(204);

    await api.delete(`/products/${product.id}`).expect(204);
  });

  it("prices an estimate line for the vehicle's size", async () => {
    const { api } = await createShop();
    const sizeOverrides = [{ sizeId: 'truck', price: '159' }];
    const service = await post(api, '/services', { ...WASH, sizeOverrides });
    const { client, vehicle } = await createClientWithVehicle(api, { sizeId: 'truck' });

    const { lines } = await post(api, '/estimates', {
      clientId: client.id,
      vehicleId: vehicle.id,
      lines: [{ serviceItemId: service.id }],
    });

    expect(lines).toMatchObject([{ description: 'Wash', unitPrice: '159' }]);
  });

  it('leaves the price and plan of a job in progress unchanged by an edit', async () => {
    const { api, service, job } = await createStartedJob({ rtuAmount: '22', dilutionN: '10' });

    await api.patch(`/services/${service.id}`).send({ price: '999', recipeLines: [] }).expect(200);

    expect(await get(api, `/jobs/${job.id}`)).toMatchObject({
      lines: [{ unitPrice: '150' }],
      usages: [{ concentratePlanned: '2' }],
    });
  });
});
