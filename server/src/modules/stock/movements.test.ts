import { describe, expect, it } from 'vitest';
import { createMember, createProduct, createShop, get } from '../../../test/factories.ts';
import { clock } from '../../../test/testServer.ts';

/** Creates a product with 256 oz at 15:00, and sets the server's clock to 20:00. */
async function createStockedProduct() {
  const owner = await createShop();
  const { api } = owner;
  const { id: productId } = await createProduct(api, { qtyOnHand: '256' });
  clock.set('2030-06-03T20:00:00Z');
  return {
    ...owner,
    productId,
    postMovement: (time: string, movement: object) =>
      api
        .post('/stock-movements')
        .set('X-Edited-At', `2030-06-03T${time}:00Z`)
        .send({ productId, ...movement }),
    getProduct: () => get(api, `/products/${productId}`),
  };
}

describe('receiving stock', () => {
  it('adds to the stock and keeps the cost', async () => {
    const { postMovement, getProduct } = await createStockedProduct();

    await postMovement('16:00', { reason: 'restock', delta: '128' });

    expect(await getProduct()).toMatchObject({ qtyOnHand: '384', costPerContainer: '64' });
  });

  it('updates the cost when one is given', async () => {
    const { postMovement, getProduct } = await createStockedProduct();

    await postMovement('16:00', { reason: 'restock', delta: '128', costPerContainer: '31.99' });

    expect((await getProduct()).costPerContainer).toBe('31.99');
  });

  it('keeps a cost that was edited after the receipt', async () => {
    const { api, productId, postMovement, getProduct } = await createStockedProduct();
    await api.patch(`/products/${productId}`).send({ costPerContainer: '70' });

    await postMovement('16:00', { reason: 'restock', delta: '128', costPerContainer: '31.99' });

    expect((await getProduct()).costPerContainer).toBe('70');
  });

  it('adds a retried receipt once', async () => {
    const { postMovement, getProduct } = await createStockedProduct();
    const idempotencyKey = crypto.randomUUID();
    const postReceipt = () =>
      postMovement('16:00', { reason: 'restock', delta: '128' }).set(
        'Idempotency-Key',
        idempotencyKey,
      );

    await Promise.all([postReceipt(), postReceipt()]);

    expect((await getProduct()).qtyOnHand).toBe('384');
  });
});

describe('an invalid movement', () => {
  it.each([
    ['delta', { reason: 'restock', delta: '0' }],
    ['delta', { reason: 'restock', delta: 'two' }],
    ['delta', { reason: 'restock' }],
    ['delta', { reason: 'adjust', delta: '0' }],
    ['countedQty', { reason: 'adjust', countedQty: '-1' }],
    ['countedQty', { reason: 'adjust', countedQty: 'full' }],
    ['countedQty', { reason: 'adjust', countedQty: '1', delta: '1' }],
    ['countedQty', { reason: 'adjust' }],
    ['reason', { reason: 'job', delta: '-1' }],
  ])('names %s in %j', async (field, movement) => {
    const { postMovement } = await createStockedProduct();

    const response = await postMovement('16:00', movement);

    expect(response.body).toMatchObject({ status: 422, errors: [{ field }] });
  });
});

describe('counting stock', () => {
  it('records the difference with the counted quantity and its author', async () => {
    const { postMovement, user } = await createStockedProduct();

    const response = await postMovement('16:00', { reason: 'adjust', countedQty: '200' });

    expect(response.body).toMatchObject({ delta: '-56', countedQty: '200', userId: user.id });
  });

  it('clears the recount flag of negative stock', async () => {
    const { postMovement, getProduct } = await createStockedProduct();
    await postMovement('16:00', { reason: 'adjust', delta: '-300' });

    await postMovement('17:00', { reason: 'adjust', countedQty: '0' });

    expect(await getProduct()).toMatchObject({ qtyOnHand: '0', needsRecount: false });
  });

  it('is measured at its own time, so later movements stay in effect', async () => {
    const { postMovement, getProduct } = await createStockedProduct();
    await postMovement('18:00', { reason: 'restock', delta: '128' });

    await postMovement('16:00', { reason: 'adjust', countedQty: '200' });

    expect(await getProduct()).toMatchObject({ qtyOnHand: '328', needsRecount: false });
  });

  it('changes nothing when a later count has already arrived', async () => {
    const { postMovement, getProduct } = await createStockedProduct();
    await postMovement('18:00', { reason: 'adjust', countedQty: '100' });

    await postMovement('16:00', { reason: 'adjust', countedQty: '200' });

    expect((await getProduct()).qtyOnHand).toBe('100');
  });

  it('does not add the opening stock to a count dated before it', async () => {
    const { postMovement, getProduct } = await createStockedProduct();

    await postMovement('09:00', { reason: 'adjust', countedQty: '200' });

    expect((await getProduct()).qtyOnHand).toBe('200');
  });

  it('keeps a movement that arrives after a later count, and flags a recount', async () => {
    const { postMovement, getProduct } = await createStockedProduct();
    await postMovement('18:00', { reason: 'adjust', countedQty: '100' });

    await postMovement('16:00', { reason: 'adjust', delta: '-10' });

    expect(await getProduct()).toMatchObject({ qtyOnHand: '90', needsRecount: true });
  });

  it('is refused to a detailer', async () => {
    const { shop, productId } = await createStockedProduct();
    const detailer = await createMember(shop.id, 'detailer');

    const response = await detailer.api
      .post('/stock-movements')
      .send({ productId, reason: 'adjust', countedQty: '0' });

    expect(response.status).toBe(403);
  });
});

describe('stock history', () => {
  it("pages one product's movements, newest first", async () => {
    const { api, productId, postMovement } = await createStockedProduct();
    await createProduct(api, { name: 'Other' });
    await postMovement('18:00', { reason: 'restock', delta: '2' });
    await postMovement('16:00', { reason: 'restock', delta: '1' });
    const path = `/stock-movements?productId=${productId}&limit=2`;

    const firstPage = await get(api, path);
    const secondPage = await get(api, `${path}&cursor=${firstPage.nextCursor}`);

    const deltas = [firstPage, secondPage].map((page) => page.items.map(({ delta }) => delta));
    expect(deltas).toEqual([['2', '1'], ['256']]);
  });
});
