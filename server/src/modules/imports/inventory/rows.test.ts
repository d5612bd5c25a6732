import { describe, expect, it } from 'vitest';
import {
  createInventoryCsv,
  createStockedShop,
  findProduct,
  importCsv,
  listErrors,
  listItems,
  previewCsv,
} from '../../../../test/csvImports.ts';
import { createDraftEstimate, createProduct, createShop } from '../../../../test/factories.ts';

describe('the cells of an inventory row', () => {
  it.each([
    ['1,gal,30,2,0.5,', { unit: 'oz', containerSize: '128', qtyOnHand: '256', reorderLevel: '64' }],
    ['5,Litres,30,7.5,,', { unit: 'ml', containerSize: '5000', qtyOnHand: '7500' }],
    ['1 gal,oz,30,2 qt,,', { unit: 'oz', containerSize: '128', qtyOnHand: '64' }],
    ['500ml,,30,,,', { unit: 'ml', containerSize: '500', qtyOnHand: '0' }],
    ['16,ｏｚ,9,,,', { unit: 'oz' }],
    ['16,oz,USD 9.5,,,', { costPerContainer: '9.5' }],
    ['16,oz,$ -,,,', { costPerContainer: '0' }],
    ['16,oz,9,0.30000000000000004,,', { qtyOnHand: '0.3' }],
    ['16,oz,9,,,neat', { defaultDilutionN: '0' }],
    ['16,oz,9,,,N/A', { defaultDilutionN: null }],
    ['16,oz,9,,,01:05:00', { defaultDilutionN: '5' }],
  ])('reads %s', async (cells, expected) => {
    const { api } = await createShop();

    await importCsv(api, createInventoryCsv(`W-1,Wax,,,${cells}`));

    expect(await findProduct(api, 'W-1')).toMatchObject(expected);
  });

  it('quotes only the first 200 characters of a cell in its error', async () => {
    const { api } = await createShop();

    const preview = await previewCsv(api, createInventoryCsv(`W-1,${'a'.repeat(900)},,,16,oz,9`));

    expect(preview.rows[0].errors).toMatchObject([{ value: `${'a'.repeat(200)}…` }]);
  });

  it.each([
    ['0,oz,9,,,', 'not_positive containerSize'],
    [',oz,9,,,', 'required containerSize'],
    ['1 gal,,9,,,', 'required unit'],
    ['16 oz,each,9,,,', 'unit_mismatch containerSize'],
    ['#DIV/0!,oz,9,,,', 'not_a_number containerSize'],
    ['16,oz,5k,,,', 'not_a_number costPerContainer'],
    ['16,oz,1000000000,,,', 'too_large costPerContainer'],
    ['16,oz,9,-1,,', 'negative qtyOnHand'],
    ['16,oz,9,2 bottles,,', 'unsupported_unit qtyOnHand'],
    ['16,oz,9,,,1001', 'too_large defaultDilutionN'],
    ['16,oz,9,,,2:5', 'not_a_ratio defaultDilutionN'],
    ['16,oz,9,,,10%', 'not_a_ratio defaultDilutionN'],
    ['6,each,9,,,5', 'dilution_not_allowed defaultDilutionN'],
    ['16,oz,19,50,16,4,0', 'too_many_cells'],
  ])('refuses %s with %s', async (cells, expected) => {
    const { api } = await createShop();

    const preview = await previewCsv(api, createInventoryCsv(`W-1,Wax,,,${cells}`));

    expect(listErrors(preview)).toEqual([`2 ${expected}`]);
  });

  it('refuses a name of 81 characters', async () => {
    const { api } = await createShop();

    const preview = await previewCsv(api, createInventoryCsv(`,${'x'.repeat(81)},,,1,oz,1,,,`));

    expect(listErrors(preview)).toEqual(['2 too_long name']);
  });
});

describe('matching a row to a product', () => {
  async function previewAgainst(products, csv) {
    const { api } = await createShop();
    for (const product of products) await createProduct(api, { name: 'Wax', ...product });
    return previewCsv(api, csv);
  }

  it('matches a row without a SKU by name, ignoring case', async () => {
    const preview = await previewAgainst([{ sku: 'W-1' }], 'name,cost\nWAX,9');

    expect(preview.rows).toMatchObject([{ status: 'update', sublabel: 'W-1' }]);
  });

  it('sees no change in a name that was pasted with a no-break space', async () => {
    const preview = await previewAgainst([{ name: 'Paste Wax' }], 'name\nPaste\u00A0Wax');

    expect(preview.rows).toMatchObject([{ status: 'update', changes: [] }]);
  });

  it('prefers the product without a SKU', async () => {
    const preview = await previewAgainst([{ sku: 'W-1' }, {}], 'name,cost\nWax,9');

    expect(preview.rows).toMatchObject([{ status: 'update', sublabel: '' }]);
  });

  it('gives a SKU to a product that has none', async () => {
    const preview = await previewAgainst([{}], 'sku,name\nW-1,Wax');

    expect(preview.rows[0].changes).toEqual([{ field: 'sku', oldValue: null, newValue: 'W-1' }]);
  });

  it('matches a SKU whose leading zeros a spreadsheet dropped', async () => {
    const preview = await previewAgainst([{ sku: '00731' }], 'sku,name\n731,Wax');

    expect(preview.rows).toMatchObject([{ status: 'update', changes: [] }]);
  });

  it('refuses a name that several SKUs share', async () => {
    const preview = await previewAgainst([{ sku: 'W-1' }, { sku: 'W-2' }], 'name,cost\nWax,9');

    expect(listErrors(preview)).toEqual(['2 ambiguous_product name']);
  });

  it('refuses two rows that reach one product by SKU and by name', async () => {
    const preview = await previewAgainst([{ sku: 'W-1' }], 'sku,name,cost\nW-1,,8\n,Wax,9');

    expect(listErrors(preview)).toEqual(['2 duplicate_product', '3 duplicate_product']);
  });

  it('never matches an archived product', async () => {
    const { api, product } = await createStockedShop();
    await api.delete(`/products/${product.id}`).expect(204);

    const preview = await importCsv(api, createInventoryCsv('CIT-1,Citrus,,,16,oz,9,,,'));

    expect(preview.newCount).toBe(1);
  });
});

describe('a row that changes the unit', () => {
  it('is refused once a recipe uses the product', async () => {
    const { api } = await createDraftEstimate();

    const csv = createInventoryCsv(',All Purpose Cleaner,,,3785,ml,64,7570,900,');

    expect(listErrors(await previewCsv(api, csv))).toEqual(['2 unit_locked unit']);
  });

  it('must give the quantities again', async () => {
    const { api } = await createStockedShop();

    const preview = await previewCsv(api, 'sku,unit,container_size,reorder_level\nCIT-1,ml,3785,0');

    expect(listErrors(preview)).toEqual(['2 required_for_unit_change qtyOnHand']);
  });

  it('writes off the old stock and opens the new, each in its own unit', async () => {
    const { api } = await createStockedShop();

    await importCsv(api, createInventoryCsv('CIT-1,,,,3785,ml,,7570,900,'));

    const movements = await listItems(api, '/stock-movements');
    expect(movements.map(({ delta, unit }) => `${delta} ${unit}`).sort()).toEqual([
      '-256 oz',
      '256 oz',
      '7570 ml',
    ]);
  });

  it('drops the dilution when the new unit is each', async () => {
    const { api } = await createStockedShop();

    await importCsv(api, createInventoryCsv('CIT-1,,,,128,each,,12,2,'));

    expect(await findProduct(api, 'CIT-1')).toMatchObject({
      unit: 'each',
      qtyOnHand: '12',
      defaultDilutionN: null,
    });
  });

  it("converts litres to the product's own unit instead", async () => {
    const { api } = await createStockedShop();

    await importCsv(api, 'sku,unit,qty_on_hand\nCIT-1,L,1');

    expect(await findProduct(api, 'CIT-1')).toMatchObject({ unit: 'oz', qtyOnHand: '33.814023' });
  });
});
