import { createEmailAddress, createOwner } from '../support/accounts.ts';
import { clickButton, clickDialogButton, openDestination } from '../support/controls.ts';
import { defineScenario } from '../support/scenario.ts';
import { getWrongCode, requestCode, signInWithCode } from '../support/signInScreens.ts';

defineScenario(
  { name: 'sign-in', role: 'signedOut', shop: 'empty' },
  async ({ page, backend, owner, capture }) => {
    await owner.api.post('/auth/password', { password: 'two bucket method' });
    await page.getByLabel('Email', { exact: true }).waitFor();
    await capture('sign-in');
    await page.getByLabel('Email', { exact: true }).fill('maya@');
    await clickButton(page, 'Send code');
    await capture('sign-in-error');
    const code = await requestCode(page, backend, owner.email);
    await page.getByLabel('6-digit code').fill(getWrongCode(code));
    await page.getByText('Code incorrect').waitFor();
    await capture('code');
    await clickButton(page, 'Use password');
    await capture('password');
    await clickButton(page, 'Forgot password?');
    await page.getByLabel('New password').waitFor();
    await capture('reset-password');
  },
);

defineScenario({ name: 'setup', role: 'newUser', shop: 'empty' }, async ({ page, capture }) => {
  await page.getByLabel('Shop name').waitFor();
  await capture('shop-setup');
  await clickButton(page, /^Currency/);
  await capture('currency');
});

defineScenario(
  { name: 'invitation', role: 'signedOut', shop: 'empty' },
  async ({ page, backend, api, capture }) => {
    const email = createEmailAddress();
    await api.post('/invitations', { email, role: 'detailer' });
    await signInWithCode(page, backend, email);
    await page.getByText('Choose a shop').waitFor();
    await capture('invitation');
    await clickButton(page, 'Edit your name');
    await page.getByRole('textbox', { name: 'Your name' }).fill('Jordan Reyes');
    await clickDialogButton(page, 'Save');
    await page.getByText('Jordan Reyes').waitFor();
    await capture('invitation-renamed');
  },
);

defineScenario(
  { name: 'settings', role: 'owner', shop: 'empty' },
  async ({ page, backend, owner, capture }) => {
    const otherOwner = await createOwner(backend, { name: 'Harbor Auto Spa and Ceramic Coatings' });
    await otherOwner.api.post('/invitations', { email: owner.email, role: 'manager' });
    await owner.api.post('/auth/password', { password: 'two bucket method' });
    await openDestination(page, 'Settings');
    await page.getByText('1 invitation').waitFor();
    await capture('settings');
    const links = { shops: /^Your shops/, privacy: /^What Glossbay/, deletion: /^Request data/ };
    for (const [name, link] of Object.entries(links)) {
      await clickButton(page, link);
      await capture(name);
      await clickButton(page, 'Back');
    }
    await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
    await capture('settings-end');
    await clickButton(page, /^Change password/);
    await capture('password-edit');
    await clickButton(page, /^Forgot it/);
    await page.getByLabel('6-digit code').waitFor();
    await clickButton(page, 'Save');
    await capture('password-edit-errors');
    await clickButton(page, 'Close');
    await clickButton(page, /^Shop settings/);
    await capture('shop-settings');
    await page.getByRole('button', { name: 'Add size' }).scrollIntoViewIfNeeded();
    await capture('shop-settings-end');
  },
);

defineScenario(
  { name: 'closed', role: 'manager', shop: 'empty' },
  async ({ page, owner, backend, capture }) => {
    await openDestination(page, 'Settings');
    await clickButton(page, /^Request data/);
    await page.getByLabel(/to confirm/).fill('Shine Works');
    await clickButton(page, 'Delete shop');
    await page.getByText('Shine Works is closed').waitFor();
    await page.context().setOffline(true);
    await capture('closed-offline');
    await page.context().setOffline(false);
    await signInWithCode(page, backend, owner.email);
    await page.getByText('Cancel deletion').waitFor();
    await capture('cancel-deletion');
  },
);

defineScenario(
  { name: 'detailer settings', role: 'detailer', shop: 'empty' },
  async ({ page, capture }) => {
    await openDestination(page, 'Settings');
    await capture('settings-detailer');
    await clickButton(page, /^Your shops/);
    await clickButton(page, 'Leave shop');
    await capture('leave');
    await clickDialogButton(page, 'Cancel');
    await clickButton(page, 'Back');
    await page.context().setOffline(true);
    await clickButton(page, /^Request data/);
    await capture('deletion-detailer-offline');
    await clickButton(page, 'Back');
    await clickButton(page, 'Edit your name');
    await capture('name-offline');
  },
);

defineScenario(
  { name: 'former member', role: 'detailer', shop: 'empty' },
  async ({ page, capture }) => {
    await openDestination(page, 'Settings');
    await clickButton(page, /^Your shops/);
    await clickButton(page, 'Leave shop');
    await clickDialogButton(page, 'Leave shop');
    await page.getByText('You no longer have access').waitFor();
    await capture('access-ended');
    await clickButton(page, 'Delete account');
    await clickDialogButton(page, 'Delete account');
    await page.getByText('Your account was deleted').waitFor();
    await capture('account-deleted');
  },
);
