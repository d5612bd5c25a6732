import type { Page } from '@playwright/test';
import type { Schemas } from '../dev/api/apiClient.ts';
import { createMember } from './support/accounts.ts';
import { choosePhoto } from './support/choosePhoto.ts';
import { expect, test } from './support/fixtures.ts';
import { createProduct, createScheduledJob } from './support/records.ts';

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).last().click();
}

async function openJob(page: Page) {
  await page.getByRole('tab', { name: 'Home' }).click();
  await pressButton(page, 'Toyota Tacoma');
}

async function receiveOneContainer(page: Page) {
  await page.getByRole('tab', { name: 'Inventory' }).click();
  await pressButton(page, 'All Purpose Cleaner');
  await pressButton(page, /^Receive/);
  await pressButton(page, 'Add to stock');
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

  await pressButton(detailerPage, 'Start job');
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
    await page.getByRole('tab', { name: 'More' }).click();
    await page.getByRole('dialog').getByRole('button', { name: destination, exact: true }).click();
    await expect(page.getByRole('button', { name: row }).last()).toBeVisible();
    await pressButton(page, 'Back');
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
  await pressButton(page, /^View$/);

  await expect(page.getByText('The product’s unit was changed since.')).toBeVisible();
});

test('work queued when the session ends is sent after the next sign-in', async ({
  owner,
  api,
  openApp,
}) => {
  const password = 'a long enough password';
  const product = await createProduct(api);
  await api.post('/auth/password', { password });
  const page = await openApp(owner);
  await page.context().setOffline(true);
  await receiveOneContainer(page);
  const { token } = await api.post<Schemas['SignInResult']>('/auth/login', {
    email: owner.email,
    password,
  });
  await api.post('/auth/logout');

  await page.context().setOffline(false);
  await pressButton(page, 'Use password');
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, /^Sign in$/);

  const newApi = api.withHeaders({ Authorization: `Bearer ${token}` });
  await expect
    .poll(() => newApi.get(`/products/${product.id}`))
    .toMatchObject({ qtyOnHand: '384' });
});
