import type { Page } from '@playwright/test';
import { clickButton, clickDialogButton } from '../support/controls.ts';
import { createProduct } from '../support/records.ts';
import { defineScenario } from '../support/scenario.ts';

async function openInventory(page: Page) {
  await page.getByRole('tab', { name: 'Inventory' }).click();
}

async function openProduct(page: Page, name: string) {
  await openInventory(page);
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name }).click();
  await page.getByRole('heading', { name: 'Stock history' }).waitFor();
}

defineScenario({ name: 'list', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openInventory(page);
  await page.getByText('Car Shampoo').waitFor();
  await capture('list');
  await page.getByRole('button', { name: 'Car Shampoo' }).click({ delay: 800 });
  await capture('product-actions');
  await clickDialogButton(page, 'Close');
  await page.getByRole('radio', { name: 'Low stock' }).click();
  await capture('list-low');
  await clickButton(page, 'Reorder list');
  await page.getByText('Estimated total').waitFor();
  await capture('reorder');
  await clickButton(page, 'Back');
  await page.getByRole('searchbox').fill('zeppelin');
  await capture('no-results');
  await clickButton(page, 'Filters');
  await capture('categories');
});

defineScenario({ name: 'empty', role: 'owner', shop: 'empty' }, async ({ page, capture }) => {
  await openInventory(page);
  await page.getByText('No products yet').waitFor();
  await capture('empty');
  await clickButton(page, 'Reorder list');
  await capture('reorder-empty');
  await clickButton(page, 'Back');
  await clickButton(page, 'Dilution calculator');
  await capture('calculator-manual');
  await page.getByRole('textbox', { name: 'Ratio' }).fill('2000');
  await capture('calculator-error');
  await clickButton(page, 'Back');
  await clickButton(page, 'Add product');
  await clickButton(page, 'Save');
  await capture('editor-errors');
});

defineScenario({ name: 'detail', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openProduct(page, 'Wheel Cleaner');
  await capture('detail');
  await page.getByRole('button', { name: 'Delete product' }).scrollIntoViewIfNeeded();
  await capture('detail-end');
  await clickButton(page, 'Delete product');
  await capture('delete-blocked');
  await clickDialogButton(page, 'Close');
  await clickButton(page, 'Edit product');
  await page.getByRole('textbox', { name: 'Brand' }).waitFor();
  await capture('editor');
  await page.getByRole('button', { name: 'Delete product' }).scrollIntoViewIfNeeded();
  await capture('editor-end');
});

defineScenario({ name: 'receive', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openInventory(page);
  await page.context().setOffline(true);
  await openProduct(page, 'Iron Remover');
  await clickButton(page, 'Receive');
  await page.getByRole('textbox', { name: 'Cost per container' }).fill('66.50');
  await capture('receive');
  await clickButton(page, 'Add to stock');
  await page.getByText('Waiting to sync').last().waitFor();
  await capture('detail-pending');
  await page.getByRole('button', { name: 'Delete product' }).scrollIntoViewIfNeeded();
  await capture('history-offline');
});

defineScenario({ name: 'count', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openProduct(page, 'Glass Cleaner');
  await capture('detail-negative');
  await clickButton(page, 'Count');
  await page.getByRole('radio', { name: '3/4' }).click();
  await capture('count');
});

defineScenario({ name: 'calculator', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openProduct(page, 'Engine Degreaser');
  await clickButton(page, 'Dilute');
  await page.getByText('Cost of this mix').waitFor();
  await capture('calculator');
  await page.getByRole('radio', { name: 'Add to water' }).click();
  await page.getByRole('radio', { name: '1:32' }).click();
  await capture('calculator-water');
  await page.getByRole('textbox', { name: 'Price charged' }).fill('25');
  await page.getByRole('progressbar', { name: 'Margin' }).scrollIntoViewIfNeeded();
  await capture('calculator-profit');
  await clickButton(page, /^Product,/);
  await capture('picker');
});

defineScenario({ name: 'detailer', role: 'detailer', shop: 'demo' }, async ({ page, capture }) => {
  await openInventory(page);
  await capture('detailer-list');
  await openProduct(page, 'All Purpose Cleaner');
  await capture('detailer-detail');
  await clickButton(page, 'Dilution calculator');
  await page.getByRole('textbox', { name: 'Container price' }).waitFor();
  await capture('detailer-calculator');
});

defineScenario(
  { name: 'metric', role: 'owner', shop: 'empty' },
  async ({ page, api, owner, capture }) => {
    await api.patch(`/shops/${owner.shop.id}`, { unitSystem: 'ml' });
    const name = 'Concentrated Citrus Pre-Wash and Traffic Film Remover, Professional Drum';
    const product = await createProduct(api, {
      name,
      brand: 'Northline Chemical Works',
      containerSize: '7040',
      costPerContainer: '1249.5',
      qtyOnHand: '12000',
      reorderLevel: '14080',
      defaultDilutionN: '128',
    });
    for (const delta of ['1', '2', '3', '4']) {
      await api.post('/stock-movements', { productId: product.id, reason: 'restock', delta });
    }
    await page.reload();
    await openProduct(page, name);
    await capture('metric-detail');
    await clickButton(page, 'See all: Stock history');
    await page.getByText('Opening stock').waitFor();
    await capture('metric-history');
    await clickButton(page, 'Back');
    await clickButton(page, 'Dilute');
    await capture('metric-calculator');
    await clickButton(page, 'Back');
    await clickButton(page, 'Back');
    await capture('metric-list');
  },
);

defineScenario(
  { name: 'deleted', role: 'owner', shop: 'empty' },
  async ({ page, api, capture }) => {
    const product = await createProduct(api);
    await page.route('**/api/stock-movements*', () => {});
    await page.reload();
    await openProduct(page, product.name);
    await clickButton(page, 'Delete product');
    await capture('delete');
    await clickDialogButton(page, 'Cancel');
    await capture('history-loading');
    await api.request('DELETE', `/products/${product.id}`);
    await page.getByText('This product was deleted').waitFor({ timeout: 30_000 });
    await capture('deleted');
  },
);

defineScenario(
  { name: 'detailer empty', role: 'detailer', shop: 'empty' },
  async ({ page, capture }) => {
    await openInventory(page);
    await capture('detailer-empty');
  },
);
