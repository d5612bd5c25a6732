import { clickButton, openDestination } from '../support/controls.ts';
import { defineScenario } from '../support/scenario.ts';

defineScenario({ name: 'reports', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openDestination(page, 'Reports');
  await page.getByText('Stock value').waitFor();
  await capture('month');
  await page.getByRole('radio', { name: 'Week' }).click();
  await clickButton(page, 'Previous period');
  await capture('week');
  await page.getByRole('slider', { name: 'Revenue chart' }).click();
  await capture('week-selected');
  await page.getByRole('radio', { name: 'Year' }).click();
  await clickButton(page, 'Previous period');
  await capture('year');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await capture('custom');
  await page.getByText('By service').evaluate((element) => element.scrollIntoView());
  await capture('services');
  await page.getByText('Top products').evaluate((element) => element.scrollIntoView());
  await capture('products');
  await clickButton(page, 'Export');
  await capture('export');
});

defineScenario({ name: 'due', role: 'owner', shop: 'demo' }, async ({ page, capture }) => {
  await openDestination(page, 'Due for service');
  await page.getByText(/vehicles? due now/).waitFor();
  await capture('due');
  await page.getByRole('radio', { name: 'Lapsed' }).click();
  await capture('due-lapsed');
});

defineScenario({ name: 'empty', role: 'owner', shop: 'empty' }, async ({ page, capture }) => {
  await openDestination(page, 'Reports');
  await capture('empty');
  await clickButton(page, 'Back');
  await openDestination(page, 'Due for service');
  await capture('due-empty');
  await clickButton(page, 'Back');
  await page.context().setOffline(true);
  await openDestination(page, 'Reports');
  await clickButton(page, 'Export');
  await capture('export-offline');
});
