import type { Page } from '@playwright/test';
import { createEmailAddress, createMember, createOwner } from './support/accounts.ts';
import { clickButton, clickDialogButton, openDestination } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { createProduct, createScheduledJob } from './support/records.ts';
import { signInWithCode } from './support/signInScreens.ts';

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
  await expect(page.getByRole('dialog')).not.toContainText(/Services|Estimates|Reports|Billing/);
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

test('resending an invitation emails it again', async ({ backend, owner, api, openApp }) => {
  const email = createEmailAddress();
  await api.post('/invitations', { email, role: 'detailer' });
  const page = await openApp(owner);
  await openDestination(page, 'Team');

  await clickButton(page, /Has not joined yet/);
  await clickDialogButton(page, 'Resend invitation');

  await expect(page.getByText(`Invitation sent to ${email}`)).toBeVisible();
  expect(backend.inbox.getEmails(email)).toHaveLength(2);
});

test('revoking an invitation removes it from the team list', async ({ owner, api, openApp }) => {
  await api.post('/invitations', { email: createEmailAddress(), role: 'detailer' });
  const page = await openApp(owner);
  await openDestination(page, 'Team');

  await clickButton(page, /Has not joined yet/);
  await clickDialogButton(page, 'Revoke invitation');
  await clickDialogButton(page, 'Revoke');

  await expect(page.getByText('Invitation revoked')).toBeVisible();
  await expect(page.getByText('Has not joined yet')).toBeHidden();
});

test('a detailer who is made a manager gets the Clients tab', async ({
  backend,
  owner,
  openApp,
}) => {
  const page = await openApp(await createMember(backend, owner, 'detailer'));
  const ownerPage = await openApp(owner);
  await openDestination(ownerPage, 'Team');

  await clickButton(ownerPage, /Devon Detailer/);
  await clickDialogButton(ownerPage, 'Make manager');
  await ownerPage.getByText('Make Devon Detailer a manager?').waitFor();
  await ownerPage.getByRole('button', { name: 'Make manager' }).last().click();
  await ownerPage.getByText('Devon Detailer is now a manager').waitFor();
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Clients' })).toBeVisible();
});
