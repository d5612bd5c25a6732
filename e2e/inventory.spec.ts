import type { Page } from '@playwright/test';
import type { ApiClient, Schemas } from '../dev/api/apiClient.ts';
import { clickButton } from './support/controls.ts';
import { getDeviceState } from './support/deviceState.ts';
import { expect, test } from './support/fixtures.ts';
import { createProduct, createScheduledJob } from './support/records.ts';

function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

function openInventory(page: Page) {
  return page.getByRole('tab', { name: 'Inventory' }).click();
}

async function openProduct(page: Page) {
  await openInventory(page);
  await page.getByRole('button', { name: 'All Purpose Cleaner' }).click();
}

/** Polls the server for the shop's only product. */
function expectStoredProduct(api: ApiClient) {
  return expect.poll(async () => {
    const { items } = await api.get<{ items: Schemas['Product'][] }>('/products');
    return items[0] ?? {};
  });
}

test('acceptance check 4: 128 oz at 64.00 and 1:10 costs 0.5000 and 0.0455 per oz', async ({
  owner,
  api,
  openApp,
}) => {
  await createProduct(api, {
    containerSize: '128',
    costPerContainer: '64.00',
    defaultDilutionN: '4',
  });
  const page = await openApp(owner);
  await openInventory(page);
  await clickButton(page, 'Dilution calculator');
  await clickButton(page, 'Product');
  await page.getByRole('dialog').getByText('All Purpose Cleaner').click();

  await page.getByRole('radio', { name: '1:10', exact: true }).click();

  await expect(page.getByText('$0.5000 per oz')).toBeVisible();
  await expect(page.getByText('$0.0455 per oz')).toBeVisible();
});

test('adds a product whose size is in gallons', async ({ owner, api, openApp }) => {
  const page = await openApp(owner);
  await openInventory(page);
  await clickButton(page, 'Add product');
  await fillField(page, 'Name', 'Tire Dressing');
  await fillField(page, 'Container size', '1');
  await clickButton(page, 'Unit for Container size, oz');
  await clickButton(page, 'Gallons');
  await fillField(page, 'Cost per container', '38');
  await fillField(page, 'Quantity on hand', '256');

  await clickButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Tire Dressing' })).toContainText('2 bottles');
  await expectStoredProduct(api).toMatchObject({
    containerSize: '128',
    unit: 'oz',
    qtyOnHand: '256',
  });
});

test('receives containers at a new cost, and lists them in the history', async ({
  owner,
  api,
  openApp,
}) => {
  await createProduct(api, { qtyOnHand: '10' });
  const page = await openApp(owner);
  await openProduct(page);
  await clickButton(page, 'Receive');
  await clickButton(page, 'Increase Containers received');
  await fillField(page, 'Cost per container', '31.99');
  await page.getByText('2 × 1 gal at $31.99').waitFor();

  await clickButton(page, 'Add to stock');

  await expect(page.getByText('+256 oz')).toBeVisible();
  await expectStoredProduct(api).toMatchObject({ qtyOnHand: '266', costPerContainer: '31.99' });
});

test('a count made offline clears the recount flag', async ({ owner, api, openApp }) => {
  const { id } = await createProduct(api, { qtyOnHand: '10' });
  await api.post('/stock-movements', { productId: id, reason: 'adjust', delta: '-14' });
  const page = await openApp(owner);
  await openProduct(page);
  await page.getByText('Stock is below zero').waitFor();
  await page.context().setOffline(true);
  await clickButton(page, 'Count');
  await clickButton(page, 'Increase Full bottles (1 gal)');
  await page.getByRole('radio', { name: '1/2' }).click();

  await clickButton(page, 'Save count');

  await expect(page.getByText('Stock is below zero')).toBeHidden();
  await page.context().setOffline(false);
  await expectStoredProduct(api).toMatchObject({ qtyOnHand: '192', needsRecount: false });
});

test('the reorder list shows a short job, shares the order and receives it', async ({
  owner,
  api,
  openApp,
}) => {
  const { product } = await createScheduledJob(api);
  await api.post('/stock-movements', {
    productId: product.id,
    reason: 'adjust',
    countedQty: '0.5',
  });
  const page = await openApp(owner);
  await openInventory(page);
  await clickButton(page, 'Reorder list');
  await expect(page.getByText('All Purpose Cleaner: 1.5 oz short')).toBeVisible();

  await clickButton(page, 'Share list');
  await expect
    .poll(() => getDeviceState(page, 'sharedTexts'))
    .toEqual([expect.stringContaining('1 × 1 gal: All Purpose Cleaner')]);

  await clickButton(page, 'Receive All Purpose Cleaner');
  await clickButton(page, 'Add to stock');
  await expect(page.getByText('Nothing to reorder')).toBeVisible();
});

test('renders only a screenful of a list that another screen covers', async ({
  owner,
  api,
  openApp,
}) => {
  for (let number = 100; number < 200; number++) {
    await createProduct(api, { name: `Product ${number}` });
  }
  const page = await openApp(owner);
  await page.getByRole('tab', { name: 'Inventory' }).click();

  await page.getByText('Product 100').click();
  await page.getByRole('heading', { name: 'Product 100' }).waitFor();
  await page.getByText('Opening stock').waitFor();

  expect(await page.getByText(/^Product \d+$/).count()).toBeLessThan(50);
});
