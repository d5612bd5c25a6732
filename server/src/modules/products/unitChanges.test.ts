import { describe, expect, it } from 'vitest';
import {
  createDraftEstimate,
  createProduct,
  createShop,
  get,
  post,
} from '../../../test/factories.ts';
import { clock } from '../../../test/testServer.ts';

const PIECES = { unit: 'each', containerSize: '6', qtyOnHand: '12', reorderLevel: '3' };

async function createEditableProduct() {
  const { api } = await createShop();
  const { id } = await createProduct(api, { qtyOnHand: '256' });
  clock.set('2030-06-03T18:00:00Z');
  const changeUnitOffline = () =>
    api.patch(`/products/${id}`).set('X-Edited-At', '2030-06-03T16:00:00Z').send(PIECES);
  return { api, id, changeUnitOffline };
}

describe("changing a product's unit", () => {
  it('takes the quantities in the new unit', async () => {
    const { api, id } = await createEditableProduct();

    const response = await api.patch(`/products/${id}`).send(PIECES);

    expect(response.body).toMatchObject(PIECES);
  });

  it.each(['containerSize', 'qtyOnHand', 'reorderLevel'])('needs %s again', async (field) => {
    const { api, id } = await createEditableProduct();

    const response = await api.patch(`/products/${id}`).send({ ...PIECES, [field]: undefined });

    expect(response.body.code).toBe('quantities_required');
  });

  it('is refused once a recipe has used the product', async () => {
    const { api, product } = await createDraftEstimate();

    const response = await api.patch(`/products/${product.id}`).send(PIECES);

    expect(response.body).toMatchObject({ status: 409, code: 'unit_locked' });
  });

  it('keeps each movement in the unit of its time', async () => {
    const { api, id } = await createEditableProduct();

    await api.patch(`/products/${id}`).send(PIECES);

    const { items } = await get(api, '/stock-movements');
    const movements = items.map(({ delta, unit }) => `${delta} ${unit}`).sort();
    expect(movements).toEqual(['-256 oz', '12 each', '256 oz']);
  });

  it.each([
    ['a receipt', { reason: 'restock', delta: '128' }],
    ['a count', { reason: 'adjust', countedQty: '100' }],
  ])('does not mix in %s that was made later in the old unit', async (_title, movement) => {
    const { api, id, changeUnitOffline } = await createEditableProduct();
    await post(api, '/stock-movements', { productId: id, ...movement });

    const response = await changeUnitOffline();

    expect(response.body).toMatchObject({ unit: 'each', qtyOnHand: '12', needsRecount: true });
  });

  it('does not keep a size that was edited later in the old unit', async () => {
    const { api, id, changeUnitOffline } = await createEditableProduct();
    await api.patch(`/products/${id}`).send({ containerSize: '64' });

    const response = await changeUnitOffline();

    expect(response.body).toMatchObject({ unit: 'each', containerSize: '6' });
  });

  it('ignores the quantities of a unit change that a later one overrides', async () => {
    const { api, id, changeUnitOffline } = await createEditableProduct();
    const milliliters = { unit: 'ml', containerSize: '500', qtyOnHand: '900', reorderLevel: '100' };
    await api.patch(`/products/${id}`).send(milliliters);

    const response = await changeUnitOffline();

    expect(response.body).toMatchObject(milliliters);
  });
});
