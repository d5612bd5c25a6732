import { describe, expect, it } from 'vitest';
import {
  createInventoryCsv,
  createStockedShop,
  exportCsv,
  findProduct,
  importCsv,
  INVENTORY_HEADER,
  listErrors,
  listItems,
  previewCsv,
  uploadCsv,
} from '../../../../test/csvImports.ts';
import { createShop } from '../../../../test/factories.ts';

describe('inventory files', () => {
  it("reads Excel's CSV UTF-8, with its BOM, CRLF and empty row", async () => {
    const { api } = await createStockedShop();
    const lines = [
      `\uFEFF${INVENTORY_HEADER}`,
      'CIT-1,Citrus Cleaner,Cleaners,Northline,128,oz,66.00,256,32,10',
      'GLZ-1,Glacé Glaze™,Polish,,16,oz,12,16,4,0',
      ',,,,,,,,,',
    ];

    const preview = await importCsv(api, lines.join('\r\n'));

    expect(preview.rows).toMatchObject([
      {
        status: 'update',
        changes: [{ field: 'costPerContainer', oldValue: '64', newValue: '66' }],
      },
      { status: 'new' },
    ]);
    expect((await findProduct(api, 'GLZ-1')).name).toBe('Glacé Glaze™');
  });

  it('reads semicolons and decimal commas', async () => {
    const { api } = await createStockedShop();
    const header = INVENTORY_HEADER.replaceAll(',', ';');

    await importCsv(api, `sep=;\n${header}\nSEA-1;Quick Seal;Protection;;750;ml;19,50;1500;250;0`);

    expect((await findProduct(api, 'SEA-1')).costPerContainer).toBe('19.5');
  });

  it('reads a table as a person types it', async () => {
    const { api } = await createStockedShop();
    const lines = [
      'Shelf count, spring',
      '',
      'Name, SKU ,Category,Container Size,Unit,Cost per container,Qty on hand,Default dilution N',
      'Rim Gel,RIM-1,Wheels,128,fl oz,$36.99,128,1:5',
      '3" Wool Pad,PAD-3,Pads,6,Each,24,12,',
      'Window Mist,WIN-1,Glass,32,OZ,"$1,024.50",64,10:1',
    ];

    await importCsv(api, lines.join('\n'));

    const skus = ['RIM-1', 'PAD-3', 'WIN-1'];
    expect(await Promise.all(skus.map((sku) => findProduct(api, sku)))).toMatchObject([
      { unit: 'oz', costPerContainer: '36.99', defaultDilutionN: '5', reorderLevel: '0' },
      { unit: 'each', costPerContainer: '24', defaultDilutionN: null, name: '3" Wool Pad' },
      { unit: 'oz', costPerContainer: '1024.5', defaultDilutionN: '10' },
    ]);
  });

  it('keeps the values of blank cells and missing columns, and the spelling of the SKU', async () => {
    const { api, product } = await createStockedShop();

    await importCsv(api, 'sku,cost_per_container,qty_on_hand\ncit-1,70,');

    expect(await findProduct(api, 'CIT-1')).toEqual({ ...product, costPerContainer: '70' });
  });

  it('keeps two sizes of one product apart, and rows without a SKU too', async () => {
    const { api, product } = await createStockedShop();
    const csv = createInventoryCsv(
      'CIT-2,Citrus Cleaner,Cleaners,Northline,16,oz,12,32,16,10',
      ',Clay Mitt,Decon,,1,each,8,5,1,',
      ',Trim Gel,Trim,,16,oz,9,16,4,0',
    );

    expect((await importCsv(api, csv)).newCount).toBe(3);
    expect(await findProduct(api, 'CIT-1')).toEqual(product);
  });

  it('reports each bad row with its line and cause, and applies the rest', async () => {
    const { api } = await createShop();
    const csv = createInventoryCsv(
      'BUG-1,Bug Remover,Cleaners,,-128,oz,40,0,0,4',
      'SUD-1,Suds,Wash,,128,oz,30,128,0,10',
      'SUD-1,Suds,Wash,,128,oz,32,128,0,10',
      '7.31004E+11,Paste Wax,Protection,,16,oz,19,16,4,0',
      'POW-1,Wash Powder,Wash,,11,kg,90,11,1,0',
      'RIN-1,Rinseless Wash,Wash,,128,oz,32,128,32,256',
    );

    expect(listErrors(await importCsv(api, csv))).toEqual([
      '2 negative containerSize',
      '3 duplicate_product',
      '4 duplicate_product',
      '5 exponent_notation sku',
      '6 unsupported_unit unit',
    ]);
    expect(await listItems(api, '/products')).toMatchObject([{ sku: 'RIN-1' }]);
  });

  it('stores formulas as typed and exports them as text', async () => {
    const { api } = await createShop();

    await importCsv(api, createInventoryCsv('FX-1,=2*3,@Bay,-North,16,oz,10,16,4,0'));

    expect(await findProduct(api, 'FX-1')).toMatchObject({ name: '=2*3', brand: '-North' });
    expect(await exportCsv(api)).toContain("FX-1,'=2*3,'@Bay,'-North,16,oz,10,16,4,0");
  });

  it('refuses a size of 7,040 when nothing shows the number format', async () => {
    const { api } = await createShop();

    const preview = await previewCsv(api, createInventoryCsv('D-1,Drum,,,"7,040",oz,400,0,0,'));

    expect(preview.rows[0].errors).toMatchObject([
      { code: 'ambiguous_number', field: 'containerSize', value: '7,040' },
    ]);
  });

  it.each([
    ['csv_too_many_rows', `name\n${'Wax\n'.repeat(5001)}`],
    ['csv_too_large', `name\n${'x'.repeat(2 * 1024 * 1024)}`],
    ['csv_empty', ''],
    ['csv_is_workbook', Buffer.from('504b03041400060008', 'hex')],
    ['csv_not_utf8', Buffer.from(createInventoryCsv('G-1,Glacé,,,16,oz,9,0,0,'), 'latin1')],
  ])('refuses a whole file with %s', async (code, file) => {
    const { api } = await createShop();

    const response = await uploadCsv(api, file);

    expect(response.body.code).toBe(code);
  });

  it('offers a template of the ten headings', async () => {
    const { api } = await createShop();

    const response = await api.get('/inventory/template');

    expect(response.text).toBe(`\uFEFF${INVENTORY_HEADER}\r\n`);
  });
});
