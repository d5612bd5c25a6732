import { createMember, createOwner } from './support/accounts.ts';
import { clickButton, clickDialogButton, openDestination } from './support/controls.ts';
import { readSharedFile } from './support/csvFiles.ts';
import { expect, test } from './support/fixtures.ts';
import { createClientWithVehicle, createProduct } from './support/records.ts';
import { signInWithCode } from './support/signInScreens.ts';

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

test('the owner exports all data from Settings', async ({ owner, api, openApp }) => {
  await createProduct(api);
  const page = await openApp(owner);
  await openDestination(page, 'Settings');

  const archive = await readSharedFile(page, () => clickButton(page, /^Export all data/));

  expect(archive.includes('products.json')).toBe(true);
});

test('declining an invitation removes it from Your shops', async ({ backend, owner, openApp }) => {
  const otherOwner = await createOwner(backend, { name: 'Harbor Detail' });
  await otherOwner.api.post('/invitations', { email: owner.email, role: 'detailer' });
  const page = await openApp(owner);
  await openDestination(page, 'Settings');
  await clickButton(page, /^Your shops/);

  await clickButton(page, 'Decline Harbor Detail');
  await clickDialogButton(page, 'Decline');

  await expect(page.getByText('Invited as a detailer')).toBeHidden();
  await expect(page.getByText('Open now')).toBeVisible();
});

test('a member who leaves their only shop reaches Shop setup', async ({
  backend,
  owner,
  openApp,
}) => {
  const page = await openApp(await createMember(backend, owner, 'detailer'));
  await openDestination(page, 'Settings');
  await clickButton(page, /^Your shops/);

  await clickButton(page, 'Leave shop');
  await clickDialogButton(page, 'Leave shop');

  await expect(page.getByRole('heading', { name: 'Set up your shop' })).toBeVisible();
});
