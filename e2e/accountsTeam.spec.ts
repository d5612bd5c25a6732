import type { Page } from '@playwright/test';
import { clickButton, clickDialogButton, openDestination, signInWithCode } from './accountSteps.ts';
import { createEmailAddress, createMember, createOwner } from './support/accounts.ts';
import { expect, test } from './support/fixtures.ts';
import { createClientWithVehicle, createProduct, createScheduledJob } from './support/records.ts';

async function expectNoMoneyOrDeletion(page: Page): Promise<void> {
  await expect(page.getByText(/margin|profit|\$\s?\d/i).filter({ visible: true })).toHaveCount(0);
  await expect(page.getByRole('button', { name: /delete|^edit/i })).toHaveCount(0);
}

test('acceptance check 10: a detailer sees no margin figures and no delete buttons', async ({
  backend,
  owner,
  api,
  openApp,
}) => {
  const detailer = await createMember(backend, owner, 'detailer');
  await createScheduledJob(api, { assigneeId: detailer.userId });
  const page = await openApp(detailer);
  const screens = [
    { tab: 'Jobs', record: /Casey Client/, detailText: 'Rinse' },
    { tab: 'SOPs', record: /^Wash/, detailText: 'Rinse' },
    { tab: 'Inventory', record: /^All Purpose Cleaner/, detailText: 'Reorder at' },
  ];

  await expectNoMoneyOrDeletion(page);
  for (const { tab, record, detailText } of screens) {
    await page.getByRole('tab', { name: tab }).click();
    await page.getByRole('button', { name: record }).waitFor();
    await expectNoMoneyOrDeletion(page);
    await clickButton(page, record);
    await page.getByText(detailText).filter({ visible: true }).first().waitFor();
    await expectNoMoneyOrDeletion(page);
    await clickButton(page, 'Back');
  }

  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByRole('dialog')).toContainText('Settings');
  await expect(page.getByRole('dialog')).not.toContainText(/Services|Estimates|Reports|Unpaid/);
});

test('an invited address joins the shop at its first sign-in', async ({
  backend,
  owner,
  openApp,
}) => {
  const email = createEmailAddress();
  const ownerPage = await openApp(owner);
  await openDestination(ownerPage, 'Team');
  await clickButton(ownerPage, 'Invite someone');
  await ownerPage.getByLabel('Email', { exact: true }).fill(email);
  await clickButton(ownerPage, 'Send invitation');
  await ownerPage.getByText('Has not joined yet').waitFor();

  const page = await openApp();
  await signInWithCode(page, backend, email);
  await clickButton(page, 'Join Shine Works');

  await expect(page.getByRole('tab', { name: 'SOPs' })).toBeVisible();
});

test("a removed member's phone leaves the shop and says why", async ({
  backend,
  owner,
  openApp,
}) => {
  const page = await openApp(await createMember(backend, owner, 'detailer'));
  const ownerPage = await openApp(owner);

  await openDestination(ownerPage, 'Team');
  await clickButton(ownerPage, /Devon Detailer/);
  await clickDialogButton(ownerPage, 'Remove from shop');
  await clickDialogButton(ownerPage, 'Remove');
  await ownerPage.getByText('Devon Detailer was removed').waitFor();
  await page.reload();

  await expect(page.getByText('You no longer have access to Shine Works')).toBeVisible();
});

test("switching shops replaces the first shop's records", async ({
  backend,
  owner,
  api,
  openApp,
}) => {
  const otherOwner = await createOwner(backend, { name: 'Harbor Detail' });
  await createProduct(api, { name: 'Wheel Cleaner' });
  await createProduct(otherOwner.api, { name: 'Tire Dressing' });
  await otherOwner.api.post('/invitations', { email: owner.email, role: 'detailer' });
  const page = await openApp(owner);

  await openDestination(page, 'Settings');
  await clickButton(page, /^Your shops/);
  await clickButton(page, 'Join Harbor Detail');
  await page.getByRole('tab', { name: 'SOPs' }).waitFor();
  await page.getByRole('tab', { name: 'Inventory' }).click();

  await expect(page.getByRole('button', { name: /Tire Dressing/ })).toBeVisible();
  await expect(page.getByText('Wheel Cleaner')).toHaveCount(0);
});

test('an owner deletes the shop, is signed out, and can still cancel', async ({
  backend,
  owner,
  openApp,
}) => {
  const page = await openApp(owner);
  await openDestination(page, 'Settings');
  await clickButton(page, /^Request data deletion/);
  await page.getByLabel('Type “Shine Works” to confirm').fill('Shine Works');
  await clickButton(page, 'Delete shop');
  await expect(page.getByText('Shine Works is closed')).toBeVisible();

  await signInWithCode(page, backend, owner.email);
  await clickButton(page, 'Cancel deletion');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a member deletes their account and stays in Activity without a name', async ({
  backend,
  owner,
  openApp,
}) => {
  const page = await openApp(await createMember(backend, owner, 'detailer'));
  await openDestination(page, 'Settings');
  await clickButton(page, /^Request data deletion/);
  await clickButton(page, 'Delete account');
  await clickDialogButton(page, 'Delete account');
  await page.getByText('Your account was deleted').waitFor();

  const ownerPage = await openApp(owner);
  await openDestination(ownerPage, 'Activity');

  await expect(ownerPage.getByRole('button', { name: /joined the team/ })).toContainText(
    'Former member',
  );
});

test("an owner erases a client from the client's screen", async ({ owner, api, openApp }) => {
  const { client } = await createClientWithVehicle(api);
  const page = await openApp(owner);
  await page.getByRole('tab', { name: 'Clients' }).click();
  await clickButton(page, /Casey Client/);

  await clickButton(page, 'Erase personal data');
  await clickDialogButton(page, 'Erase');

  await expect(page.getByText('Personal data erased')).toBeVisible();
  expect(await api.get(`/clients/${client.id}`)).toMatchObject({
    name: 'Erased client',
    email: null,
  });
});

test('shows a new display name on the team list', async ({ owner, openApp }) => {
  const page = await openApp(owner);
  await openDestination(page, 'Settings');
  await clickButton(page, 'Edit your name');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Olivia Reyes');
  await clickDialogButton(page, 'Save');
  await page.getByText('Name saved').waitFor();
  await clickButton(page, 'Back');

  await openDestination(page, 'Team');

  await expect(page.getByText('Olivia Reyes (you)')).toBeVisible();
});

test('an owner who hands the shop over becomes a manager', async ({ backend, owner, openApp }) => {
  await createMember(backend, owner, 'manager');
  const page = await openApp(owner);
  await openDestination(page, 'Team');
  await clickButton(page, /Morgan Manager/);
  await clickDialogButton(page, 'Hand over the shop');
  await clickDialogButton(page, 'Hand over');
  await page.getByRole('tab', { name: 'More' }).waitFor();

  await openDestination(page, 'Settings');

  await expect(page.getByText('Manager', { exact: true })).toBeVisible();
});
