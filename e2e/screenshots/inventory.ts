import type { Page } from '@playwright/test';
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

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

defineScenario({ name: 'list', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openInventory(page);
  await page.getByText('Car Shampoo').waitFor();
  await capture('list');
  await page.getByRole('radio', { name: 'Low stock' }).click();
  await capture('list-low');
  await pressButton(page, 'Reorder list');
  await page.getByText('Estimated total').waitFor();
  await capture('reorder');
  await pressButton(page, 'Back');
  await page.getByRole('searchbox').fill('zeppelin');
  await capture('no-results');
  await pressButton(page, 'Filters');
  await capture('categories');
});

defineScenario({ name: 'empty', role: 'owner', shop: 'empty' }, async ({ page, capture }) => {
  await openInventory(page);
  await page.getByText('No products yet').waitFor();
  await capture('empty');
  await pressButton(page, 'Reorder list');
  await capture('reorder-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Dilution calculator');
  await capture('calculator-manual');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add product');
  await pressButton(page, 'Save');
  await capture('editor-errors');
});

defineScenario({ name: 'detail', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openProduct(page, 'Wheel Cleaner');
  await capture('detail');
  await page.getByRole('button', { name: 'Delete product' }).scrollIntoViewIfNeeded();
  await capture('detail-end');
  await pressButton(page, 'Delete product');
  await capture('delete-blocked');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await pressButton(page, 'Edit product');
  await page.getByRole('textbox', { name: 'Brand' }).waitFor();
  await capture('editor');
});

defineScenario({ name: 'receive', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openInventory(page);
  await page.context().setOffline(true);
  await openProduct(page, 'Iron Remover');
  await pressButton(page, 'Receive');
  await page.getByRole('textbox', { name: 'Cost per container' }).fill('66.50');
  await capture('receive');
  await pressButton(page, 'Add to stock');
  await page.getByText('Waiting to sync').last().waitFor();
  await capture('detail-pending');
  await page.getByRole('button', { name: 'Delete product' }).scrollIntoViewIfNeeded();
  await capture('history-offline');
});

defineScenario({ name: 'count', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openProduct(page, 'Glass Cleaner');
  await capture('detail-negative');
  await pressButton(page, 'Count');
  await page.getByRole('radio', { name: '3/4' }).click();
  await capture('count');
});

defineScenario({ name: 'calculator', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openProduct(page, 'Engine Degreaser');
  await pressButton(page, 'Dilute');
  await page.getByText('Cost of this mix').waitFor();
  await capture('calculator');
  await page.getByRole('radio', { name: 'Add to water' }).click();
  await page.getByRole('radio', { name: '1:32' }).click();
  await capture('calculator-water');
  await page.getByRole('textbox', { name: 'Price charged' }).fill('25');
  await page.getByRole('progressbar', { name: 'Margin' }).scrollIntoViewIfNeeded();
  await capture('calculator-profit');
});

defineScenario({ name: 'detailer', role: 'detailer', shop: 'demo' }, async ({ page, capture }) => {
  await openInventory(page);
  await capture('detailer-list');
  await openProduct(page, 'All Purpose Cleaner');
  await capture('detailer-detail');
  await pressButton(page, 'Dilution calculator');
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
    await pressButton(page, 'See all: Stock history');
    await page.getByText('Opening stock').waitFor();
    await capture('metric-history');
    await pressButton(page, 'Back');
    await pressButton(page, 'Dilute');
    await capture('metric-calculator');
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await capture('metric-list');
  },
);
