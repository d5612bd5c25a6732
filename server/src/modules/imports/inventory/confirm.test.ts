import { describe, expect, it } from 'vitest';
import {
  confirmPreview,
  createInventoryCsv,
  createStockedShop,
  exportCsv,
  findProduct,
  importCsv,
  listErrors,
  listItems,
  previewCsv,
  uploadCsv,
} from '../../../../test/csvImports.ts';
import {
  createMember,
  createProduct,
  createShop,
  createStartedJob,
  get,
  post,
} from '../../../../test/factories.ts';
import { clock } from '../../../../test/testServer.ts';

const NEW_PRODUCT_CSV = createInventoryCsv('W-1,Wax,,,16,oz,9,32,,');
const DAY_MS = 24 * 60 * 60 * 1000;

function moveStock(api, product, fields) {
  clock.advance(1000);
  return post(api, '/stock-movements', { productId: product.id, reason: 'adjust', ...fields });
}

async function getQtyOnHand(api, product) {
  return (await get(api, `/products/${product.id}`)).qtyOnHand;
}

describe('confirming an inventory preview', () => {
  it('is what changes the shop: a preview does not', async () => {
    const { api } = await createShop();

    await previewCsv(api, NEW_PRODUCT_CSV);

    expect(await listItems(api, '/products')).toEqual([]);
  });

  it('writes one import movement for a new quantity', async () => {
    const { api, product } = await createStockedShop();
    clock.advance(1000);

    await importCsv(api, 'sku,qty_on_hand\nCIT-1,0');

    expect(await getQtyOnHand(api, product)).toBe('0');
    expect(await listItems(api, '/stock-movements')).toMatchObject([
      { reason: 'import', delta: '-256' },
      { reason: 'import', delta: '256' },
    ]);
  });

  it('applies once and repeats its summary for simultaneous requests', async () => {
    const { api } = await createShop();
    const preview = await previewCsv(api, NEW_PRODUCT_CSV);
    const confirm = () => api.post(`/inventory/import/${preview.id}/confirm`);

    const responses = await Promise.all([confirm(), confirm()]);

    expect(responses.map((response) => response.body.newCount)).toEqual([1, 1]);
    expect(await listItems(api, '/stock-movements')).toHaveLength(1);
  });

  it('sends changed products to phones, and no unchanged one', async () => {
    const { api } = await createStockedShop();
    await importCsv(api, NEW_PRODUCT_CSV);
    const { cursor } = await get(api, '/sync');

    await importCsv(api, 'sku,cost\nCIT-1,64\nW-1,10');

    expect((await get(api, `/sync?cursor=${cursor}`)).changes.products).toMatchObject([
      { sku: 'W-1' },
    ]);
  });

  it('wins over an older edit that arrives later', async () => {
    const { api, product } = await createStockedShop();
    clock.advance(60_000);
    await importCsv(api, 'sku,cost\nCIT-1,70');

    const response = await api
      .patch(`/products/${product.id}`)
      .set('X-Edited-At', '2030-06-03T15:00:30Z')
      .send({ costPerContainer: '50' });

    expect(response.body.costPerContainer).toBe('70');
  });

  it('keeps the edit times of the fields that it does not change', async () => {
    const { api, product } = await createStockedShop();
    clock.advance(60_000);
    await api.patch(`/products/${product.id}`).send({ brand: 'Newer' }).expect(200);
    await importCsv(api, 'sku,cost\nCIT-1,70');

    const response = await api
      .patch(`/products/${product.id}`)
      .set('X-Edited-At', '2030-06-03T15:00:30Z')
      .send({ brand: 'Older' });

    expect(response.body.brand).toBe('Newer');
  });

  it("gives a 404 for another shop's preview", async () => {
    const preview = await previewCsv((await createShop()).api, NEW_PRODUCT_CSV);
    const { api } = await createShop();

    expect((await api.post(`/inventory/import/${preview.id}/confirm`)).status).toBe(404);
  });

  it('is refused to a detailer, as is the export', async () => {
    const { api } = await createMember((await createShop()).shop.id, 'detailer');

    expect((await uploadCsv(api, NEW_PRODUCT_CSV)).status).toBe(403);
    expect((await api.get('/inventory/export')).status).toBe(403);
  });
});

describe('a quantity from a recent export or import', () => {
  async function exportThenUse(rtuAmount) {
    const { api, job, product } = await createStartedJob({ rtuAmount, dilutionN: '0' });
    const csv = await exportCsv(api);
    await post(api, `/jobs/${job.id}/complete`);
    return { api, product, csv };
  }

  it('does not undo the job that used the product since', async () => {
    const { api, product, csv } = await exportThenUse('40');

    const preview = await importCsv(api, csv.replace(',64,', ',70,'));

    expect(preview.rows[0].staleQuantity).toEqual({ fileQty: '256', qtyOnHand: '216' });
    expect(await get(api, `/products/${product.id}`)).toMatchObject({
      costPerContainer: '70',
      qtyOnHand: '216',
    });
  });

  it("is applied when the user takes the file's value", async () => {
    const { api, product, csv } = await exportThenUse('40');

    await confirmPreview(api, await previewCsv(api, csv), 'inventory', {
      shouldApplyFileQty: true,
    });

    expect(await getQtyOnHand(api, product)).toBe('256');
  });

  it('does not undo movements when the first import is repeated', async () => {
    const { api, product } = await createStockedShop();
    await moveStock(api, product, { delta: '-40' });

    await importCsv(api, 'sku,qty_on_hand\nCIT-1,256');

    expect(await getQtyOnHand(api, product)).toBe('216');
  });

  it('counts as new after 90 days', async () => {
    const { api, product } = await createStockedShop();
    clock.advance(45 * DAY_MS);
    await moveStock(api, product, { delta: '-40' });
    clock.advance(46 * DAY_MS);

    await importCsv(api, 'sku,qty_on_hand\nCIT-1,256');

    expect(await getQtyOnHand(api, product)).toBe('256');
  });

  it('may be negative', async () => {
    const { api } = await exportThenUse('259');

    const csv = await exportCsv(api);

    expect(csv).toContain(',64,-3,32,');
    expect((await previewCsv(api, csv)).rows).toMatchObject([{ status: 'update', changes: [] }]);
  });

  it('is no error when it is negative and the product has been counted since', async () => {
    const { api, product } = await exportThenUse('259');
    const csv = await exportCsv(api);
    await moveStock(api, product, { countedQty: '10' });

    expect(listErrors(await previewCsv(api, csv))).toEqual([]);
  });
});

describe('a preview that is confirmed after the shop changed', () => {
  it('keeps an edit to a field that the preview showed as unchanged', async () => {
    const { api, product } = await createStockedShop();
    const preview = await previewCsv(api, 'sku,name,cost\nCIT-1,Citrus Cleaner,70');
    await api.patch(`/products/${product.id}`).send({ name: 'Orange Cleaner' }).expect(200);

    await confirmPreview(api, preview);

    expect(await findProduct(api, 'CIT-1')).toMatchObject({
      name: 'Orange Cleaner',
      costPerContainer: '70',
    });
  });

  it('keeps the stock that was used since', async () => {
    const { api, product } = await createStockedShop();
    const preview = await previewCsv(api, 'sku,qty_on_hand\nCIT-1,300');
    await moveStock(api, product, { delta: '-40' });

    await confirmPreview(api, preview);

    expect(await getQtyOnHand(api, product)).toBe('260');
  });

  it('keeps a count that was taken since', async () => {
    const { api, product } = await createStockedShop();
    const preview = await previewCsv(api, 'sku,qty_on_hand\nCIT-1,300');
    await moveStock(api, product, { countedQty: '100' });

    await confirmPreview(api, preview);

    expect(await getQtyOnHand(api, product)).toBe('100');
  });

  it("ends at the later file's quantity when two previews are both confirmed", async () => {
    const { api, product } = await createStockedShop();
    const firstPreview = await previewCsv(api, 'sku,qty_on_hand\nCIT-1,300');
    clock.advance(1000);
    const secondPreview = await previewCsv(api, 'sku,qty_on_hand\nCIT-1,400');
    clock.advance(1000);

    await confirmPreview(api, firstPreview);
    await confirmPreview(api, secondPreview);

    expect(await getQtyOnHand(api, product)).toBe('400');
  });

  it('updates a product that was created since instead of duplicating it', async () => {
    const { api } = await createShop();
    const preview = await previewCsv(api, NEW_PRODUCT_CSV);
    clock.advance(1000);
    await createProduct(api, { sku: 'w-1', qtyOnHand: '5' });

    await confirmPreview(api, preview);

    expect(await listItems(api, '/products')).toMatchObject([
      { sku: 'w-1', name: 'Wax', qtyOnHand: '32' },
    ]);
  });

  it.each([
    ['was deleted', (api, path) => api.delete(path)],
    [
      'changed its unit',
      (api, path) =>
        api.patch(path).send({ unit: 'ml', containerSize: '1', qtyOnHand: '1', reorderLevel: '1' }),
    ],
  ])('skips and reports a row whose product %s', async (_description, changeProduct) => {
    const { api, product } = await createStockedShop();
    const preview = await previewCsv(api, 'sku,qty_on_hand\nCIT-1,300');
    await changeProduct(api, `/products/${product.id}`);

    expect(await confirmPreview(api, preview)).toMatchObject({
      updateCount: 0,
      errorCount: 1,
      outdatedLineNumbers: [2],
    });
  });

  it('skips and reports a row whose new SKU another product has taken', async () => {
    const { api } = await createShop();
    await createProduct(api, { name: 'Wax' });
    const preview = await previewCsv(api, 'sku,name\nW-1,Wax');
    await createProduct(api, { sku: 'W-1' });

    expect((await confirmPreview(api, preview)).outdatedLineNumbers).toEqual([2]);
  });
});
