import { chooseCsvFile, inventoryHeader, pressCsvAction } from '../support/csvFiles.ts';
import { createProduct } from '../support/records.ts';
import { defineScenario } from '../support/scenario.ts';

const inventoryCsv = `${inventoryHeader},Supplier
CIT-1,Citrus Cleaner,Cleaners,Northline,128,oz,70,256,48,,Bay Supply
WAX-1,Paste Wax,Cleaners,,128,oz,64,256,32,,
RIM-1,Acid-Free Wheel and Tire Cleaner Concentrate for Coated Rims,Wheels,Northline,1,gal,"$1,036.99",2,1,1:5,
BUG-1,Bug Remover,Cleaners,,-32,kg,12,32,8,,`;

const clientsCsv = `Name,Email,Phone,Year,Make,Model,Plate,Size
Maya Ortiz,maya@client.example,555 010 2233,2021,Mazda,CX-5,7KD 412,SUV
Maya Ortiz,maya@client.example,555 010 2233,2018,Ford,F-150,,Truck
Ben Okafor,ben@,,2019,Porsche,911,,Coupe`;

defineScenario(
  { name: 'inventory', role: 'owner', shop: 'empty' },
  async ({ page, api, capture }) => {
    const product = await createProduct(api, { sku: 'CIT-1', name: 'Citrus Cleaner' });
    await createProduct(api, { sku: 'WAX-1', name: 'Paste Wax' });
    await api.request('GET', '/inventory/export');
    await api.post('/stock-movements', { productId: product.id, reason: 'adjust', delta: '-40' });

    await pressCsvAction(page, 'inventory', 'Import CSV');
    await capture('start');
    await chooseCsvFile(page, 'PK\x03\x04', 'stock.xlsx');
    await page.getByText('was not imported').waitFor();
    await capture('refused');
    await chooseCsvFile(page, inventoryCsv, 'Stock list January.csv');
    await page.getByText('Bug Remover').waitFor();
    await capture('preview');
    await page.getByRole('radio', { name: /^Update/ }).click();
    await capture('updates');
    await page.getByRole('radio', { name: /^New/ }).click();

    await page.route('**/confirm', async (route) => {
      await capture('progress');
      await route.continue();
    });
    await page.getByRole('button', { name: 'Import 3 rows' }).click();
    await page.getByText('3 rows imported').waitFor({ timeout: 60_000 });
    await capture('summary');
  },
);

defineScenario({ name: 'clients', role: 'owner', shop: 'empty' }, async ({ page, capture }) => {
  await pressCsvAction(page, 'clients', 'Import CSV');
  await chooseCsvFile(page, clientsCsv, 'customers.csv');
  await page.getByText('Ben Okafor').waitFor();
  await capture('clients');
  await page.context().setOffline(true);
  await page.getByText('Importing needs a connection').waitFor();
  await capture('offline');
});

defineScenario({ name: 'menu', role: 'owner', shop: 'empty' }, async ({ page, capture }) => {
  await page.getByRole('tab', { name: 'Inventory' }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await capture('menu');
  await page.route('**/api/inventory/export', (route) => route.abort());
  await page.getByRole('button', { name: 'Export CSV' }).click();
  await page.getByText('No connection').waitFor();
  await capture('export-failed');
});
