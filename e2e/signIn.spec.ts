import { createEmailAddress, readSignInCode, signIn } from './support/accounts.ts';
import { clickButton, clickDialogButton, openDestination } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { getWrongCode, requestCode, signInWithCode } from './support/signInScreens.ts';

const password = 'two bucket method';

test('acceptance check 1: a new user reaches Shop setup and then an empty dashboard', async ({
  backend,
  openApp,
}) => {
  const page = await openApp();

  await signInWithCode(page, backend, createEmailAddress());
  await expect(page.getByRole('heading', { name: 'Set up your shop' })).toBeVisible();
  await page.getByLabel('Shop name').fill('Harbor Detail');
  await clickButton(page, 'Create shop');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByText('Harbor Detail').first()).toBeVisible();
  await expect(page.getByText(/^No jobs/).first()).toBeVisible();
});

test("acceptance check 2: a club member's first sign-in creates their shop with no form", async ({
  backend,
  openApp,
}) => {
  const email = createEmailAddress('mirror-finish.example');
  await backend.importClubMember(email);
  const page = await openApp();

  await signInWithCode(page, backend, email);

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByText('Check your shop’s name').first()).toBeVisible();
  const { api } = await signIn(backend, { email });
  expect(await api.get('/me')).toMatchObject({
    memberships: [{ shopName: 'Mirror Finish', role: 'owner', status: 'active' }],
  });
});

test('acceptance check 3: the sixth try is refused and asks for a new code', async ({
  backend,
  openApp,
}) => {
  const page = await openApp();
  const code = await requestCode(page, backend, createEmailAddress());

  for (const remaining of ['4 tries', '3 tries', '2 tries', '1 try', '0 tries']) {
    await page.getByLabel('6-digit code').fill(getWrongCode(code));
    await expect(page.getByRole('alert')).toContainText(`Code incorrect, ${remaining} left`);
  }
  await page.getByLabel('6-digit code').fill(code);

  await expect(page.getByRole('alert')).toHaveText('Too many wrong tries. Request a new code.');
});

test('shows the Offline banner and keeps the email when the server is unreachable', async ({
  openApp,
}) => {
  const page = await openApp();
  await page.route('**/api/auth/**', (route) => route.abort());

  await page.getByLabel('Email', { exact: true }).fill('dana@shine-works.example');
  await clickButton(page, 'Send code');

  await expect(page.getByText(/^Offline/)).toBeVisible();
  await expect(page.getByLabel('Email', { exact: true })).toHaveValue('dana@shine-works.example');
});

test('signs in with a password that was set in Settings', async ({ owner, openApp }) => {
  const page = await openApp(owner);
  await openDestination(page, 'Settings');
  await clickButton(page, /^Set a password/);
  await page.getByLabel('New password').fill(password);
  await clickButton(page, 'Save');
  await clickButton(page, 'Sign out');
  await clickDialogButton(page, 'Sign out');

  await page.getByLabel('Email', { exact: true }).fill(owner.email);
  await clickButton(page, 'Use password');
  await page.getByLabel('Password', { exact: true }).fill(password);
  await clickButton(page, 'Sign in');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('replaces a forgotten password through a code', async ({ owner, backend, openApp }) => {
  await owner.api.post('/auth/password', { password });
  const page = await openApp();
  await page.getByLabel('Email', { exact: true }).fill(owner.email);
  await clickButton(page, 'Use password');

  await clickButton(page, 'Forgot password?');
  await page.getByLabel('New password').fill('clay bar and wax');
  await page.getByLabel('6-digit code').fill(await readSignInCode(backend, owner.email));
  await clickButton(page, 'Save and sign in');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  const credentials = { email: owner.email, password: 'clay bar and wax' };
  expect(await backend.createApi().post('/auth/login', credentials)).toHaveProperty('token');
});

test.describe('after the session ends with work unsent', () => {
  const expiredTest = test.extend({
    async page({ owner, openApp }, provide) {
      const page = await openApp(owner);
      await openDestination(page, 'Settings');
      await page.context().setOffline(true);
      await clickButton(page, /^Shop settings/);
      await page.getByLabel('Shop name').fill('Gloss Works');
      await clickButton(page, 'Save');
      await page.getByText('Shop settings saved').waitFor();
      await owner.api.post('/auth/logout');
      await page.context().setOffline(false);
      await page.getByText('Your session has ended').waitFor();
      await provide(page);
    },
  });

  expiredTest('sends the work when the same user signs in', async ({ page, owner, backend }) => {
    await signInWithCode(page, backend, owner.email);
    await page.getByRole('tab', { name: 'Home' }).waitFor();

    const { api } = await signIn(backend, { email: owner.email });
    await expect
      .poll(() => api.get('/me'))
      .toMatchObject({ memberships: [{ shopName: 'Gloss Works' }] });
  });

  expiredTest('asks before another user replaces it', async ({ page }) => {
    await page.getByLabel('Email', { exact: true }).fill(createEmailAddress());
    await clickButton(page, 'Send code');

    await expect(page.getByRole('dialog')).toContainText('has 1 change on this phone');
  });
});
