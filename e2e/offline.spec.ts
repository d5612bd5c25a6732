import type { Page } from '@playwright/test';
import { createMember } from './support/accounts.ts';
import { choosePhoto } from './support/choosePhoto.ts';
import { clickButton, openDestination } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { createProduct, createScheduledJob } from './support/records.ts';

async function openJob(page: Page) {
  await page.getByRole('tab', { name: 'Home' }).click();
  await clickButton(page, /Toyota Tacoma/);
}

async function receiveOneContainer(page: Page) {
  await page.getByRole('tab', { name: 'Inventory' }).click();
  await clickButton(page, /^All Purpose Cleaner/);
  await clickButton(page, 'Receive');
  await clickButton(page, 'Add to stock');
}

test('acceptance check 9: ticks and a photo made offline reach another phone, through a restart', async ({
  backend,
  owner,
  api,
  openApp,
}) => {
  const detailer = await createMember(backend, owner, 'detailer');
  await createScheduledJob(api, { assigneeId: detailer.userId });
  const detailerPage = await openApp(detailer);
  const ownerPage = await openApp(owner);
  await detailerPage.context().setOffline(true);
  await openJob(detailerPage);

  await clickButton(detailerPage, 'Start job');
  await detailerPage.getByRole('checkbox', { name: 'Rinse' }).click();
  await detailerPage.getByRole('checkbox', { name: 'Dry' }).click();
  await choosePhoto(detailerPage.getByRole('button', { name: 'Take a before photo' }));
  await detailerPage.getByText('Offline · 4 changes waiting').last().waitFor();
  await detailerPage.reload();
  await detailerPage.getByText('Offline · 4 changes waiting').waitFor();
  await detailerPage.context().setOffline(false);

  await openJob(ownerPage);
  const timeout = 30_000;
  await expect(
    ownerPage.getByRole('checkbox', { name: /Devon Detailer/, checked: true }),
  ).toHaveCount(2, { timeout });
  await expect(ownerPage.getByRole('img', { name: 'Before photo 1' })).not.toHaveJSProperty(
    'naturalWidth',
    0,
    { timeout },
  );
});

test('every list opens from a cold start with no connection', async ({ owner, api, openApp }) => {
  await createScheduledJob(api);
  const page = await openApp(owner);
  await page.context().setOffline(true);

  await page.reload();

  for (const [tab, row] of [
    ['Jobs', 'Toyota Tacoma'],
    ['Clients', 'Casey Client'],
    ['Inventory', 'All Purpose Cleaner'],
  ]) {
    await page.getByRole('tab', { name: tab }).click();
    await expect(page.getByRole('button', { name: row }).last()).toBeVisible();
  }
  for (const [destination, row] of [
    ['Estimates', 'Casey Client'],
    ['Services', 'Full Detail'],
    ['SOPs', 'Wash'],
  ]) {
    await openDestination(page, destination);
    await expect(page.getByRole('button', { name: row }).last()).toBeVisible();
    await clickButton(page, 'Back');
  }
});

test('a write that the server refuses is listed under Not saved with its reason', async ({
  owner,
  api,
  openApp,
}) => {
  const product = await createProduct(api);
  const page = await openApp(owner);
  await page.context().setOffline(true);
  await receiveOneContainer(page);
  await api.patch(`/products/${product.id}`, {
    unit: 'each',
    containerSize: '1',
    qtyOnHand: '2',
    reorderLevel: '0',
  });

  await page.context().setOffline(false);
  await page.getByText('1 change was not saved').last().waitFor();
  await clickButton(page, 'View');

  await expect(page.getByText('The product’s unit was changed since.')).toBeVisible();
});
