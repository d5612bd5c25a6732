import type { Page } from '@playwright/test';
import { openJob } from '../support/jobScreens.ts';
import { defineScenario } from '../support/scenario.ts';

async function openServices(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Services/ })
    .click();
}

defineScenario({ name: 'demo', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openServices(page);
  await page.getByText('8 services').waitFor();
  await capture('list');
  await page.getByRole('button', { name: /^Maintenance Wash/ }).click();
  await capture('editor');
  await page.getByRole('group', { name: 'Wheel Cleaner' }).scrollIntoViewIfNeeded();
  await capture('recipe');
  await page.getByText('Profit per hour').scrollIntoViewIfNeeded();
  await capture('profit');
  await page.getByRole('button', { name: 'Delete service' }).scrollIntoViewIfNeeded();
  await capture('sizes');
});

defineScenario({ name: 'empty', role: 'owner', shop: 'empty' }, async ({ page, capture }) => {
  await openServices(page);
  await page.getByText('No services yet').waitFor();
  await capture('empty');
  await page.getByRole('button', { name: 'Add service' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await capture('errors');
});

defineScenario({ name: 'lines', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openJob(page, 'Upcoming', 'Highlander');
  await page.getByRole('button', { name: 'Edit services' }).click();
  await page.getByRole('button', { name: 'Add service' }).click();
  await capture('picker');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Clay and Seal/ })
    .click();
  await capture('lines');
  await page.getByRole('button', { name: /^Clay and Seal/ }).click();
  await capture('line-sheet');
});
