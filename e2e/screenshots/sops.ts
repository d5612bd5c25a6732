import type { Page } from '@playwright/test';
import { defineScenario } from '../support/scenario.ts';

async function openSops(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('dialog').getByRole('button', { name: /^SOP/ }).click();
}

defineScenario({ name: 'detailer', role: 'detailer', shop: 'demo' }, async ({ page, capture }) => {
  await page.getByRole('tab', { name: 'SOPs' }).click();
  await page.getByText('6 procedures').waitFor();
  await capture('detailer-list');
  await page.getByRole('searchbox').fill('zeppelin');
  await capture('no-results');
});

defineScenario({ name: 'owner', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openSops(page);
  await capture('list');
  await page.getByRole('button', { name: /^Two-Bucket Wash/ }).click();
  await page.getByRole('img', { name: 'Photo of step 2' }).waitFor();
  await capture('detail');
  await page.getByRole('button', { name: 'Photo of step 2' }).click();
  await capture('viewer');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await capture('editor');
  await page.getByRole('button', { name: 'Add a photo to step 3' }).click();
  await capture('photo-source');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Reorder' }).click();
  await capture('reorder');
});

defineScenario({ name: 'empty', role: 'owner', shop: 'empty' }, async ({ page, capture }) => {
  await openSops(page);
  await page.getByText('No SOPs yet').waitFor();
  await capture('empty');
  await page.getByRole('button', { name: 'Add SOP' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await capture('errors');
});
