import { describe, expect, it } from 'vitest';
import {
  createDraftEstimate,
  createMember,
  createProduct,
  createShop,
  get,
  post,
} from '../../../test/factories.ts';

const VALID_PRODUCT = { name: 'Wax', containerSize: '16', unit: 'oz', costPerContainer: '20' };

describe('creating a product', () => {
  it.each([
    ['name', ' '],
    ['name', 'x'.repeat(81)],
    ['containerSize', '0'],
    ['containerSize', 'NaN'],
    ['costPerContainer', '-0.01'],
    ['qtyOnHand', '-1'],
    ['reorderLevel', '-1'],
    ['defaultDilutionN', '1000.1'],
    ['unit', 'gal'],
  ])('refuses %s %j and names the field', async (field, value) => {
    const { api } = await createShop();

    const response = await api.post('/products').send({ ...VALID_PRODUCT, [field]: value });

    expect(response.status).toBe(422);
    expect(response.body.errors).toMatchObject([{ field }]);
  });

  it('accepts the limits of the name, cost and dilution', async () => {
    const { api } = await createShop();
    const fields = { name: 'x'.repeat(80), costPerContainer: '0', defaultDilutionN: '1000' };

    expect(await createProduct(api, fields)).toMatchObject(fields);
  });

  it('refuses a dilution for a product counted by the piece', async () => {
    const { api } = await createShop();

    const response = await api
      .post('/products')
      .send({ ...VALID_PRODUCT, unit: 'each', defaultDilutionN: '4' });

    expect(response.body.code).toBe('dilution_not_allowed');
  });

  it('records the opening stock as a movement', async () => {
    const { api } = await createShop();

    await createProduct(api, { qtyOnHand: '12.5' });

    const { items } = await get(api, '/stock-movements');
    expect(items).toMatchObject([{ delta: '12.5', unit: 'oz', reason: 'adjust' }]);
  });
});

describe('product identity', () => {
  it.each([
    ['a SKU that differs only in case', { sku: 'APC-1' }, { sku: 'apc-1', name: 'Other' }],
    ['a name that differs only in case', { name: 'Crème Wax' }, { name: ' CRÈME WAX ' }],
    ['the same name with a blank SKU', { name: 'Wax' }, { name: 'Wax', sku: ' ' }],
  ])('refuses %s', async (_title, firstFields, secondFields) => {
    const { api } = await createShop();
    await createProduct(api, firstFields);

    const response = await api.post('/products').send({ ...VALID_PRODUCT, ...secondFields });

    expect(response.body).toMatchObject({ status: 409, code: 'product_duplicate' });
  });

  it('accepts one name under two SKUs', async () => {
    const { api } = await createShop();
    await createProduct(api, { name: 'Wax', sku: 'WAX-16' });

    const response = await api.post('/products').send({ ...VALID_PRODUCT, sku: 'WAX-128' });

    expect(response.status).toBe(201);
  });

  it('refuses an edit that makes a duplicate, and applies none of it', async () => {
    const { api } = await createShop();
    await createProduct(api, { name: 'Wax' });
    const { id } = await createProduct(api, { name: 'Wax', sku: 'WAX-16' });

    await api.patch(`/products/${id}`).send({ sku: null, qtyOnHand: '1' }).expect(409);

    expect(await get(api, `/products/${id}`)).toMatchObject({ sku: 'WAX-16', qtyOnHand: '256' });
  });

  it('frees the name of a deleted product', async () => {
    const { api } = await createShop();
    const { id } = await createProduct(api, { name: 'Wax' });
    await api.delete(`/products/${id}`);

    const response = await api.post('/products').send(VALID_PRODUCT);

    expect(response.status).toBe(201);
  });
});

describe('editing a product', () => {
  it('leaves stock alone when the quantity is not sent', async () => {
    const { api } = await createShop();
    const { id } = await createProduct(api);

    const response = await api.patch(`/products/${id}`).send({ containerSize: '64' });

    expect(response.body).toMatchObject({ qtyOnHand: '256', lastCountedAt: null });
  });

  it('is refused to a detailer', async () => {
    const { api, shop } = await createShop();
    const { id } = await createProduct(api);
    const detailer = await createMember(shop.id, 'detailer');

    const response = await detailer.api.patch(`/products/${id}`).send({ costPerContainer: '1' });

    expect(response.status).toBe(403);
  });
});

describe('deleting a product', () => {
  it('is blocked by recipes, and names their services', async () => {
    const { api, product } = await createDraftEstimate();
    const recipeLines = [{ productId: product.id, rtuAmount: '4', dilutionN: '0' }];
    await post(api, '/services', { name: 'Engine Bay', price: '50', durationMin: 30, recipeLines });

    const response = await api.delete(`/products/${product.id}`);

    expect(response.body).toMatchObject({
      status: 409,
      code: 'product_in_use',
      serviceNames: ['Engine Bay', 'Full Detail'],
    });
  });

  it('is not blocked by a deleted service', async () => {
    const { api, product, service } = await createDraftEstimate();
    await api.delete(`/services/${service.id}`);

    await api.delete(`/products/${product.id}`);

    expect((await get(api, '/products')).items).toEqual([]);
  });
});
