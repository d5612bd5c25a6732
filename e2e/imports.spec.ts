import type { Schemas } from '../dev/api/apiClient.ts';
import {
  chooseCsvFile,
  inventoryHeader,
  pressCsvAction,
  readSharedFile,
} from './support/csvFiles.ts';
import { expect, test } from './support/fixtures.ts';
import { createProduct } from './support/records.ts';

test('acceptance check 6: a file previews as 2 new, 1 update and 1 error, and confirming applies 3 rows', async ({
  owner,
  api,
  openApp,
}) => {
  await createProduct(api, { sku: 'CIT-1', name: 'Citrus Cleaner' });
  const page = await openApp(owner);
  await pressCsvAction(page, 'inventory', 'Import CSV');

  await chooseCsvFile(
    page,
    `${inventoryHeader}
RIM-1,Rim Gel,Wheels,,128,oz,36.99,128,32,5
PAD-3,Wool Pad,Pads,,6,each,24,12,2,
CIT-1,Citrus Cleaner,Cleaners,,128,oz,70,256,32,
BUG-1,Bug Remover,Cleaners,,-32,oz,12,32,8,`,
  );

  for (const name of ['New, 2', 'Update, 1', 'Error, 1']) {
    await expect(page.getByRole('radio', { name })).toBeVisible();
  }
  await expect(page.getByText('$64.00 → $70.00')).toBeVisible();
  await expect(page.getByText('Line 5 · BUG-1')).toBeVisible();
  await expect(page.getByText('Container size is -32. It cannot be negative.')).toBeVisible();

  await page.getByRole('button', { name: 'Import 3 rows' }).click();

  await expect(page.getByText('3 rows imported')).toBeVisible();
  const products = await api.list<Schemas['Product']>('/products');
  expect(products.map(({ sku, costPerContainer }) => `${sku} ${costPerContainer}`).sort()).toEqual([
    'CIT-1 70',
    'PAD-3 24',
    'RIM-1 36.99',
  ]);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('Rim Gel')).toBeVisible();
});

test('acceptance check 12: importing an export unchanged gives only updates with no changes', async ({
  owner,
  api,
  openApp,
}) => {
  await createProduct(api, { sku: 'CIT-1', defaultDilutionN: '10' });
  await createProduct(api, { name: '=Glacé, "5" pad', unit: 'each', qtyOnHand: '2.125' });
  const productsBefore = await api.list('/products');
  const page = await openApp(owner);

  const file = await readSharedFile(page, () => pressCsvAction(page, 'inventory', 'Export CSV'));
  await pressCsvAction(page, 'inventory', 'Import CSV');
  await chooseCsvFile(page, file);

  for (const name of ['New, 0', 'Update, 2', 'Error, 0']) {
    await expect(page.getByRole('radio', { name })).toBeVisible();
  }
  await expect(page.getByText('No changes')).toHaveCount(2);
  await page.getByRole('button', { name: 'Import 2 rows' }).click();
  await page.getByText('2 rows imported').waitFor();
  expect(await api.list('/products')).toEqual(productsBefore);
});

test('the preview of 5,000 rows renders only the rows in view', async ({ owner, openApp }) => {
  const rows = Array.from(
    { length: 5000 },
    (_, index) => `P-${index},Wax ${index},,,16,oz,9,16,4,`,
  );
  const page = await openApp(owner);
  await pressCsvAction(page, 'inventory', 'Import CSV');

  await chooseCsvFile(page, [inventoryHeader, ...rows].join('\n'));

  await page.getByText('Line 2 · P-0').waitFor();
  expect(await page.getByText(/^Line \d+/).count()).toBeLessThan(30);
});

test('a filled-in clients template adds a client with a vehicle', async ({ owner, openApp }) => {
  const page = await openApp(owner);
  const template = await readSharedFile(page, () =>
    pressCsvAction(page, 'clients', 'Download template'),
  );
  await pressCsvAction(page, 'clients', 'Import CSV');

  await chooseCsvFile(page, `${template.toString()}Maya Ortiz,,555 0101,,,2021,Mazda,CX-5`);
  await page.getByRole('button', { name: 'Import 1 row' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: /Maya Ortiz.*Mazda CX-5/ })).toBeVisible();
});
